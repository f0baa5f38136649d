import { EOK, MAN } from './money';

type TypedWon = number | 'ambiguous_amount' | 'unreadable_amount';

const NUMBER = '\\d+(?:\\.\\d+)?';
const AMOUNT = /^₩?(?:([^억만원]+)억)?(?:([^억만원]*)만)?([^억만원.]*)(원)?$/;
const GROUP = new RegExp(`^(?:(${NUMBER}|)천)?(?:(\\d?)백)?(?:(\\d?)십)?(${NUMBER})?$`);

/** Reads an amount as Koreans type it: `12억 5천`, `12.5억`, `125,000만원`, `₩1,250,000,000`. */
export function readWon(typed: string): TypedWon {
  const ungrouped = typed.normalize('NFKC').replace(/(?<=\d)[, ](?=\d{3}(?!\d))/g, '');
  if (/\d\s+\d/.test(ungrouped)) return 'unreadable_amount';

  const [, eok, man, rest = '', wonSign] = AMOUNT.exec(ungrouped.replace(/\s/g, '')) ?? [];
  const hasUnit = eok !== undefined || man !== undefined;
  if (!hasUnit && rest === '') return 'unreadable_amount';
  // "12억 5" is said for 5천만, and could be read as 5만.
  if (hasUnit && !wonSign && /^\d\d?$/.test(rest)) return 'ambiguous_amount';

  // After 억 people leave 만 out: "12억 5천" is 12억 5천만.
  const restIsInMan =
    eok !== undefined && man === undefined && rest !== '' && readGroup(rest) < MAN;
  if (restIsInMan && wonSign) return 'ambiguous_amount';

  const total =
    readGroup(eok ?? '') * EOK +
    countOf(man, readGroup) * MAN +
    readGroup(rest) * (restIsInMan ? MAN : 1);
  const whole = Math.round(total);
  return Math.abs(total - whole) < 0.001 ? whole : 'unreadable_amount';
}

/** What stands before 억 or 만, such as `2천5백` or `12.5`. NaN if it is no number. */
function readGroup(group: string): number {
  const match = GROUP.exec(group);
  if (!match) return NaN;
  const [, thousands, hundreds, tens, ones = '0'] = match;
  // "5천5000" says the thousands twice.
  if (thousands !== undefined && Number(ones) >= 1000) return NaN;
  return (
    countOf(thousands, Number) * 1000 +
    countOf(hundreds, Number) * 100 +
    countOf(tens, Number) * 10 +
    Number(ones)
  );
}

/** A unit on its own means one of it: 천만 is 1천만. */
function countOf(before: string | undefined, read: (digits: string) => number): number {
  if (before === undefined) return 0;
  return before === '' ? 1 : read(before);
}
