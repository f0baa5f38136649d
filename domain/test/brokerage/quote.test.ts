import fc from 'fast-check';
import { expect, test } from 'vitest';

import { quoteFor } from '../../src/brokerage/quote';
import { MAX_WON } from '../../src/common/money';
import { SALE } from './progress';

test('the fee is the platform’s share of the legal maximum, with VAT on top', () => {
  expect(quoteFor(SALE, 50)).toEqual({
    legal: { amountKrw: 1_185_000_000, ratePct: 0.5, feeKrw: 5_925_000 },
    sharePct: 50,
    discountKrw: 2_962_500,
    feeKrw: 2_962_500,
    vatKrw: 296_250,
    totalKrw: 3_258_750,
  });
});

test('monthly rent is charged on the deposit and the rent together', () => {
  const rent = { method: 'monthly', priceKrw: 10_000_000, monthlyRentKrw: 390_000 };

  expect(quoteFor(rent, 50).feeKrw).toBe(93_250);
});

test('the lines of any quote add up to its total', () => {
  const prices = fc.integer({ min: 1, max: MAX_WON });
  const shares = fc.integer({ min: 0, max: 100 });

  fc.assert(
    fc.property(prices, shares, (priceKrw, sharePct) => {
      const { legal, discountKrw, vatKrw, totalKrw } = quoteFor({ ...SALE, priceKrw }, sharePct);
      expect(legal.feeKrw - discountKrw + vatKrw).toBe(totalKrw);
    }),
  );
});
