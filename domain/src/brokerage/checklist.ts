import { MAN } from '../common/money';
import { addDays, type Day } from '../common/time';
import type { Transaction } from '../fees/fees';
import { isSigned, type Item, type Part, type Progress } from './progress';
import { type Step, STEPS } from './stages';

export type Doer = 'staff' | Exclude<Part, 'agent'>;

interface Line {
  item: Item;
  doer: Doer;
  /** Plain calendar days. The law moves a deadline off a holiday, but only ever later. */
  due?: { from: 'contract' | 'balance'; days: number };
  onlyIf?(transaction: Transaction): boolean;
}

const FIRST_CHECKS: Line[] = [
  { item: 'viewing', doer: 'staff' },
  { item: 'registry_certificate', doer: 'staff' },
  { item: 'building_register', doer: 'staff' },
];

const SALE: Record<Step, Line[]> = {
  visit: [...FIRST_CHECKS, { item: 'land_permit', doer: 'staff' }],
  contract: [
    { item: 'registry_rechecked', doer: 'staff' },
    { item: 'down_payment', doer: 'buyer' },
    { item: 'transaction_report', doer: 'staff', due: { from: 'contract', days: 30 } },
  ],
  registration: [
    { item: 'balance_and_keys', doer: 'buyer', due: { from: 'balance', days: 0 } },
    { item: 'acquisition_tax', doer: 'buyer', due: { from: 'balance', days: 60 } },
    { item: 'ownership_filing', doer: 'staff', due: { from: 'balance', days: 60 } },
  ],
  done: [{ item: 'new_registry_entry', doer: 'staff' }],
};

const LEASE: Record<Step, Line[]> = {
  visit: [...FIRST_CHECKS, { item: 'management_fee', doer: 'staff' }],
  contract: [
    { item: 'tax_certificates', doer: 'landlord' },
    { item: 'down_payment', doer: 'tenant' },
    {
      item: 'lease_report',
      doer: 'staff',
      due: { from: 'contract', days: 30 },
      onlyIf: ({ priceKrw, monthlyRentKrw = 0 }) =>
        priceKrw > 6000 * MAN || monthlyRentKrw > 30 * MAN,
    },
  ],
  registration: [
    { item: 'balance_and_keys', doer: 'tenant', due: { from: 'balance', days: 0 } },
    { item: 'move_in_report', doer: 'tenant', due: { from: 'balance', days: 14 } },
    { item: 'fixed_date', doer: 'tenant' },
  ],
  done: [{ item: 'deposit_guarantee', doer: 'tenant' }],
};

export interface ChecklistEntry {
  item: Item;
  step: Step;
  doer: Doer;
  dueOn: Day | null;
  isTicked: boolean;
}

/** The items of every stage, in order. */
export function checklistOf(progress: Progress): ChecklistEntry[] {
  const lines = progress.transaction.method === 'sale' ? SALE : LEASE;
  return STEPS.flatMap((step) =>
    lines[step]
      .filter(({ onlyIf }) => onlyIf?.(progress.transaction) ?? true)
      .map(({ item, doer, due }) => ({
        item,
        step,
        doer,
        dueOn: deadlineOf(due, progress),
        isTicked: progress.ticked.includes(item),
      })),
  );
}

function deadlineOf(due: Line['due'], progress: Progress): Day | null {
  if (!due || !isSigned(progress)) return null;
  const { stageDates, plannedDates } = progress;
  const balanceDate = plannedDates.registration ?? stageDates.registration;
  const start = due.from === 'contract' ? stageDates.contract : balanceDate;
  return start ? addDays(start, due.days) : null;
}

/** The present stage's items, after any with a deadline that an earlier stage left open. */
export function itemsInHand(progress: Progress): ChecklistEntry[] {
  return checklistOf(progress).filter(({ step, dueOn, isTicked }) => {
    const isLeftOver = step in progress.stageDates && dueOn !== null && !isTicked;
    return step === progress.stage || isLeftOver;
  });
}
