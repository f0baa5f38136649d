import { randomUUID } from 'node:crypto';

import type { Instant } from '@naranhi/domain/common/time';
import type { MembershipChange } from '@naranhi/domain/membership/membership';

import type { Work } from '../work';
import type { HistoryRecord } from './memberships.repository';

/** Adds to a member's history, and brings their open app and the staff's queue up to date. */
export async function recordChange(
  work: Work,
  userId: string,
  change: MembershipChange,
  {
    staffId = null,
    createdAt = work.now,
  }: Partial<Pick<HistoryRecord, 'staffId' | 'createdAt'>> = {},
): Promise<void> {
  await work.memberships.addHistory({ id: randomUUID(), userId, change, staffId, createdAt });
  work.refresh({ userId });
  work.refresh({ role: 'staff' });
}

/** A lapse is dated when it happened, however much later it is noticed. */
export function recordLapse(work: Work, userId: string, endedAt: Instant): Promise<void> {
  return recordChange(work, userId, { kind: 'lapsed' }, { createdAt: endedAt });
}
