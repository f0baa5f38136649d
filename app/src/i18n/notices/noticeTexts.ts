import type { Language } from '@naranhi/domain/common/language';

/**
 * A title and a sentence for each kind of notice. `{{subject}}` is the request's name. A value
 * named `alias`, `date`, `at` or `amount` arrives worded as an alias, a day, a day and time, or won.
 */
export type NoticeTexts<Kinds extends readonly string[]> = Record<
  Language,
  Record<Kinds[number], { title: string; body: string }>
>;
