/** Suggestions only: a request may name any model. */
const MODELS = {
  'Galaxy S26': '갤럭시 S26',
  'iPhone 17': '아이폰 17',
  'Galaxy S26 Ultra': '갤럭시 S26 울트라',
  'iPhone 17 Pro': '아이폰 17 프로',
  'Galaxy Z Flip7': '갤럭시 Z 플립7',
  'Galaxy Z Fold7': '갤럭시 Z 폴드7',
  'iPhone 17 Pro Max': '아이폰 17 프로 맥스',
  'iPhone Air': '아이폰 에어',
  'Galaxy S26+': '갤럭시 S26 플러스',
  'Galaxy A36': '갤럭시 A36',
};

const MOST_SUGGESTIONS = 6;
/** A change of script starts a new word, as in 갤s26. */
const WORD = /[가-힣]+|[^\s가-힣]+/g;

/** The models whose English or Korean name holds every word typed so far. */
export function suggestModels(typed: string): string[] {
  const words = typed.normalize('NFC').toLowerCase().match(WORD) ?? [];
  return Object.entries(MODELS)
    .filter((names) => {
      const searched = names.join().replace(/ /g, '').toLowerCase();
      return words.every((word) => searched.includes(word));
    })
    .map(([model]) => model)
    .slice(0, MOST_SUGGESTIONS);
}
