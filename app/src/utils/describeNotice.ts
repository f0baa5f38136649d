import type { Notice } from '@naranhi/domain/notifications/notification';

import type { Words } from '../i18n/words';
import { describeVisit } from './describeCase';

export function describeNotice(
  { kind, subject, values = {} }: Notice,
  words: Words,
): { title: string; body: string } {
  const { t } = words;
  const worded = Object.entries(values).map(([name, value]) => [name, word(name, value, words)]);
  const replace = {
    subject: subject && (subject.name || t(`market.categories.${subject.category}`)),
    ...Object.fromEntries(worded),
  };
  return {
    title: t(`notices.${kind}.title`, { replace }),
    body: t(`notices.${kind}.body`, { replace }),
  };
}

function word(name: string, value: string | number, words: Words): string {
  const text = String(value);
  switch (name) {
    case 'alias':
      return words.alias(text);
    case 'date':
      return words.longDay(text);
    case 'at':
      return describeVisit(text, words);
    case 'amount':
      return words.won(Number(value));
    default:
      return text;
  }
}
