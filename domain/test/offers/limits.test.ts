import { expect, test } from 'vitest';

import { refusalOfOneMore } from '../../src/offers/eligibility';

test('a request takes its 2,000th offer', () => {
  expect(refusalOfOneMore(1999, 0)).toBeNull();
});

test('a request with 2,000 offers is full', () => {
  expect(refusalOfOneMore(2000, 0).code).toBe('request_full');
});
