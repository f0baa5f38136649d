import { z } from 'zod';

import { Refusal } from '../api/refusal';
import { type Day, day, type Instant, instant, seoulDay, seoulMoment } from '../common/time';
import type { Progress } from './progress';

const MAX_SCHEDULED_VISITS = 10;

/** By Seoul's calendar and clocks. */
export const visitInput = z.object({ date: day, time: z.iso.time({ precision: -1 }) });
export type VisitInput = z.output<typeof visitInput>;

export const visitOutcome = z.object({ at: instant, outcome: z.enum(['held', 'called_off']) });
export type VisitOutcome = z.output<typeof visitOutcome>;

export function refusalOfVisit(
  { visits }: Progress,
  { date, time }: VisitInput,
  now: Instant,
): Refusal | null {
  if (date < seoulDay(now)) return Refusal.ofField('date', 'date_in_past');
  if (seoulMoment(date, time) < now) return Refusal.ofField('time', 'time_in_past');
  const isFull = visits.length >= MAX_SCHEDULED_VISITS;
  return isFull ? new Refusal('too_many_visits', { max: MAX_SCHEDULED_VISITS }) : null;
}

export function refusalOfOutcome(
  { visits }: Progress,
  { at, outcome }: VisitOutcome,
  today: Day,
): Refusal | null {
  if (!visits.includes(at)) return new Refusal('visit_not_scheduled');
  return outcome === 'held' && seoulDay(at) > today ? new Refusal('visit_still_ahead') : null;
}

/** A visit held in the first stage is the viewing, and gives that stage its date. */
export function changesOfOutcome(
  progress: Progress,
  { at, outcome }: VisitOutcome,
): Partial<Progress> {
  const visits = progress.visits.filter((visit) => visit !== at);
  if (outcome === 'called_off' || progress.stage !== 'visit') return { visits };

  const heldOn = seoulDay(at);
  const { visit: soFar = heldOn } = progress.stageDates;
  return {
    visits,
    stageDates: { visit: heldOn > soFar ? heldOn : soFar },
    ticked: [...new Set([...progress.ticked, 'viewing' as const])],
  };
}
