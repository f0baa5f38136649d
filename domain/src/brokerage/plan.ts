import { type FieldReasons, reason, Refusal } from '../api/refusal';
import { PLANNED_STEPS, type PlannedDates, type Progress } from './progress';

/** A changed plan may not come before the stage ahead of it, as that happened or is planned. */
export function refusalOfPlan(progress: Progress, plan: PlannedDates): Refusal | null {
  const reasons: FieldReasons = {};
  let earliest = progress.stageDates.visit;
  for (const step of PLANNED_STEPS) {
    const planned = plan[step];
    const isSettled = step in progress.stageDates && planned === progress.plannedDates[step];
    if (planned && earliest && planned < earliest && !isSettled) {
      reasons[step] = reason('date_before_previous_stage', { earliest });
    }
    earliest = progress.stageDates[step] ?? planned ?? earliest;
  }
  return Refusal.ofFields(reasons);
}
