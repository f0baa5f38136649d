import { describe, expect, test } from 'vitest';

import { nextTask } from '../../src/brokerage/agenda';
import { itemsInHand } from '../../src/brokerage/checklist';
import { atContract, atVisit } from './progress';

describe('what comes next', () => {
  test('is the first open item while nothing has a date', () => {
    expect(nextTask(atVisit({ ticked: ['viewing'] })).name).toBe('registry_certificate');
  });

  test('is the nearest deadline, ahead of earlier items that have none', () => {
    expect(nextTask(atContract())).toEqual({
      name: 'transaction_report',
      doer: 'staff',
      dueOn: '2027-02-06',
    });
  });

  test('is the balance when that falls before the report', () => {
    const progress = atContract({ plannedDates: { registration: '2027-01-20' } });

    expect(nextTask(progress)).toMatchObject({ name: 'balance_and_keys', doer: 'buyer' });
  });

  test('is a scheduled visit, on its day in Seoul', () => {
    const progress = atVisit({ visits: ['2027-01-08T23:30:00.000Z'] });

    expect(nextTask(progress)).toMatchObject({ name: 'visit', dueOn: '2027-01-09' });
  });

  test('is the signing once the visit’s items are all ticked', () => {
    const ticked = itemsInHand(atVisit()).map(({ item }) => item);

    expect(nextTask(atVisit({ ticked })).name).toBe('signing');
  });

  test.each(['done', 'cancelled'])('is nothing on a case that is %s', (stage) => {
    expect(nextTask(atContract({ stage }))).toBeNull();
  });
});
