import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EOK, MAX_WON } from '../../src/common/money';
import { agentFee, isAtCeiling, legalMaximum } from '../../src/fees/fees';
import { METHODS } from '../../src/requests/apartment';

const sale = (priceKrw) => ({ method: 'sale', priceKrw });

test.each([
  ['sale', 10_000_000, 60_000],
  ['sale', 49_990_000, 250_000],
  ['sale', 100_000_000, 500_000],
  ['sale', 199_990_000, 800_000],
  ['sale', 899_990_000, 3_599_960],
  ['sale', 900_000_000, 4_500_000],
  ['sale', 1_199_990_000, 5_999_950],
  ['sale', 1_200_000_000, 7_200_000],
  ['sale', 1_500_000_000, 10_500_000],
  ['jeonse', 49_990_000, 200_000],
  ['jeonse', 99_990_000, 300_000],
  ['jeonse', 599_990_000, 1_799_970],
  ['jeonse', 600_000_000, 2_400_000],
  ['jeonse', 1_200_000_000, 6_000_000],
  ['jeonse', 1_500_000_000, 9_000_000],
])('the legal maximum on a %s of %i won is %i', (method, priceKrw, feeKrw) => {
  expect(legalMaximum({ method, priceKrw }).feeKrw).toBe(feeKrw);
});

test('monthly rent counts as the deposit plus 100 rents', () => {
  const lease = { method: 'monthly', priceKrw: 10_000_000, monthlyRentKrw: 400_000 };

  expect(legalMaximum(lease)).toMatchObject({ amountKrw: 50_000_000, feeKrw: 200_000 });
});

test('monthly rent counts only 70 rents where 100 would come to less than 50 million', () => {
  const lease = { method: 'monthly', priceKrw: 10_000_000, monthlyRentKrw: 390_000 };

  expect(legalMaximum(lease)).toMatchObject({ amountKrw: 37_300_000, feeKrw: 186_500 });
});

test.each([
  [199_990_000, true],
  [100_000_000, false],
])('on a sale of %i won, whether the ceiling sets the maximum is %s', (priceKrw, isCeiling) => {
  expect(isAtCeiling(legalMaximum(sale(priceKrw)))).toBe(isCeiling);
});

test('a quote under the legal maximum is charged as quoted, with 10% VAT', () => {
  expect(agentFee(sale(1_210_000_000), 0.4)).toMatchObject({
    isLimitedByLaw: false,
    feeKrw: 4_840_000,
    totalKrw: 5_324_000,
  });
});

test('a quote over the legal maximum is held to it', () => {
  expect(agentFee(sale(1_200_000_000), 0.9)).toMatchObject({
    isLimitedByLaw: true,
    feeKrw: 7_200_000,
  });
});

test('a quote at exactly the legal rate is not said to be limited', () => {
  expect(agentFee(sale(1_500_000_000), 0.7)).toMatchObject({
    isLimitedByLaw: false,
    feeKrw: 10_500_000,
  });
});

const anyTransaction = fc.record({
  method: fc.constantFrom(...METHODS),
  priceKrw: fc.oneof(...[2 * EOK, 20 * EOK, MAX_WON].map((max) => fc.integer({ min: 1, max }))),
  monthlyRentKrw: fc.integer({ min: 1, max: 5_000_000 }),
});
const anyBasisPoints = fc.integer({ min: 0, max: 200 });

test('a fee never passes the legal maximum', () => {
  fc.assert(
    fc.property(anyTransaction, anyBasisPoints, (transaction, basisPoints) => {
      const { feeKrw } = agentFee(transaction, basisPoints / 100);

      expect(feeKrw).toBeLessThanOrEqual(legalMaximum(transaction).feeKrw);
    }),
  );
});

test('a fee that the law allows is the quoted rate exactly, rounded down to the won', () => {
  fc.assert(
    fc.property(anyTransaction, anyBasisPoints, (transaction, basisPoints) => {
      const { feeKrw, legal, isLimitedByLaw } = agentFee(transaction, basisPoints / 100);
      fc.pre(!isLimitedByLaw);

      expect(BigInt(feeKrw)).toBe((BigInt(legal.amountKrw) * BigInt(basisPoints)) / 10_000n);
    }),
  );
});
