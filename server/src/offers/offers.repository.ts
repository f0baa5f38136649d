import type { MarketRole } from '@naranhi/domain/accounts/roles';
import type { Instant } from '@naranhi/domain/common/time';
import type { PricedTerms } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';

export interface OfferRecord {
  id: string;
  requestId: string;
  offererId: string;
  offererRole: MarketRole;
  alias: string;
  status: OfferStatus;
  terms: PricedTerms;
  createdAt: Instant;
}

/** An offer with its sender's present standing. */
export interface RatedOffer extends OfferRecord {
  isVerified: boolean;
  completedDeals: number;
}

/** Offers change only while their request is locked. */
export interface OffersRepository {
  add(offer: OfferRecord): Promise<void>;
  find(id: string): Promise<RatedOffer | undefined>;
  /** Oldest first. */
  listOn(requestId: string): Promise<RatedOffer[]>;
  /** This and `countSentBy` go by each offer's status at `now`, as `offerStatusAt` gives it. */
  listSentBy(
    filter: { offererId: string; status?: OfferStatus; now: Instant },
    slice: Slice,
  ): Promise<RatedOffer[]>;
  /** In the order in which their requests are to be locked. */
  listLiveBy(offererId: string): Promise<RatedOffer[]>;
  countSentBy(offererId: string, now: Instant): Promise<Record<OfferStatus, number>>;
  setStatus(id: string, status: OfferStatus): Promise<void>;
  declineLive(requestId: string): Promise<Pick<OfferRecord, 'id' | 'offererId'>[]>;
}

const OFFERS = sql`
  SELECT offers.id, request_id AS "requestId", offerer_id AS "offererId",
    offerer_role AS "offererRole", alias, status, terms, offers.created_at AS "createdAt",
    users.verification = 'approved' AS "isVerified", users.completed_deals AS "completedDeals"
  FROM offers JOIN users ON users.id = offers.offerer_id`;

function statusAt(now: Instant): Sql {
  return sql`CASE
    WHEN status = 'sent' AND (SELECT expires_at FROM requests WHERE id = request_id) <= ${now}
    THEN 'declined' ELSE status END`;
}

export function offersRepository(db: Connection): OffersRepository {
  return {
    async add({ id, requestId, offererId, offererRole, alias, status, terms, createdAt }) {
      await db.run(sql`
        INSERT INTO offers (id, request_id, offerer_id, offerer_role, alias, status, terms, created_at)
        VALUES (${id}, ${requestId}, ${offererId}, ${offererRole}, ${alias}, ${status}, ${terms},
          ${createdAt})`);
    },

    find: (id) => db.first(sql`${OFFERS} WHERE offers.id = ${id}`),

    listOn: (requestId) =>
      db.all(sql`${OFFERS} WHERE request_id = ${requestId} ORDER BY offers.created_at, offers.id`),

    listSentBy: ({ offererId, status, now }, slice) =>
      db.all(sql`
        ${OFFERS} WHERE offerer_id = ${offererId}
        ${andIf(status, sql`${statusAt(now)} = ${status}`)} ${newestFirst('offers', slice)}`),

    listLiveBy: (offererId) =>
      db.all(
        sql`${OFFERS} WHERE offerer_id = ${offererId} AND status = 'sent' ORDER BY request_id`,
      ),

    countSentBy: (offererId, now) =>
      db.one(sql`
        SELECT count(*) FILTER (WHERE status = 'sent') AS sent,
          count(*) FILTER (WHERE status = 'withdrawn') AS withdrawn,
          count(*) FILTER (WHERE status = 'selected') AS selected,
          count(*) FILTER (WHERE status = 'declined') AS declined
        FROM (SELECT ${statusAt(now)} AS status FROM offers WHERE offerer_id = ${offererId}) AS mine`),

    async setStatus(id, status) {
      await db.run(sql`UPDATE offers SET status = ${status} WHERE id = ${id}`);
    },

    declineLive: (requestId) =>
      db.all(sql`
        UPDATE offers SET status = 'declined' WHERE request_id = ${requestId} AND status = 'sent'
        RETURNING id, offerer_id AS "offererId"`),
  };
}
