import { expect, test } from 'vitest';

import { refusalOfOneMore } from '../../src/offers/eligibility';
import { dealBand } from '../../src/offers/offer';

test('a request takes its 2,000th offer', () => {
  expect(refusalOfOneMore(1999, 0)).toBeNull();
});

test('a request with 2,000 offers is full', () => {
  expect(refusalOfOneMore(2000, 0).code).toBe('request_full');
});

test.each([
  [0, 0],
  [9, 1],
  [10, 10],
  [99, 50],
  [4321, 100],
])('%i completed deals show only as at least %i', (deals, band) => {
  expect(dealBand(deals)).toBe(band);
});
