import { describe, expect, test } from 'vitest';

import { nextTask } from '../../src/brokerage/agenda';
import { checklistOf, itemsInHand } from '../../src/brokerage/checklist';
import { pendingReminders } from '../../src/brokerage/reminders';
import { atContract, atRegistration, atVisit, JEONSE, SALE } from './progress';

const entryFor = (item, progress) => checklistOf(progress).find((entry) => entry.item === item);
const namesInHand = (progress) => itemsInHand(progress).map(({ item }) => item);

describe('the checklist', () => {
  test.each([
    ['transaction_report', '2027-02-06', SALE],
    ['balance_and_keys', '2027-03-15', SALE],
    ['acquisition_tax', '2027-05-14', SALE],
    ['ownership_filing', '2027-05-14', SALE],
    ['lease_report', '2027-02-06', JEONSE],
    ['move_in_report', '2027-03-29', JEONSE],
  ])('signed on 7 January for 15 March, %s is due on %s', (item, dueOn, transaction) => {
    const progress = atContract({ transaction, plannedDates: { registration: '2027-03-15' } });

    expect(entryFor(item, progress).dueOn).toBe(dueOn);
  });

  test('a balance date sets no deadline until the contract is signed', () => {
    const progress = atVisit({ plannedDates: { registration: '2027-03-15' } });

    expect(entryFor('acquisition_tax', progress).dueOn).toBeNull();
  });

  test('with no balance date agreed, deadlines count from the day registration began', () => {
    expect(entryFor('acquisition_tax', atRegistration()).dueOn).toBe('2027-05-14');
  });

  test.each([
    [60_000_000, 300_000, false],
    [60_000_001, 300_000, true],
    [60_000_000, 300_001, true],
  ])('a lease of %i / %i needs a report: %s', (priceKrw, monthlyRentKrw, isNeeded) => {
    const progress = atContract({ transaction: { method: 'monthly', priceKrw, monthlyRentKrw } });

    expect(namesInHand(progress).includes('lease_report')).toBe(isNeeded);
  });

  test('an open item follows the case to the next stage only if it has a deadline', () => {
    expect(namesInHand(atRegistration())).toEqual([
      'transaction_report',
      'balance_and_keys',
      'acquisition_tax',
      'ownership_filing',
    ]);
  });
});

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
    expect(nextTask(atVisit({ ticked: namesInHand(atVisit()) })).name).toBe('signing');
  });

  test.each(['done', 'cancelled'])('is nothing on a case that is %s', (stage) => {
    expect(nextTask(atContract({ stage }))).toBeNull();
  });
});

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
