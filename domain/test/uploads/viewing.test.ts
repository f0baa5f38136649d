import fc from 'fast-check';
import { test } from 'vitest';

import { MARKET_ROLES } from '../../src/accounts/roles';
import { refusalToView } from '../../src/uploads/upload';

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
