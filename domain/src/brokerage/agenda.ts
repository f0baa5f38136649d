import { type Day, type Instant, seoulDay } from '../common/time';
import { type ChecklistEntry, checklistOf, type Doer, itemsInHand } from './checklist';
import type { Item, Progress } from './progress';
import { isLive } from './stages';

/** Something that somebody has yet to do. */
export interface Task {
  name: Item | 'visit' | 'signing' | 'balance_date' | 'closing';
  doer: Doer;
  dueOn: Day | null;
  /** Only a visit has a time. */
  at?: Instant;
}

export type DatedTask = Task & { dueOn: Day };

/** The task with the nearest date, or else the first that is open. Null once a case has ended. */
export function nextTask(progress: Progress): Task | null {
  if (!isLive(progress.stage)) return null;
  return datedTasks(progress)[0] ?? openTasks(itemsInHand(progress))[0] ?? wayOnFrom(progress);
}

export function datedTasks(progress: Progress): DatedTask[] {
  const visits = progress.visits.map((at): Task => ({
    name: 'visit',
    doer: 'staff',
    dueOn: seoulDay(at),
    at,
  }));
  return [...visits, ...openTasks(checklistOf(progress)), wayOnFrom(progress)]
    .filter((task): task is DatedTask => task.dueOn !== null)
    .sort((one, other) => Date.parse(one.dueOn) - Date.parse(other.dueOn));
}

function openTasks(entries: ChecklistEntry[]): Task[] {
  return entries
    .filter(({ isTicked }) => !isTicked)
    .map(({ item, doer, dueOn }) => ({ name: item, doer, dueOn }));
}

/** What leads to the next stage. An agreed balance date is on the checklist, so has no date here. */
function wayOnFrom({ stage, plannedDates }: Progress): Task {
  const { contract = null, done = null } = plannedDates;
  if (stage === 'visit') return { name: 'signing', doer: 'staff', dueOn: contract };
  if (stage === 'contract') return { name: 'balance_date', doer: 'staff', dueOn: null };
  return { name: 'closing', doer: 'staff', dueOn: done };
}
