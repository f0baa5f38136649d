import fc from 'fast-check';
import { expect, test } from 'vitest';

import { after, DAY } from '../../src/common/time';
import { requestsToEnd, slotsOf } from '../../src/membership/slots';
import { allowances } from '../../src/membership/tiers';
import { DEFAULT_SETTINGS } from '../../src/settings/settings';

const onDay = (day) => after('2027-01-01T00:00:00.000Z', day * DAY);
const expiringDaily = (count) => Array.from({ length: count }, (_, index) => onDay(index + 1));

test('Free has the limit of the settings, and Plus no cap and self-reposting', () => {
  expect(allowances({ ...DEFAULT_SETTINGS, freeOpenRequestLimit: 5 })).toEqual({
    free: { openRequestLimit: 5, autoRepost: false },
    plus: { openRequestLimit: null, autoRepost: true },
  });
});

test.each([
  [2, 3, 0],
  [3, 3, 1],
  [7, 3, 5],
  [40, null, 0],
])('with %i open and a limit of %s, %i must end before the next post', (used, limit, toEnd) => {
  expect(requestsToEnd({ used, limit })).toBe(toEnd);
});

test('within the limit, the next slot frees at the first expiry', () => {
  expect(slotsOf(3, expiringDaily(2))).toEqual({ used: 2, limit: 3, nextFreeAt: onDay(1) });
});

test('at 7 of 3, the next slot frees at the fifth expiry', () => {
  expect(slotsOf(3, expiringDaily(7)).nextFreeAt).toBe(onDay(5));
});

test.each([
  ['nothing is open', 3, 0],
  ['there is no cap', null, 4],
  ['the limit is zero', 0, 2],
])('no slot is due to free when %s', (_when, limit, used) => {
  expect(slotsOf(limit, expiringDaily(used)).nextFreeAt).toBeNull();
});

test('someone who cannot post has exactly one slot free at the time that they are given', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), fc.nat(50), (limit, beyondLimit) => {
      const expiries = expiringDaily(limit + beyondLimit);

      const { nextFreeAt } = slotsOf(limit, expiries);

      expect(expiries.filter((expiry) => expiry > nextFreeAt)).toHaveLength(limit - 1);
    }),
  );
});
