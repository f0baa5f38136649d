import { expect, test } from 'vitest';

import { dealBand } from '../../src/offers/offer';

test.each([
  [0, 0],
  [9, 1],
  [10, 10],
  [99, 50],
  [4321, 100],
])('%i completed deals show only as at least %i', (deals, band) => {
  expect(dealBand(deals)).toBe(band);
});
