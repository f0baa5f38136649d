import type { Instant } from '@naranhi/domain/common/time';

/** Reads a time as PostgreSQL writes it, such as `2027-01-07 22:15:00.5+00`. */
export function instantFrom(text: string): Instant {
  if (!text.endsWith('+00')) return new Date(text).toISOString();

  // A page holds dozens of times, and slicing is several times faster than a Date.
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}
