import type { Instant } from '@naranhi/domain/common/time';
import type { Clock } from '@naranhi/server/dependencies';

/** Runs like a real clock, and can be moved. It never gives the same moment twice. */
export interface MovableClock extends Clock {
  advance(milliseconds: number): void;
  set(moment: Instant): void;
}

export function movableClock(): MovableClock {
  let offset = 0;
  let last = 0;
  return {
    now() {
      last = Math.max(Date.now() + offset, last + 1);
      return new Date(last).toISOString();
    },
    advance(milliseconds) {
      offset += milliseconds;
      last += milliseconds;
    },
    set(moment) {
      offset = Date.parse(moment) - Date.now();
      last = 0;
    },
  };
}
