import { expect, test } from 'vitest';

import { instantFrom } from '../../src/database/timestamps';

test.each([
  ['2027-01-07 22:15:00+00', '2027-01-07T22:15:00.000Z'],
  ['2027-01-07 22:15:00.5+00', '2027-01-07T22:15:00.500Z'],
  ['2027-01-07 22:15:00.123456+00', '2027-01-07T22:15:00.123Z'],
  ['2027-01-08 07:15:00.05+09', '2027-01-07T22:15:00.050Z'],
])('%s from the database is %s', (text, instant) => {
  expect(instantFrom(text)).toBe(instant);
});
