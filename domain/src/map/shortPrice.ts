import type { Language } from '../common/language';
import { EOK, groupDigits, MAN } from '../common/money';
import type { Pin } from './pins';

const UNITS: Record<Language, [size: number, name: string][]> = {
  en: [
    [1_000_000_000, 'bn'],
    [1_000_000, 'M'],
    [1000, 'K'],
  ],
  ko: [
    [EOK, '억'],
    [MAN, '만'],
    [1, '원'],
  ],
};

/** A price that fits on a pin, to three figures: `₩1.25bn`, `12.5억`, `1억/150만`. */
export function shortPrice(
  { priceKrw, monthlyRentKrw }: Pick<Pin, 'priceKrw' | 'monthlyRentKrw'>,
  language: Language,
): string {
  const amounts = monthlyRentKrw === undefined ? [priceKrw] : [priceKrw, monthlyRentKrw];
  const sign = language === 'en' ? '₩' : '';
  return sign + amounts.map((amount) => shorten(amount, language)).join('/');
}

function shorten(amount: number, language: Language): string {
  const rounded = Number(amount.toPrecision(3));
  const [size, name] = UNITS[language].find(([size]) => rounded >= size) ?? [1, ''];
  return groupDigits(rounded / size) + name;
}
