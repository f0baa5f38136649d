import fc from 'fast-check';
import { expect, test } from 'vitest';

import { commission } from '../../src/comparing/apartmentCost';
import { honestFigure } from '../../src/comparing/honestFigure';
import { instalmentInterest, twoYearCost } from '../../src/comparing/phoneCost';
import {
  agentOffer,
  directOffer,
  findRequest,
  internetOffer,
  internetRequest,
  movingOffer,
  movingRequest,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '../builders';
import { anyRequest, anyTerms } from './arbitraries';
import { LARGE_DEPOSIT, PHONE_WITH_CONDITIONS, rentSearch, SMALL_DEPOSIT } from './examples';

const SHORT_CONTRACT = phoneOffer({ priceKrw: 900_000, monthlyFeeKrw: 50_000, contractMonths: 12 });

test('a seller keeps the price less the fee with VAT', () => {
  expect(honestFigure(sellRequest(), agentOffer())).toMatchObject({
    name: 'youKeep',
    totalKrw: 1_204_676_000,
    parts: [{ amountKrw: 1_210_000_000 }, { amountKrw: -4_840_000 }, { amountKrw: -484_000 }],
  });
});

test('a seller keeps the whole of a direct bid', () => {
  expect(honestFigure(sellRequest(), directOffer()).totalKrw).toBe(1_185_000_000);
});

test('a seeker pays the price plus the fee with VAT', () => {
  expect(honestFigure(findRequest(), agentOffer())).toMatchObject({
    name: 'youPay',
    totalKrw: 1_215_324_000,
  });
});

test('the figure for a jeonse counts the legal fee, not a higher quote', () => {
  const offer = agentOffer({ priceKrw: 600_000_000, commissionPct: 0.9 });

  expect(honestFigure(findRequest({ method: 'jeonse' }), offer)).toMatchObject({
    totalKrw: 602_640_000,
    parts: [{ name: 'deposit' }, { name: 'legalFee', formula: { ratePct: 0.4 } }, { name: 'vat' }],
  });
});

test('a fee held to a ceiling is not explained by a rate', () => {
  const offer = agentOffer({ priceKrw: 199_990_000, commissionPct: 0.5 });

  expect(commission(sellRequest(), offer).parts[0]).toEqual({
    name: 'legalFee',
    amountKrw: 800_000,
  });
});

test.each([
  [SMALL_DEPOSIT, 1_708_333],
  [LARGE_DEPOSIT, 1_833_333],
])('a deposit counts as rent at 5%% a year, and the fee does not: %j', (offer, totalKrw) => {
  expect(honestFigure(rentSearch(), offer).totalKrw).toBe(totalKrw);
});

test('the user can move the rate at which a deposit counts', () => {
  expect(honestFigure(rentSearch(), LARGE_DEPOSIT, 3).totalKrw).toBe(1_500_000);
});

test.each([
  [1_470_000, PHONE_WITH_CONDITIONS],
  [1_500_000, SHORT_CONTRACT],
])('a phone’s total is the device plus the contract’s fees: %i', (totalKrw, offer) => {
  expect(honestFigure(phoneRequest(), offer).totalKrw).toBe(totalKrw);
});

test('the 24-month cost counts a required plan and add-ons', () => {
  expect(twoYearCost(PHONE_WITH_CONDITIONS).totalKrw).toBe(1_839_000);
});

test('the 24-month cost goes on past a short contract', () => {
  expect(twoYearCost(SHORT_CONTRACT).totalKrw).toBe(2_100_000);
});

test('the 24-month cost counts no more than 24 months of a condition', () => {
  const offer = phoneOffer({
    priceKrw: 0,
    requiredPlan: { feeKrw: 100_000, months: 36 },
    addOns: { feeKrw: 10_000, months: 36 },
  });

  expect(twoYearCost(offer).totalKrw).toBe(110_000 * 24);
});

test('the 24-month cost counts all the interest on longer instalments', () => {
  const offer = phoneOffer({ priceKrw: 1_000_000, monthlyFeeKrw: 0, instalmentMonths: 48 });

  expect(twoYearCost(offer).totalKrw).toBe(1_125_082);
});

test.each([
  [24, 62_614],
  [36, 93_559],
  [48, 125_082],
])('interest on 1,000,000 won over %i months is %i', (months, interestKrw) => {
  expect(instalmentInterest(1_000_000, months)).toBe(interestKrw);
});

test('internet’s figure is its total divided by the contract’s months', () => {
  const offer = internetOffer({ priceKrw: 36_000, monthlyFeeKrw: 33_000, contractMonths: 36 });

  expect(honestFigure(internetRequest(), offer).totalKrw).toBe(34_000);
});

test('moving’s figure is the price', () => {
  expect(honestFigure(movingRequest(), movingOffer()).totalKrw).toBe(1_400_000);
});

test('the lines of every figure’s arithmetic add up to it', () => {
  fc.assert(
    fc.property(anyRequest, anyTerms, (request, terms) => {
      const { totalKrw, parts } = honestFigure(request, terms);

      expect(parts.reduce((sum, part) => sum + BigInt(part.amountKrw), 0n)).toBe(BigInt(totalKrw));
    }),
  );
});
