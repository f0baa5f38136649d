import { expect, test } from 'vitest';

import { amountLackingUnit } from '../../src/requests/slips';
import { findRequest, monthly, phoneRequest, sellRequest } from '../builders';

test.each([
  ['an asking price', sellRequest({ price: 125_000 }), 125_000],
  ['a deposit', sellRequest(monthly(5000, 700_000)), 5000],
  ['a preferred deposit', findRequest({ ...monthly(), priceMin: 1, depositKrw: 5000 }), 5000],
  ['a rent', sellRequest(monthly(10_000_000, 70)), 70],
])('%s typed in 만원 is doubted', (_amount, terms, doubted) => {
  expect(amountLackingUnit(terms)).toBe(doubted);
});

test.each([
  ['a cheap room', sellRequest(monthly(1_000_000, 250_000))],
  ['a search with no lowest price to speak of', findRequest({ priceMin: 1 })],
  ['a phone request', phoneRequest()],
])('%s is not doubted', (_request, terms) => {
  expect(amountLackingUnit(terms)).toBeUndefined();
});
