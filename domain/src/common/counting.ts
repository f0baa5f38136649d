/** A queue's counts stop here, so that they cost the same however long it grows. */
export const MOST_COUNTED = 1000;

export function shownCount(count: number): string {
  return count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`;
}
