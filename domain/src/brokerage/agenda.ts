import { addDays, type Day, type Instant, seoulDay, seoulMoment } from '../common/time';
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

type DatedTask = Task & { dueOn: Day };

/** The task with the nearest date, or else the first that is open. Null once a case has ended. */
export function nextTask(progress: Progress): Task | null {
  if (!isLive(progress.stage)) return null;
  return datedTasks(progress)[0] ?? openTasks(itemsInHand(progress))[0] ?? wayOnFrom(progress);
}

function datedTasks(progress: Progress): DatedTask[] {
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

const DAYS_BEFORE_DEADLINE = 3;
const DAYS_BEFORE_VISIT = 1;
const REMINDER_TIME = '09:00';

export interface Reminder {
  /** Holds the date, so that a task that is moved is reminded of again. */
  key: string;
  sendAt: Instant;
  task: DatedTask;
}

/** The reminders that have yet to go out, earliest first. */
export function pendingReminders(progress: Progress, sentKeys: string[]): Reminder[] {
  if (!isLive(progress.stage)) return [];
  return datedTasks(progress)
    .map((task) => {
      const daysBefore = task.at ? DAYS_BEFORE_VISIT : DAYS_BEFORE_DEADLINE;
      const sendAt = seoulMoment(addDays(task.dueOn, -daysBefore), REMINDER_TIME);
      return { key: `${task.name} ${task.at ?? task.dueOn}`, sendAt, task };
    })
    .filter(({ key }) => !sentKeys.includes(key))
    .sort((one, other) => Date.parse(one.sendAt) - Date.parse(other.sendAt));
}

const END_OF_QUEUE = '2999-12-31T00:00:00.000Z';

/** Orders the queue by nearest deadline. An unclaimed case is due from when it began to wait. */
export function placeInQueue(dueOn: Day | null, waitingSince: Instant | null): Instant {
  const dueAt = dueOn ? seoulMoment(dueOn, '00:00') : END_OF_QUEUE;
  return waitingSince && waitingSince < dueAt ? waitingSince : dueAt;
}
