import type { Instant } from '@naranhi/domain/common/time';
import type { Suspension } from '@naranhi/domain/moderation/report';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { newestFirst, type Slice } from '../database/paging';

export interface SuspensionRecord {
  id: string;
  userId: string;
  moderatorId: string;
  reason: string;
  createdAt: Instant;
}

export interface SuspensionsRepository {
  add(suspension: SuspensionRecord): Promise<void>;
  listInForce(slice: Slice): Promise<Suspension[]>;
  /** Gives nothing unless the suspension was in force. */
  lift(id: string, liftedAt: Instant): Promise<{ userId: string } | undefined>;
  removeAllOf(userId: string): Promise<void>;
}

export function suspensionsRepository(db: Connection): SuspensionsRepository {
  return {
    async add({ id, userId, moderatorId, reason, createdAt }) {
      await db.run(sql`
        INSERT INTO suspensions (id, user_id, moderator_id, reason, created_at)
        VALUES (${id}, ${userId}, ${moderatorId}, ${reason}, ${createdAt})`);
    },

    listInForce: (slice) =>
      db.all(sql`
        SELECT suspensions.id, nickname, role, reason, suspensions.created_at AS "createdAt"
        FROM suspensions JOIN users ON users.id = user_id
        WHERE lifted_at IS NULL ${newestFirst('suspensions', slice)}`),

    lift: (id, liftedAt) =>
      db.first(sql`
        UPDATE suspensions SET lifted_at = ${liftedAt} WHERE id = ${id} AND lifted_at IS NULL
        RETURNING user_id AS "userId"`),

    async removeAllOf(userId) {
      await db.run(sql`DELETE FROM suspensions WHERE user_id = ${userId}`);
    },
  };
}
