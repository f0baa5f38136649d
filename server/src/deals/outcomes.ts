import type { Work } from '../work';
import type { DealRecord } from './deals.repository';

export async function markCompleted(work: Work, deal: DealRecord): Promise<DealRecord> {
  const completed: DealRecord = { ...deal, status: 'completed', endedAt: work.now };
  await work.deals.save(completed);

  const wasReplaced = deal.brokerage && deal.offerer.role === 'agent';
  if (!wasReplaced) await work.users.countCompletedDeal(deal.offererId);
  return completed;
}

export async function markCancelled(
  work: Work,
  deal: DealRecord,
  cancellation: DealRecord['cancellation'],
): Promise<DealRecord> {
  const cancelled: DealRecord = { ...deal, status: 'cancelled', cancellation, endedAt: work.now };
  await work.deals.save(cancelled);
  return cancelled;
}
