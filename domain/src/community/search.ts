/** Posts and searches are compared in this form, so that case and letter width do not matter. */
function fold(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
}

export function searchTextOf({ title, body }: { title: string; body: string }): string {
  return fold(`${title} ${body}`);
}

/**
 * A post matches when its search text holds every one of these. Part of a word counts, since
 * Korean joins particles and nouns: 전세 has to find 전세를 and 반전세.
 */
export function searchWordsOf(search: string): string[] {
  return fold(search).split(' ').filter(Boolean);
}

/**
 * People space compounds as they please, so 잠실엘스 has to find 잠실 엘스. Two letters meet across
 * a space by chance too often: 전세 must not find 완전 세련.
 */
export function mayBeSplit(word: string): boolean {
  return word.length > 2;
}
