import { expect, test } from 'vitest';

import { likelySlip } from '../../src/offers/slips';
import { findRequest, monthly, movingRequest, phoneRequest, sellRequest } from '../builders';

const sale = sellRequest({ price: 1_200_000_000 });
const rental = sellRequest(monthly(100_000_000, 1_500_000));

test.each([
  ['a price typed in 억', sale, { priceKrw: 12 }, 12],
  ['a price typed in 만원', findRequest(), { priceKrw: 118_500 }, 118_500],
  ['a price with a zero too few', sale, { priceKrw: 118_500_000 }, 118_500_000],
  ['a price with a zero too many', sale, { priceKrw: 11_850_000_000 }, 11_850_000_000],
  ['a rent typed in 만원', rental, { priceKrw: 100_000_000, monthlyRentKrw: 150 }, 150],
  ['a device price typed in 만원', phoneRequest(), { priceKrw: 35, monthlyFeeKrw: 69_000 }, 35],
  ['a plan typed in thousands', phoneRequest(), { priceKrw: 0, monthlyFeeKrw: 69 }, 69],
  ['a move typed in 만원', movingRequest(), { priceKrw: 120 }, 120],
])('%s is taken for a slip', (_name, request, terms, slip) => {
  expect(likelySlip(terms, request)).toBe(slip);
});

test.each([
  ['a bid of half the asking price', sale, { priceKrw: 600_000_000 }],
  ['more deposit for less rent', rental, { priceKrw: 300_000_000, monthlyRentKrw: 600_000 }],
  ['a free device', phoneRequest(), { priceKrw: 0, monthlyFeeKrw: 69_000 }],
])('%s is taken as meant', (_name, request, terms) => {
  expect(likelySlip(terms, request)).toBeUndefined();
});
