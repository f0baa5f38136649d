import { Refusal } from '../api/refusal';
import { isLive, SIGNED_STAGES } from '../brokerage/stages';
import type { Deal, Side } from './deal';

export type DealState = Pick<Deal, 'status' | 'brokerageCase'>;

export function hasLiveCase({ brokerageCase }: DealState): boolean {
  return brokerageCase !== null && isLive(brokerageCase.stage);
}

export function refusalUnlessActive({ status }: DealState): Refusal | null {
  return status === 'active' ? null : new Refusal(`deal_${status}`);
}

export function refusalToComplete(deal: DealState, side: Side): Refusal | null {
  if (side !== 'owner') return new Refusal('not_request_owner');
  return hasLiveCase(deal) ? new Refusal('deal_in_brokerage') : refusalUnlessActive(deal);
}

export function refusalToCancel(deal: DealState): Refusal | null {
  const isUnderContract = deal.brokerageCase && SIGNED_STAGES.includes(deal.brokerageCase.stage);
  return isUnderContract ? new Refusal('deal_under_contract') : refusalUnlessActive(deal);
}

/** A repost invites back those who were passed over, so it must not follow a deal that stands. */
export function refusalToRepostAfter({ status }: Pick<Deal, 'status'>): Refusal | null {
  return status === 'cancelled' ? null : new Refusal('deal_stands');
}

/** People still have things to say after completing a deal, but not after cancelling one. */
export function refusalToChat({ status }: Pick<Deal, 'status'>): Refusal | null {
  return status === 'cancelled' ? new Refusal('deal_cancelled') : null;
}
