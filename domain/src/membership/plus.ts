import { z } from 'zod';

import { after, DAY, type Day, daysBetween, type Instant, seoulDay } from '../common/time';

/** The terms for which Plus is granted, in months. */
export const PLUS_TERMS = [1, 3, 12] as const;
export const plusTerm = z.literal(PLUS_TERMS);
export type PlusTerm = z.output<typeof plusTerm>;

/** How long before the end of Plus its member is told. */
export const PLUS_NOTICE_PERIOD = 7 * DAY;

export function isEndingSoon(plusUntil: Instant, now: Instant): boolean {
  return plusUntil <= after(now, PLUS_NOTICE_PERIOD);
}

/** The end of Plus once a term is added to whatever time is left. */
export function endAfterGrant(plusUntil: Instant | null, months: PlusTerm, now: Instant): Instant {
  const start = plusUntil !== null && plusUntil > now ? plusUntil : now;
  const firstDay = seoulDay(start);
  return after(start, daysBetween(firstDay, addMonths(firstDay, months)) * DAY);
}

/** The same day of a later month, or that month's last day if it is too short. */
function addMonths(start: Day, months: number): Day {
  const date = new Date(start);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  const sameDay = Date.UTC(year, month, date.getUTCDate());
  const lastDay = Date.UTC(year, month + 1, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}
