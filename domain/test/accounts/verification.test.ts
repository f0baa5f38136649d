import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MARKET_ROLES } from '../../src/accounts/roles';
import { refusalToView } from '../../src/uploads/upload';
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

test('nobody who trades can ever see a licence', () => {
  const anyId = fc.constantFrom('one', 'another');
  const licences = fc.record({
    purpose: fc.constant('licence'),
    uploaderId: anyId,
    isPublic: fc.boolean(),
  });
  const traders = fc.record({ id: anyId, role: fc.constantFrom(...MARKET_ROLES) });

  fc.assert(
    fc.property(licences, traders, (licence, trader) => refusalToView(licence, trader) !== null),
  );
});
