import {
  addDays,
  after,
  type Day,
  MINUTE,
  seoulDay,
  seoulMoment,
} from '@naranhi/domain/common/time';

import type { MovableClock } from '../standIns/movableClock';

/** Moves the server's clock about the past. "Ago" counts from when the demo data is made. */
export interface Calendar {
  /** `time` is on Seoul's clocks. */
  daysAgo(days: number, time: string): void;
  minutesAgo(minutes: number): void;
  minutesLater(minutes: number): void;
  /** Counts from the day that the clock now shows. */
  inDays(days: number): Day;
}

export function calendarOver(clock: MovableClock): Calendar {
  const madeAt = clock.now();
  return {
    daysAgo: (days, time) => clock.set(seoulMoment(addDays(seoulDay(madeAt), -days), time)),
    minutesAgo: (minutes) => clock.set(after(madeAt, -minutes * MINUTE)),
    minutesLater: (minutes) => clock.advance(minutes * MINUTE),
    inDays: (days) => addDays(seoulDay(clock.now()), days),
  };
}
