import type { MarketRole } from '@naranhi/domain/accounts/roles';
import type { Instant } from '@naranhi/domain/common/time';
import type { PricedTerms, RevealedContact } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';
import { REQUEST_COLUMNS, type RequestRecord, REQUESTS } from '../requests/requests.repository';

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

/** The parts of a request that an edit changes. */
export type Answered = Pick<RequestRecord, 'version' | 'terms' | 'ownerAlias'>;

export interface DetailedOffer extends RatedOffer {
  /** The request as it stood when the offer was withdrawn. Null on any other offer. */
  answered: Answered | null;
}

export interface LockedOffer {
  offer: RatedOffer;
  request: RequestRecord;
  /** For the deal, should the offer be selected. Null once the sender's account is deleted. */
  senderContact: RevealedContact | null;
}

type Sender = Pick<OfferRecord, 'offererId' | 'offererRole' | 'alias' | 'status'>;

/** Offers change only while their request is locked. */
export interface OffersRepository {
  add(offer: OfferRecord): Promise<void>;
  find(id: string): Promise<DetailedOffer | undefined>;
  /** A request with all its offers, oldest first. */
  findRequestWithAll(
    requestId: string,
  ): Promise<(RequestRecord & { offers: RatedOffer[] }) | undefined>;
  /** One for each offer, withdrawn ones too. */
  listSendersOn(requestId: string): Promise<Sender[]>;
  /** This and `countSentBy` go by each offer's status at `now`, as `offerStatusAt` gives it. */
  listSentBy(
    filter: { offererId: string; status?: OfferStatus; now: Instant },
    slice: Slice,
  ): Promise<DetailedOffer[]>;
  /** In the order in which their requests are to be locked. */
  listLiveBy(offererId: string): Promise<RatedOffer[]>;
  countSentBy(offererId: string, now: Instant): Promise<Record<OfferStatus, number>>;
  /** Locks the offer's request. */
  lock(id: string): Promise<LockedOffer | undefined>;
  withdraw(id: string, answered: Answered): Promise<void>;
}

// The time is spelt out here, so that it is an Instant inside JSON too.
const OFFER_COLUMNS = sql`
  offers.id, request_id AS "requestId", offerer_id AS "offererId",
    offerer_role AS "offererRole", alias, status, terms,
    to_char(offers.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
    users.verification = 'approved' AS "isVerified", users.completed_deals AS "completedDeals"`;
const WITH_SENDERS = sql`offers JOIN users ON users.id = offers.offerer_id`;
const OFFERS = sql`SELECT ${OFFER_COLUMNS} FROM ${WITH_SENDERS}`;
const DETAILED_OFFERS = sql`SELECT ${OFFER_COLUMNS}, answered FROM ${WITH_SENDERS}`;

/** Still stored as sent, on one of the few overdue requests that the expiry job has yet to reach. */
function hasLapsed(now: Instant): Sql {
  const overdueIds = sql`ARRAY(SELECT id FROM listings WHERE expires_at <= ${now})`;
  return sql`(status = 'sent' AND request_id = ANY(${overdueIds}))`;
}

function hasStatusAt(now: Instant, status?: OfferStatus): Sql {
  return status === 'declined'
    ? sql`(status = 'declined' OR ${hasLapsed(now)})`
    : sql`status = ${status} AND NOT ${hasLapsed(now)}`;
}

export function offersRepository(db: Connection): OffersRepository {
  return {
    async add({ id, requestId, offererId, offererRole, alias, status, terms, createdAt }) {
      await db.run(sql`
        INSERT INTO offers (id, request_id, offerer_id, offerer_role, alias, status, terms, created_at)
        VALUES (${id}, ${requestId}, ${offererId}, ${offererRole}, ${alias}, ${status}, ${terms},
          ${createdAt})`);
    },

    find: (id) => db.first(sql`${DETAILED_OFFERS} WHERE offers.id = ${id}`),

    findRequestWithAll: (requestId) =>
      db.first(sql`
        SELECT ${REQUEST_COLUMNS}, (
          SELECT coalesce(json_agg(offer), '[]')
          FROM (${OFFERS} WHERE request_id = requests.id ORDER BY offers.created_at, offers.id) offer
        ) AS offers
        FROM requests WHERE id = ${requestId}`),

    listSendersOn: (requestId) =>
      db.all(sql`
        SELECT offerer_id AS "offererId", offerer_role AS "offererRole", alias, status
        FROM offers WHERE request_id = ${requestId}`),

    listSentBy: ({ offererId, status, now }, slice) =>
      db.all(sql`
        ${DETAILED_OFFERS} WHERE offerer_id = ${offererId}
        ${andIf(status, hasStatusAt(now, status))} ${newestFirst('offers', slice)}`),

    listLiveBy: (offererId) =>
      db.all(
        sql`${OFFERS} WHERE offerer_id = ${offererId} AND status = 'sent' ORDER BY request_id`,
      ),

    async countSentBy(offererId, now) {
      const { lapsed, ...stored } = await db.one<Record<OfferStatus | 'lapsed', number>>(sql`
        SELECT count(*) FILTER (WHERE status = 'sent') AS sent,
          count(*) FILTER (WHERE status = 'withdrawn') AS withdrawn,
          count(*) FILTER (WHERE status = 'selected') AS selected,
          count(*) FILTER (WHERE status = 'declined') AS declined,
          count(*) FILTER (WHERE ${hasLapsed(now)}) AS lapsed
        FROM offers WHERE offerer_id = ${offererId}`);
      return { ...stored, sent: stored.sent - lapsed, declined: stored.declined + lapsed };
    },

    // A statement that waited for a lock sees the latest version only of the rows that it locks,
    // so the offer is locked too, after its request.
    async lock(id) {
      const row = await db.first<RequestRecord & Omit<LockedOffer, 'request'>>(sql`
        WITH request AS (
          ${REQUESTS} WHERE id = (SELECT request_id FROM offers WHERE id = ${id}) FOR NO KEY UPDATE
        )
        SELECT request.*, to_json(offer) AS offer, (
          SELECT json_build_object('displayName', display_name, 'phone', phone) FROM users
          WHERE id = offer."offererId" AND deleted_at IS NULL
        ) AS "senderContact"
        FROM request, LATERAL (
          ${OFFERS} WHERE offers.id = ${id} AND request_id = request.id FOR NO KEY UPDATE OF offers
        ) offer`);
      if (!row) return undefined;

      const { offer, senderContact, ...request } = row;
      return { offer, request, senderContact };
    },

    async withdraw(id, answered) {
      await db.run(sql`
        UPDATE offers SET status = 'withdrawn', answered = ${answered} WHERE id = ${id}`);
    },
  };
}
