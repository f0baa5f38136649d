import { z } from 'zod';

/** A moment in UTC, as `toISOString` writes it. Two of them compare with `<`. */
export type Instant = string;
/** A day on Seoul's calendar, `YYYY-MM-DD`. Two of them compare with `<`. */
export type Day = string;

// Years stay in the 2000s, so that adding to one never takes it past four digits.
export const instant = z.iso.datetime({ precision: 3 }).regex(/^2/);
export const day = z.iso.date().regex(/^2/);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Korea has no daylight saving.
const SEOUL_OFFSET = 9 * HOUR;

export function after(start: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(start) + milliseconds).toISOString();
}

export function millisecondsBetween(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

export function seoulDay(moment: Instant): Day {
  return after(moment, SEOUL_OFFSET).slice(0, 10);
}

/** The time on Seoul's clocks, `HH:MM`. */
export function seoulTime(moment: Instant): string {
  return after(moment, SEOUL_OFFSET).slice(11, 16);
}

/** The moment at which Seoul's clocks show `HH:MM` on that day. */
export function seoulMoment(date: Day, time: string): Instant {
  return new Date(`${date}T${time}:00+09:00`).toISOString();
}

export function addDays(start: Day, days: number): Day {
  return after(start, days * DAY).slice(0, 10);
}

export function daysBetween(start: Day, end: Day): number {
  return millisecondsBetween(start, end) / DAY;
}
