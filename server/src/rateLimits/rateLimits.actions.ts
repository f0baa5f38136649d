import { Refusal } from '@naranhi/domain/api/refusal';
import { after, type Instant, millisecondsBetween, SECOND } from '@naranhi/domain/common/time';

import type { Core, Dependencies } from '../dependencies';

export interface RateLimit {
  name: string;
  calls: number;
  per: number;
}

/** Counts a call by an account, contact or address, and refuses it if that is one too many. */
export async function countCall(deps: Dependencies, limit: RateLimit, by: string): Promise<void> {
  const now = deps.clock.now();
  // Hashed, so that the table holds no contact or address.
  const key = deps.secrets.hash(`${limit.name}:${by}`);
  const { calls, resetsAt } = await deps.database.rateLimits.count(key, now, after(now, limit.per));
  if (calls > limit.calls) {
    throw new Refusal('too_many_calls', { seconds: secondsToWait(now, resetsAt) });
  }
}

export function secondsToWait(now: Instant, retryAt: Instant): number {
  return Math.ceil(millisecondsBetween(now, retryAt) / SECOND);
}

export function forgetOldCalls({ database, clock }: Core): Promise<void> {
  return database.rateLimits.removeEnded(clock.now());
}
