import { numberFrom, orAbsent, typedWon, wonFrom } from '../../src/utils/typed';

test.each([
  ['12억 5천', 1_250_000_000],
  ['0', 0],
  [' ', undefined],
  ['12억 5', NaN],
  ['cheap', NaN],
])('a money field holding "%s" gives %s', (typed, amount) => {
  expect(wonFrom(typed)).toBe(amount);
});

test.each([1_250_000_000, 0, undefined])('a money field filled with %s gives it back', (amount) => {
  expect(wonFrom(typedWon(amount))).toBe(amount);
});

test.each([
  ['84.97', 84.97],
  ['84,97', 84.97],
  ['84.', 84],
  ['８４', 84],
  ['84㎡', 84],
  ['84 m²', 84],
  ['.4%', 0.4],
  ['-1층', -1],
  ['24개월', 24],
  [' ', undefined],
])('a number field holding "%s" gives %s', (typed, number) => {
  expect(numberFrom(typed)).toBe(number);
});

test.each(['34평', '1,000', '1e2', '0x10', '8 4', '.', '-'])('"%s" is not a number', (typed) => {
  expect(numberFrom(typed)).toBeNaN();
});

test.each([
  ['', undefined],
  [null, undefined],
  [0, 0],
])('a choice of %j is sent as %s', (choice, sent) => {
  expect(orAbsent(choice)).toBe(sent);
});
