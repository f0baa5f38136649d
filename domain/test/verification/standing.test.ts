import { expect, test } from 'vitest';

import { refusalToApply, standingOf } from '../../src/verification/verification';

test('a pending professional who has not applied is missing a licence', () => {
  expect(standingOf({ verification: 'pending' }, null)).toBe('licence_missing');
});

test('the application tells a revocation from a rejection', () => {
  expect(standingOf({ verification: 'rejected' }, { status: 'revoked' })).toBe('revoked');
});

test.each(['licence_missing', 'rejected', 'revoked'])('%s allows an application', (standing) => {
  expect(refusalToApply(standing)).toBeNull();
});

test.each([
  ['pending', 'already_applied'],
  ['approved', 'already_verified'],
])('%s refuses an application', (standing, code) => {
  expect(refusalToApply(standing).code).toBe(code);
});
