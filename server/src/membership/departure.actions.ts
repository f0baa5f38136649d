import type { Work } from '../work';

/** Forgets a locked user's requests for Plus and their history. */
export async function leaveMembership(work: Work, userId: string): Promise<void> {
  await work.memberships.removeAllOf(userId);
  work.refresh({ role: 'staff' });
}
