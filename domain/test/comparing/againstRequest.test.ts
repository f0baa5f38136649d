import { expect, test } from 'vitest';

import { flatAgainst, priceAgainst } from '../../src/comparing/againstRequest';
import { findRequest } from '../builders';
import { rent, rentSearch } from './examples';

test('a deposit and its rent are each set against the budget', () => {
  expect(priceAgainst(rentSearch().aptFields, rent(150_000_000, 1_650_000))).toEqual({
    priceOverKrw: -50_000_000,
    rentOverKrw: 150_000,
  });
});

const wanted = findRequest({ areaM2: 84, moveInDate: '2027-03-15' }).aptFields;

test('a proposed flat is shown as smaller and later by so much', () => {
  const flat = { areaM2: 79.07, availableDate: '2027-04-01' };

  expect(flatAgainst(wanted, flat)).toEqual({ smallerByM2: 4.93, daysLate: 17 });
});

test('a larger flat that is free earlier falls short in nothing', () => {
  const flat = { areaM2: 84.97, availableDate: '2027-03-01' };

  expect(flatAgainst(wanted, flat)).toEqual({ smallerByM2: 0, daysLate: 0 });
});
