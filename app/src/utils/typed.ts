// From a field's text to a schema's input. An empty field is absent and an unreadable one is NaN,
// so that the schema's message tells the two apart.
import { groupDigits } from '@naranhi/domain/common/money';
import { readWon } from '@naranhi/domain/common/typedMoney';

export function wonFrom(typed: string): number | undefined {
  if (typed.trim() === '') return undefined;
  const amount = readWon(typed);
  return typeof amount === 'number' ? amount : NaN;
}

/** Takes a unit after the number, as in `84㎡`, and the decimal comma of some keypads. */
export function numberFrom(typed: string): number | undefined {
  const plain = typed.normalize('NFKC').trim();
  if (plain === '') return undefined;
  const [, digits] = /^(-?\d+,\d{1,2}|-?[\d.]+)\s*(?:%|m2|층|개월)?$/.exec(plain) ?? [];
  return Number(digits?.replace(',', '.'));
}

/** Absent, for an empty text or an empty choice. */
export function orAbsent<Value>(value: Value | '' | null): Value | undefined {
  return value === '' || value === null ? undefined : value;
}

/** What a money field starts with. */
export function typedWon(amount: number | undefined): string {
  return amount === undefined ? '' : groupDigits(amount);
}
