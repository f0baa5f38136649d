import { describe, expect, test } from 'vitest';

import { checklistOf, itemsInHand } from '../../src/brokerage/checklist';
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
