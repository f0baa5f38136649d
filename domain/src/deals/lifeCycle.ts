import { Refusal } from '../api/refusal';
import type { DealStatus, Side } from './deal';

interface DealState {
  status: DealStatus;
}

function refusalUnlessActive({ status }: DealState): Refusal | null {
  return status === 'active' ? null : new Refusal(`deal_${status}`);
}

export function refusalToComplete(deal: DealState, side: Side): Refusal | null {
  return side === 'owner' ? refusalUnlessActive(deal) : new Refusal('not_request_owner');
}

export function refusalToCancel(deal: DealState): Refusal | null {
  return refusalUnlessActive(deal);
}

/** People still have things to say after completing a deal, but not after cancelling one. */
export function refusalToChat(deal: DealState): Refusal | null {
  return deal.status === 'cancelled' ? new Refusal('deal_cancelled') : null;
}
