import { expect, test } from 'vitest';

import { rentTies } from '../../src/comparing/rentTies';
import { monthly, sellRequest } from '../builders';
import { LARGE_DEPOSIT, received, rent, rentSearch, SMALL_DEPOSIT } from './examples';

test('50M / 1,500,000 and 200M / 1,000,000 tie at 4%, and above it a tenant wants the small deposit', () => {
  const [small, large] = received(SMALL_DEPOSIT, LARGE_DEPOSIT);

  expect(rentTies(rentSearch(), [small, large])).toEqual([
    { ratePct: 4, betterBelow: large, betterAbove: small },
  ]);
});

test('a tie for second place is left out', () => {
  const offers = received(SMALL_DEPOSIT, LARGE_DEPOSIT, rent(30_000_000, 1_650_000));

  expect(rentTies(rentSearch(), offers)).toMatchObject([{ ratePct: 4 }, { ratePct: 9 }]);
});

test('above the tie a landlord wants the large deposit', () => {
  const [small, large] = received(SMALL_DEPOSIT, LARGE_DEPOSIT);

  expect(rentTies(sellRequest(monthly()), [small, large])).toMatchObject([{ betterAbove: large }]);
});

test.each([
  ['a larger deposit and a higher rent', rent(200_000_000, 1_600_000)],
  ['the same deposit', rent(50_000_000, 1_400_000)],
])('an offer with %s ties at no rate', (_name, terms) => {
  expect(rentTies(rentSearch(), received(SMALL_DEPOSIT, terms))).toEqual([]);
});
