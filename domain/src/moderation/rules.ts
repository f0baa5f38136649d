import { isMarketRole } from '../accounts/roles';
import { Refusal } from '../api/refusal';
import type { Author, QueueItem } from './report';

/** This many open reports, each from a different person, hide a post or a comment. */
export const REPORTS_TO_HIDE = 5;

/** Each reason once, the commonest first. Ties keep the order in which they were given. */
export function tallyReasons(reasons: string[]): QueueItem['reasons'] {
  const counts = new Map<string, number>();
  for (const reason of reasons) counts.set(reason, (counts.get(reason) ?? 0) + 1);
  return [...counts]
    .map(([reason, count]) => ({ reason, count }))
    .sort((one, other) => other.count - one.count);
}

export function refusalToSuspend(author: Pick<Author, 'role' | 'isSuspended'>): Refusal | null {
  if (!isMarketRole(author.role)) return new Refusal('cannot_suspend_staff');
  return author.isSuspended ? new Refusal('already_suspended') : null;
}
