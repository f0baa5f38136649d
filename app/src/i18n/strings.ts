/** Korean has one form for every count, so it leaves out the `_one` keys. */
type Korean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};

/** One area's texts in both languages. A key missing from either is a type error. */
export function strings<English>(texts: { en: English; ko: NoInfer<Korean<English>> }): {
  en: English;
  ko: Korean<English>;
} {
  return texts;
}
