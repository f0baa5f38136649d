import { addDays, type Instant, seoulMoment } from '../common/time';
import { type DatedTask, datedTasks } from './agenda';
import type { Progress } from './progress';
import { isLive } from './stages';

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
