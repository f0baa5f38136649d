import type { Instant } from '@naranhi/domain/common/time';
import type { Deal, DealStatus, Party } from '@naranhi/domain/deals/deal';
import type { PricedTerms } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { anyId } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';

export interface DealRecord {
  id: string;
  requestId: string;
  offerId: string;
  chatId: string;
  ownerId: string;
  offererId: string;
  status: DealStatus;
  owner: Party;
  offerer: Party;
  requestTerms: RequestTerms;
  offerTerms: PricedTerms;
  brokerage: boolean;
  brokerageCase: Deal['brokerageCase'];
  cancellation: Deal['cancellation'];
  lastSeq: number;
  ownerReadSeq: number;
  offererReadSeq: number;
  createdAt: Instant;
  endedAt: Instant | null;
}

export interface DealsRepository {
  add(deal: DealRecord): Promise<void>;
  find(id: string): Promise<DealRecord | undefined>;
  findByChat(chatId: string): Promise<DealRecord | undefined>;
  findByOffers(offerIds: string[]): Promise<DealRecord[]>;
  listOf(partyId: string, slice: Slice): Promise<DealRecord[]>;
  lock(id: string): Promise<DealRecord | undefined>;
  lockByChat(chatId: string): Promise<DealRecord | undefined>;
  /** Writes back a deal that this transaction has locked. Its copies do not change. */
  save(deal: DealRecord): Promise<void>;
}

const DEALS = sql`
  SELECT id, request_id AS "requestId", offer_id AS "offerId", chat_id AS "chatId",
    owner_id AS "ownerId", offerer_id AS "offererId", status, owner, offerer,
    request_terms AS "requestTerms", offer_terms AS "offerTerms", brokerage,
    brokerage_case AS "brokerageCase", cancellation,
    last_seq AS "lastSeq", owner_read_seq AS "ownerReadSeq", offerer_read_seq AS "offererReadSeq",
    created_at AS "createdAt", ended_at AS "endedAt"
  FROM deals`;

export function dealsRepository(db: Connection): DealsRepository {
  return {
    async add(deal) {
      await db.run(sql`
        INSERT INTO deals (id, request_id, offer_id, chat_id, owner_id, offerer_id, status, owner,
          offerer, request_terms, offer_terms, created_at)
        VALUES (${deal.id}, ${deal.requestId}, ${deal.offerId}, ${deal.chatId}, ${deal.ownerId},
          ${deal.offererId}, ${deal.status}, ${deal.owner}, ${deal.offerer}, ${deal.requestTerms},
          ${deal.offerTerms}, ${deal.createdAt})`);
    },

    find: (id) => db.first(sql`${DEALS} WHERE id = ${id}`),

    findByChat: (chatId) => db.first(sql`${DEALS} WHERE chat_id = ${chatId}`),

    findByOffers: (offerIds) => db.all(sql`${DEALS} WHERE offer_id = ${anyId(offerIds)}`),

    // With OR, every deal of a busy agent would be read and sorted for each page.
    listOf: (partyId, slice) =>
      db.all(sql`
        (${DEALS} WHERE owner_id = ${partyId} ${newestFirst('deals', slice)})
        UNION ALL
        (${DEALS} WHERE offerer_id = ${partyId} ${newestFirst('deals', slice)})
        ORDER BY "createdAt" DESC, id DESC LIMIT ${slice.limit}`),

    lock: (id) => db.first(sql`${DEALS} WHERE id = ${id} FOR NO KEY UPDATE`),

    lockByChat: (chatId) => db.first(sql`${DEALS} WHERE chat_id = ${chatId} FOR NO KEY UPDATE`),

    async save(deal) {
      await db.run(sql`
        UPDATE deals SET status = ${deal.status}, brokerage = ${deal.brokerage},
          brokerage_case = ${deal.brokerageCase},
          cancellation = ${deal.cancellation}, ended_at = ${deal.endedAt},
          last_seq = ${deal.lastSeq}, owner_read_seq = ${deal.ownerReadSeq},
          offerer_read_seq = ${deal.offererReadSeq}
        WHERE id = ${deal.id}`);
    },
  };
}
