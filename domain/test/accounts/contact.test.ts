import { expect, test } from 'vitest';

import { formatPhone, mobileNumber } from '../../src/accounts/contact';

test.each([
  '010-1234-5678',
  '010.1234.5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 010-1234-5678',
  '+82 (0)10 1234 5678',
  '０１０－１２３４－５６７８',
  '\u202D010‑1234‑5678\u202C',
])('%s is the same mobile number', (typed) => {
  expect(mobileNumber.parse(typed)).toBe('+821012345678');
});

test.each(['010-234-5678', '02-555-1234', '1050000000', '+1 415 555 0100', '010-1234-56789'])(
  '%s is not a Korean mobile number',
  (typed) => {
    expect(mobileNumber.safeParse(typed).success).toBe(false);
  },
);

test('a number is shown as Koreans write it', () => {
  expect(formatPhone('+821012345678')).toBe('010-1234-5678');
});
