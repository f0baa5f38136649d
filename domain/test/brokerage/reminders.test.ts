import { describe, expect, test } from 'vitest';

import { pendingReminders } from '../../src/brokerage/reminders';
import { atContract, atVisit } from './progress';

describe('a reminder', () => {
  test('goes out three days before a deadline, at nine in Seoul', () => {
    expect(pendingReminders(atContract(), [])).toMatchObject([
      { sendAt: '2027-02-03T00:00:00.000Z' },
    ]);
  });

  test('goes out the day before a visit', () => {
    const progress = atVisit({ visits: ['2027-01-09T05:00:00.000Z'] });

    expect(pendingReminders(progress, [])).toMatchObject([{ sendAt: '2027-01-08T00:00:00.000Z' }]);
  });

  test('is owed again when its date moves', () => {
    const [sent] = pendingReminders(atVisit({ plannedDates: { contract: '2027-01-20' } }), []);

    const moved = atVisit({ plannedDates: { contract: '2027-01-27' } });

    expect(pendingReminders(moved, [sent.key])).toHaveLength(1);
  });
});
