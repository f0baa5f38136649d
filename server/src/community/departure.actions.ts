import type { Work } from '../work';

/** Their posts and comments stay, and lose their nickname when the account does. */
export async function leaveCommunity(work: Work, userId: string): Promise<void> {
  await work.blocks.removeAllOf(userId);
  await work.likes.removeAllBy(userId);
  await work.suspensions.removeAllOf(userId);
}
