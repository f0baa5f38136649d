import type { Instant } from '@naranhi/domain/common/time';
import type { RequestStatus, RequestTerms } from '@naranhi/domain/requests/request';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf, anyId } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';

export interface RequestRecord {
  id: string;
  ownerId: string;
  ownerAlias: string;
  /** Still `open` after `expiresAt` until the expiry job runs. Read it through `statusAt`. */
  status: RequestStatus;
  version: number;
  terms: RequestTerms;
  autoRepost: boolean;
  repostOf: string | null;
  /** Withdrawn offers do not count. */
  offerCount: number;
  offersSeenAt: Instant | null;
  createdAt: Instant;
  expiresAt: Instant;
}

export interface OwnRequestRecord extends RequestRecord {
  newOfferCount: number;
  lowestOfferKrw: number | null;
  dealId: string | null;
}

export type Ending = { status: 'closed' | 'expired' } | { status: 'selected'; offerId: string };

export interface RequestsRepository {
  add(request: RequestRecord): Promise<void>;
  find(id: string): Promise<RequestRecord | undefined>;
  findAll(ids: string[]): Promise<RequestRecord[]>;
  findOwn(id: string): Promise<OwnRequestRecord | undefined>;
  listOwn(
    filter: { ownerId: string; state?: 'open' | 'past'; now: Instant },
    slice: Slice,
  ): Promise<OwnRequestRecord[]>;
  countOpen(ownerId: string, now: Instant): Promise<number>;
  /** When each of the owner's open requests expires, soonest first. */
  listOpenExpiries(ownerId: string, now: Instant): Promise<Instant[]>;
  /** Expired requests that still have `autoRepost` set. */
  listAwaitingRepost(): Promise<Pick<RequestRecord, 'id' | 'ownerId'>[]>;
  isReposted(requestId: string): Promise<boolean>;
  lock(id: string): Promise<RequestRecord | undefined>;
  /** Includes those that are past their time and await the expiry job. */
  lockOpenOf(ownerId: string): Promise<RequestRecord[]>;
  /** Passes over requests that another transaction holds. */
  lockOverdue(now: Instant, limit: number): Promise<RequestRecord[]>;
  /** Writes back a request that this transaction has locked. */
  save(request: RequestRecord): Promise<void>;
  /** Ends a locked request and settles its live offers. Gives those that it declined. */
  end(id: string, ending: Ending): Promise<{ id: string; offererId: string }[]>;
}

export const REQUEST_COLUMNS = sql`
  requests.id, requests.owner_id AS "ownerId", requests.owner_alias AS "ownerAlias",
  requests.status, requests.version, requests.terms, requests.auto_repost AS "autoRepost",
  requests.repost_of AS "repostOf", requests.offer_count AS "offerCount",
  requests.offers_seen_at AS "offersSeenAt", requests.created_at AS "createdAt",
  requests.expires_at AS "expiresAt"`;

export const REQUESTS = sql`SELECT ${REQUEST_COLUMNS} FROM requests`;

const OWN_REQUESTS = sql`
  SELECT ${REQUEST_COLUMNS}, live.*,
    (SELECT id FROM deals WHERE request_id = requests.id) AS "dealId"
  FROM requests, LATERAL (
    SELECT min(amount_krw) AS "lowestOfferKrw",
      count(*) FILTER (WHERE created_at > coalesce(offers_seen_at, '-infinity')) AS "newOfferCount"
    FROM offers WHERE request_id = requests.id AND status = 'sent'
  ) live`;

export function isOpenAt(now: Instant): Sql {
  return sql`(requests.status = 'open' AND requests.expires_at > ${now})`;
}

export function requestsRepository(db: Connection): RequestsRepository {
  return {
    async add(request) {
      await db.run(sql`
        INSERT INTO requests (id, owner_id, owner_alias, status, version, terms, auto_repost,
          repost_of, offer_count, created_at, expires_at)
        VALUES (${request.id}, ${request.ownerId}, ${request.ownerAlias}, ${request.status},
          ${request.version}, ${request.terms}, ${request.autoRepost}, ${request.repostOf},
          ${request.offerCount}, ${request.createdAt}, ${request.expiresAt})`);
    },

    find: (id) => db.first(sql`${REQUESTS} WHERE id = ${id}`),

    findAll: (ids) => db.all(sql`${REQUESTS} WHERE id = ${anyId(ids)}`),

    findOwn: (id) => db.first(sql`${OWN_REQUESTS} WHERE requests.id = ${id}`),

    listOwn: ({ ownerId, state, now }, slice) =>
      db.all(sql`
        ${OWN_REQUESTS} WHERE owner_id = ${ownerId}
        ${andIf(state === 'open', isOpenAt(now))}
        ${andIf(state === 'past', sql`NOT ${isOpenAt(now)}`)}
        ${newestFirst('requests', slice)}`),

    async countOpen(ownerId, now) {
      const { count } = await db.one<{ count: number }>(sql`
        SELECT count(*) FROM requests WHERE owner_id = ${ownerId} AND ${isOpenAt(now)}`);
      return count;
    },

    async listOpenExpiries(ownerId, now) {
      const open = await db.all<{ expiresAt: Instant }>(sql`
        SELECT expires_at AS "expiresAt" FROM requests
        WHERE owner_id = ${ownerId} AND ${isOpenAt(now)} ORDER BY expires_at`);
      return open.map(({ expiresAt }) => expiresAt);
    },

    listAwaitingRepost: () =>
      db.all(sql`
        SELECT id, owner_id AS "ownerId" FROM requests
        WHERE status = 'expired' AND auto_repost ORDER BY expires_at`),

    async isReposted(requestId) {
      const copy = await db.first(sql`SELECT id FROM requests WHERE repost_of = ${requestId}`);
      return copy !== undefined;
    },

    lock: (id) => db.first(sql`${REQUESTS} WHERE id = ${id} FOR NO KEY UPDATE`),

    lockOpenOf: (ownerId) =>
      db.all(sql`
        ${REQUESTS} WHERE owner_id = ${ownerId} AND status = 'open' ORDER BY id FOR NO KEY UPDATE`),

    lockOverdue: (now, limit) =>
      db.all(sql`
        ${REQUESTS} WHERE status = 'open' AND expires_at <= ${now}
        ORDER BY expires_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`),

    async save(request) {
      await db.run(sql`
        UPDATE requests SET status = ${request.status}, version = ${request.version},
          terms = ${request.terms}, owner_alias = ${request.ownerAlias},
          auto_repost = ${request.autoRepost}, offer_count = ${request.offerCount},
          offers_seen_at = ${request.offersSeenAt}
        WHERE id = ${request.id}`);
    },

    end(id, ending) {
      const selectedId = ending.status === 'selected' ? ending.offerId : null;
      return db.all(sql`
        WITH ended AS (
          UPDATE requests SET status = ${ending.status} WHERE id = ${id}
        ), settled AS (
          UPDATE offers SET status = CASE WHEN id = ${selectedId} THEN 'selected' ELSE 'declined' END
          WHERE request_id = ${id} AND status = 'sent' RETURNING id, offerer_id, status
        )
        SELECT id, offerer_id AS "offererId" FROM settled WHERE status = 'declined'`);
    },
  };
}
