import type { Deal } from '@naranhi/domain/deals/deal';

import type { User } from '../accounts/users.repository';
import type { DealRecord } from './deals.repository';
import { asParty } from './parties';

/** The one view that holds both contacts. It refuses anyone who is not a party. */
export function dealView(record: DealRecord | undefined, viewer: User): Deal {
  const { deal, side } = asParty(viewer, record);
  return {
    id: deal.id,
    requestId: deal.requestId,
    offerId: deal.offerId,
    chatId: deal.chatId,
    partyIds: [deal.ownerId, deal.offererId],
    status: deal.status,
    mySide: side,
    owner: deal.owner,
    offerer: deal.offerer,
    request: deal.requestTerms,
    offer: deal.offerTerms,
    brokerage: deal.brokerage,
    brokerageCase: deal.brokerageCase,
    cancellation: deal.cancellation,
    unreadCount: deal.lastSeq - deal[`${side}ReadSeq`],
    createdAt: deal.createdAt,
    endedAt: deal.endedAt,
  };
}
