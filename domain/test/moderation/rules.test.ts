import { expect, test } from 'vitest';

import { tallyReasons } from '../../src/moderation/rules';

test('reasons are tallied with the commonest first', () => {
  expect(tallyReasons(['Abuse', 'Spam', 'Fraud', 'Spam'])).toEqual([
    { reason: 'Spam', count: 2 },
    { reason: 'Abuse', count: 1 },
    { reason: 'Fraud', count: 1 },
  ]);
});
