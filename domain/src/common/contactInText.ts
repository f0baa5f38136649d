const ZERO = '[0o공영]';
const DIGIT = '[0-9o공영일이삼사오육륙칠팔구]';
const GAP = '[\\s\\p{Pd}._/·*()ㅡᅳ]{0,3}';
// Digits that continue a price or a date do not start a phone number.
const START = '(?<!\\d|\\d\\d[./-]|\\d,)';

const HANDLE = '\\d*[a-z][a-z0-9_.-]{2,}';
const KOREAN_MESSENGER = `(?:카톡|${'ㅋㅌ'.normalize('NFKC')}|카카오톡|카카오 ?아이디|오픈채팅|텔레그램|인스타(?:그램)?|위챗|라인 ?아이디)`;
const ENGLISH_MESSENGER = '\\b(?:kakao ?talk|kakao|katalk|telegram|instagram|wechat|whatsapp)';

const CONTACT_PATTERNS = {
  mobile: `${START}${ZERO}${GAP}[1일]${GAP}${ZERO}(?:${GAP}${DIGIT}){8}`,
  // Older prefixes and odder separators count only in a number's usual groups, or dates would.
  groupedMobile: `${START}(?:0|82[ -])1[016-9][ .,~-]{0,3}\\d{3,4}[ .,~-]{0,3}\\d{4}(?!\\d)`,
  // No price or date goes on in this shape, so it counts even straight after one.
  wholeMobile: '(?<!\\d)010-?\\d{4}-?\\d{4}(?!\\d)',
  international: `\\+ ?82(?:${GAP}\\d){8}`,
  landline: `${START}0(?:2|[3-6][1-5]|70|50\\d)${GAP}\\d{3,4}${GAP}\\d{4}(?!\\d)`,
  nationwide: `${START}(?:1544|1566|1577|1588|1599|1644|1661|1688|1899)[ .-]\\d{4}(?![\\d만원])`,
  email: '[a-z0-9](?:@[a-z]{2}| ?@ ?[a-z-]+ ?\\. ?[a-z]| ?골뱅이)',
  link: 'https?://|www\\.|[a-z][0-9-]{0,12}\\.(?:(?:com|net|org|kr|io|ly|gl|app|link|shop|xyz)\\b|(?:me|co)/)',
  spelledLink: '(?:[a-z0-9]|네이버|지메일) ?닷컴|\\bdot com\\b',
  handle: `@${HANDLE}`,
  koreanMessenger: `${KOREAN_MESSENGER} ?(?:아이디|id)?[은는]?[ :=]{0,3}${HANDLE}`,
  // "카톡으로 PDF" and "카카오 Pay" are innocent, so looser wordings need what looks like an id.
  evidentKoreanId: `(?<![가-힣])(?:${KOREAN_MESSENGER}|카카오|라인|텔레)(?:으?로)?(?: ?주세요)?[ :=(-]{0,3}[a-z]{3,}[0-9_]`,
  // In English an id has to be announced or look like one, or any next word would count.
  announcedId: `(?:${ENGLISH_MESSENGER}(?: ?id\\b| ?[:=])|\\bline id\\b)[ :=]{0,3}(?:is )?${HANDLE}`,
  evidentId: `${ENGLISH_MESSENGER} [a-z]+[0-9_]`,
};

const CONTACT = new RegExp(Object.values(CONTACT_PATTERNS).join('|'), 'u');

/** Whether text holds a phone number, an e-mail address, a link or a messenger id. */
export function holdsContact(text: string): boolean {
  const plain = text
    .normalize('NFKC')
    .replace(/[\p{Format}\p{Mark}]/gu, '')
    .toLowerCase();
  return CONTACT.test(plain);
}
