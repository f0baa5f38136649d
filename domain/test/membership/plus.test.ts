import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, millisecondsBetween, seoulTime } from '../../src/common/time';
import { endAfterGrant, isEndingSoon, PLUS_TERMS } from '../../src/membership/plus';
import { tierAt } from '../../src/membership/tiers';

const inSeoul = (dayAndTime) => new Date(`${dayAndTime}+09:00`).toISOString();

const anyMoment = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const anyTerm = fc.constantFrom(...PLUS_TERMS);

test.each([
  ['2027-01-07', 1, '2027-02-07'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-11-30', 3, '2028-02-29'],
  ['2027-12-31', 1, '2028-01-31'],
  ['2028-02-29', 12, '2029-02-28'],
])('Plus granted on %s for %i months ends on %s', (first, months, last) => {
  expect(endAfterGrant(null, months, inSeoul(`${first}T14:30`))).toBe(inSeoul(`${last}T14:30`));
});

test("months are counted on Seoul's calendar, where it is March before it is in UTC", () => {
  expect(endAfterGrant(null, 1, inSeoul('2027-03-01T08:00'))).toBe(inSeoul('2027-04-01T08:00'));
});

test('renewing adds to the time left', () => {
  const end = endAfterGrant(inSeoul('2027-02-20T10:00'), 3, inSeoul('2027-02-01T18:00'));

  expect(end).toBe(inSeoul('2027-05-20T10:00'));
});

test('a grant after Plus has ended counts from the grant', () => {
  const end = endAfterGrant(inSeoul('2027-01-05T10:00'), 1, inSeoul('2027-02-01T18:00'));

  expect(end).toBe(inSeoul('2027-03-01T18:00'));
});

test('every month of a term lasts from 28 to 31 days', () => {
  fc.assert(
    fc.property(anyMoment, anyTerm, (now, months) => {
      const days = millisecondsBetween(now, endAfterGrant(null, months, now)) / DAY;
      return days >= 28 * months && days <= 31 * months;
    }),
  );
});

test('a term ends at the time of day at which it began', () => {
  fc.assert(
    fc.property(anyMoment, anyTerm, (now, months) => {
      expect(seoulTime(endAfterGrant(null, months, now))).toBe(seoulTime(now));
    }),
  );
});

test.each([
  ['2027-02-07T14:29:59.999', 'plus'],
  ['2027-02-07T14:30:00.000', 'free'],
])('at %s, a member until 14:30 is on %s', (now, tier) => {
  expect(tierAt(inSeoul('2027-02-07T14:30'), inSeoul(now))).toBe(tier);
});

test('Plus is ending soon from seven days before its end', () => {
  const end = inSeoul('2027-02-08T14:30');

  expect(isEndingSoon(end, inSeoul('2027-02-01T14:29'))).toBe(false);
  expect(isEndingSoon(end, inSeoul('2027-02-01T14:30'))).toBe(true);
});
