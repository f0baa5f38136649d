import { leaveMembership } from '../membership/departure.actions';
import { withdrawOffersOf } from '../offers/withdrawal.actions';
import { closeRequestsOf } from '../requests/ending.actions';
import { removeVerificationOf } from '../verification/applying.actions';
import type { Work } from '../work';

/** Ends a locked user's open requests, live offers, membership and verification. */
export async function leaveMarket(work: Work, userId: string): Promise<void> {
  await closeRequestsOf(work, userId);
  await withdrawOffersOf(work, userId);
  await leaveMembership(work, userId);
  await removeVerificationOf(work, userId);
}
