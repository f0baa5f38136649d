import { hash, randomUUID } from 'node:crypto';

import { Refusal } from '@naranhi/domain/api/refusal';
import { after, DAY } from '@naranhi/domain/common/time';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import type { Work } from '../work';
import type { AttemptRecord } from './attempts.repository';

const KEPT_FOR = 30 * DAY;

/** A creating call that came with an `Idempotency-Key`, and so may be a repeat. */
export type Attempt = Pick<AttemptRecord, 'userId' | 'route' | 'key' | 'bodyHash'>;

export function attemptOf(user: User, route: string, key: string, body: unknown): Attempt {
  if (!/^[ -~]{1,200}$/.test(key)) throw Refusal.ofField('Idempotency-Key', 'invalid_value');
  return { userId: user.id, route, key, bodyHash: hash('sha256', JSON.stringify(body ?? null)) };
}

/** Calls `create` with a new id, unless this attempt already has. Gives the id either way. */
export async function createOnce(
  work: Work,
  attempt: Attempt | undefined,
  create: (id: string) => Promise<void>,
): Promise<string> {
  const id = randomUUID();
  if (attempt) {
    const first = await work.attempts.claim({ ...attempt, createdId: id, createdAt: work.now });
    if (first.bodyHash !== attempt.bodyHash) throw new Refusal('already_sent');
    if (first.createdId !== id) return first.createdId;
  }
  await create(id);
  return id;
}

export function forgetOldAttempts({ database, clock }: Core): Promise<void> {
  return database.attempts.removeBefore(after(clock.now(), -KEPT_FOR));
}
