import { z } from 'zod';

import { won } from '../common/money';
import { legalMaximum, percentOf, type Transaction, vatOn } from '../fees/fees';
import { METHODS } from '../requests/apartment';

export const transaction = z.object({
  method: z.enum(METHODS),
  priceKrw: won,
  monthlyRentKrw: won.optional(),
});

/** The platform's fee, with each step of its arithmetic. */
export const quote = z.object({
  legal: z.object({ amountKrw: z.int(), ratePct: z.number(), feeKrw: z.int() }),
  sharePct: z.int(),
  discountKrw: z.int(),
  /** Before VAT. */
  feeKrw: z.int(),
  vatKrw: z.int(),
  totalKrw: z.int(),
});
export type Quote = z.output<typeof quote>;

export function quoteFor(terms: Transaction, sharePct: number): Quote {
  const { amountKrw, ratePct, feeKrw: maximumKrw } = legalMaximum(terms);
  const feeKrw = percentOf(maximumKrw, sharePct);
  const vatKrw = vatOn(feeKrw);
  return {
    legal: { amountKrw, ratePct, feeKrw: maximumKrw },
    sharePct,
    discountKrw: maximumKrw - feeKrw,
    feeKrw,
    vatKrw,
    totalKrw: feeKrw + vatKrw,
  };
}
