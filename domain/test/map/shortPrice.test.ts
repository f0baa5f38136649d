import { expect, test } from 'vitest';

import { shortPrice } from '../../src/map/shortPrice';

test.each([
  [1_250_000_000, '₩1.25bn', '12.5억'],
  [1_234_567_890, '₩1.23bn', '12.3억'],
  [850_000_000, '₩850M', '8.5억'],
  [999_900_000, '₩1bn', '10억'],
  [50_000_000, '₩50M', '5,000만'],
  [100_000_000_000, '₩100bn', '1,000억'],
  [500, '₩500', '500원'],
])('a pin shows %i won as %s and %s', (priceKrw, english, korean) => {
  expect(['en', 'ko'].map((language) => shortPrice({ priceKrw }, language))).toEqual([
    english,
    korean,
  ]);
});

test('a pin for monthly rent shows the deposit, then the rent', () => {
  expect(shortPrice({ priceKrw: 100_000_000, monthlyRentKrw: 1_500_000 }, 'ko')).toBe('1억/150만');
});
