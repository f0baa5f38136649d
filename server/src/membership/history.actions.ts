import { randomUUID } from 'node:crypto';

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
  work.announce({ userId }, 'mine:changed', {});
  work.announce({ role: 'staff' }, 'mine:changed', {});
}
