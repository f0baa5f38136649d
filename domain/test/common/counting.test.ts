import { expect, test } from 'vitest';

import { shownCount } from '../../src/common/counting';

test('a count below the limit is shown as it is', () => {
  expect(shownCount(999)).toBe('999');
});

test('a count that was stopped is shown as more than the last exact one', () => {
  expect(shownCount(1000)).toBe('999+');
});
