import type { Instant } from '@naranhi/domain/common/time';
import type { MembershipChange, PlusRequest } from '@naranhi/domain/membership/membership';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { newestFirst, oldestFirst, type Slice } from '../database/paging';
import { isOpenAt } from '../requests/requests.repository';

export interface PlusRequestRecord extends PlusRequest {
  userId: string;
  status: 'pending' | 'granted' | 'declined' | 'withdrawn';
}

export interface QueuedRecord extends PlusRequestRecord {
  plusUntil: Instant | null;
  joinedAt: Instant;
  openRequestCount: number;
}

export interface HistoryRecord {
  id: string;
  userId: string;
  change: MembershipChange;
  /** Who decided, if it was a staff member. */
  staffId: string | null;
  createdAt: Instant;
}

/** Whatever is written about a member is written under the lock on that user. */
export interface MembershipsRepository {
  addRequest(request: PlusRequestRecord): Promise<void>;
  findRequest(id: string): Promise<PlusRequestRecord | undefined>;
  findPendingOf(userId: string): Promise<PlusRequestRecord | undefined>;
  /** Oldest first. */
  listPending(now: Instant, slice: Slice): Promise<QueuedRecord[]>;
  /** False if the user has no pending request. */
  settlePendingOf(userId: string, status: PlusRequestRecord['status']): Promise<boolean>;

  addHistory(entry: HistoryRecord): Promise<void>;
  listHistory(userId: string, slice: Slice): Promise<HistoryRecord[]>;
  removeAllOf(userId: string): Promise<void>;

  /** Live users whose `plusUntil` has come, or is at most `horizon` and not yet marked reminded. */
  idsToTellOfEnd(now: Instant, horizon: Instant): Promise<string[]>;
  /** False if the user's present `plusUntil` was marked already. */
  markReminded(userId: string): Promise<boolean>;
}

const PLUS_REQUEST_COLUMNS = sql`
  plus_requests.id, plus_requests.user_id AS "userId", plus_requests.alias, plus_requests.months,
  plus_requests.status, plus_requests.created_at AS "createdAt"`;

const PLUS_REQUESTS = sql`SELECT ${PLUS_REQUEST_COLUMNS} FROM plus_requests`;

export function membershipsRepository(db: Connection): MembershipsRepository {
  return {
    async addRequest({ id, userId, alias, months, status, createdAt }) {
      await db.run(sql`
        INSERT INTO plus_requests (id, user_id, alias, months, status, created_at)
        VALUES (${id}, ${userId}, ${alias}, ${months}, ${status}, ${createdAt})`);
    },

    findRequest: (id) => db.first(sql`${PLUS_REQUESTS} WHERE id = ${id}`),

    findPendingOf: (userId) =>
      db.first(sql`${PLUS_REQUESTS} WHERE user_id = ${userId} AND status = 'pending'`),

    listPending: (now, slice) =>
      db.all(sql`
        SELECT ${PLUS_REQUEST_COLUMNS}, users.plus_until AS "plusUntil",
          users.created_at AS "joinedAt", (
            SELECT count(*) FROM requests WHERE owner_id = users.id AND ${isOpenAt(now)}
          ) AS "openRequestCount"
        FROM plus_requests JOIN users ON users.id = plus_requests.user_id
        WHERE plus_requests.status = 'pending' ${oldestFirst('plus_requests', slice)}`),

    async settlePendingOf(userId, status) {
      const settled = await db.run(sql`
        UPDATE plus_requests SET status = ${status}
        WHERE user_id = ${userId} AND status = 'pending'`);
      return settled > 0;
    },

    async addHistory({ id, userId, change, staffId, createdAt }) {
      await db.run(sql`
        INSERT INTO membership_history (id, user_id, change, staff_id, created_at)
        VALUES (${id}, ${userId}, ${change}, ${staffId}, ${createdAt})`);
    },

    listHistory: (userId, slice) =>
      db.all(sql`
        SELECT id, user_id AS "userId", change, staff_id AS "staffId", created_at AS "createdAt"
        FROM membership_history
        WHERE user_id = ${userId} ${newestFirst('membership_history', slice)}`),

    async removeAllOf(userId) {
      await db.run(sql`DELETE FROM plus_requests WHERE user_id = ${userId}`);
      await db.run(sql`DELETE FROM membership_history WHERE user_id = ${userId}`);
    },

    async idsToTellOfEnd(now, horizon) {
      const members = await db.all<{ id: string }>(sql`
        SELECT id FROM users WHERE deleted_at IS NULL AND (
          plus_until <= ${now}
          OR (plus_until <= ${horizon} AND plus_until IS DISTINCT FROM plus_reminded_of)
        )`);
      return members.map(({ id }) => id);
    },

    async markReminded(userId) {
      const marked = await db.run(sql`
        UPDATE users SET plus_reminded_of = plus_until
        WHERE id = ${userId} AND plus_until IS DISTINCT FROM plus_reminded_of`);
      return marked > 0;
    },
  };
}
