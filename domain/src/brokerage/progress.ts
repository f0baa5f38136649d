import { z } from 'zod';

import { day, instant } from '../common/time';
import { transaction } from './quote';
import { stage } from './stages';

/** What a party is in the transaction. */
export const part = z.enum(['seller', 'buyer', 'landlord', 'tenant', 'agent']);
export type Part = z.output<typeof part>;

/** Everything that can be on a checklist. */
export const item = z.enum([
  'viewing',
  'registry_certificate',
  'building_register',
  'land_permit',
  'management_fee',
  'registry_rechecked',
  'tax_certificates',
  'down_payment',
  'transaction_report',
  'lease_report',
  'balance_and_keys',
  'acquisition_tax',
  'ownership_filing',
  'move_in_report',
  'fixed_date',
  'new_registry_entry',
  'deposit_guarantee',
]);
export type Item = z.output<typeof item>;

/** Visits have times of their own. The plan for registration is the balance or move-in date. */
export const plannedDates = z.object({ contract: day, registration: day, done: day }).partial();
export type PlannedDates = z.output<typeof plannedDates>;
export const PLANNED_STEPS = plannedDates.keyof().options;

/** How far a case has come. Its checklist, deadlines and reminders all follow from this. */
export const progress = z.object({
  stage,
  /** As agreed in the deal, and from contract on as signed. */
  transaction,
  /** The actual dates. That of visit is the day of hand-over, until a visit has been held. */
  stageDates: z.partialRecord(stage, day),
  plannedDates,
  /** Those that are scheduled, and not yet held or called off. Earliest first. */
  visits: z.array(instant),
  ticked: z.array(item),
});
export type Progress = z.output<typeof progress>;

/** From then on the price and the fee are fixed. */
export function isSigned({ stageDates }: Progress): boolean {
  return stageDates.contract !== undefined;
}
