import { z } from 'zod';

import type { Language } from './language';

export const MAN = 10_000;
export const EOK = 100_000_000;

/** Low enough that an amount times 10,000 basis points is still an exact number. */
export const MAX_WON = 1000 * EOK;

export const won = z.int().min(0).max(MAX_WON);
export const positiveWon = z.int().min(1).max(MAX_WON);

export function groupDigits(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `12억 5,000만원` in Korean and `₩1,250,000,000` in English. */
export function formatWon(amount: number, language: Language): string {
  if (amount < 0) return `−${formatWon(-amount, language)}`;
  if (language === 'en') return `₩${groupDigits(amount)}`;

  const words = [
    { count: Math.floor(amount / EOK), unit: '억' },
    { count: Math.floor((amount % EOK) / MAN), unit: '만' },
    { count: amount % MAN, unit: '' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => groupDigits(count) + unit);
  return `${words.join(' ') || '0'}원`;
}
