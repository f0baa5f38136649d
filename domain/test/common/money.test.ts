import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatWon, MAN, MAX_WON } from '../../src/common/money';
import { readWon } from '../../src/common/typedMoney';

test.each([
  ['12억 5천', 1_250_000_000],
  ['12억5000', 1_250_000_000],
  ['12억 5,000만원', 1_250_000_000],
  ['12.5억', 1_250_000_000],
  ['125,000만원', 1_250_000_000],
  ['₩1,250,000,000', 1_250_000_000],
  ['￦ 1 250 000 000', 1_250_000_000],
  ['12억 50,000,000원', 1_250_000_000],
  ['10억 500', 1_005_000_000],
  ['1억2천5백만', 125_000_000],
  ['１２억', 1_200_000_000],
  ['5만 5천', 55_000],
  ['천만원', 10_000_000],
  ['만원', 10_000],
  ['8.2억', 820_000_000],
  ['0', 0],
])('%s means %i won', (typed, amount) => {
  expect(readWon(typed)).toBe(amount);
});

test.each(['12억 5', '12억 50', '5만 5', '12억 5천원'])('%s is ambiguous', (typed) => {
  expect(readWon(typed)).toBe('ambiguous_amount');
});

test.each([
  '',
  '원',
  'abc',
  '-5',
  '1.250',
  '12,5억',
  '12 5',
  '5만 3억',
  '12억 5천 5000',
  '1e9',
  '1.23456만',
])('"%s" is not an amount', (typed) => {
  expect(readWon(typed)).toBe('unreadable_amount');
});

test.each([
  [1_250_000_000, '12억 5,000만원'],
  [1_200_000_000, '12억원'],
  [1_839_000, '183만 9,000원'],
  [0, '0원'],
  [-55_000, '−5만 5,000원'],
])('Korean shows %i as %s', (amount, shown) => {
  expect(formatWon(amount, 'ko')).toBe(shown);
});

test('an amount shown in English reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_WON }), (amount) => {
      expect(readWon(formatWon(amount, 'en'))).toBe(amount);
    }),
  );
});

test('an amount in whole 만 shown in Korean reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_WON / MAN }), (man) => {
      expect(readWon(formatWon(man * MAN, 'ko'))).toBe(man * MAN);
    }),
  );
});
