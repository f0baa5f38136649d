import type { Instant } from '@naranhi/domain/common/time';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface AttemptRecord {
  userId: string;
  route: string;
  key: string;
  bodyHash: string;
  createdId: string;
  createdAt: Instant;
}

export interface AttemptsRepository {
  /** Gives the first attempt with this key, which may be this one. Waits for one under way. */
  claim(attempt: AttemptRecord): Promise<Pick<AttemptRecord, 'bodyHash' | 'createdId'>>;
  removeBefore(moment: Instant): Promise<void>;
}

export function attemptsRepository(db: Connection): AttemptsRepository {
  return {
    claim: ({ userId, route, key, bodyHash, createdId, createdAt }) =>
      db.one(sql`
        INSERT INTO attempts (user_id, route, key, body_hash, created_id, created_at)
        VALUES (${userId}, ${route}, ${key}, ${bodyHash}, ${createdId}, ${createdAt})
        ON CONFLICT (user_id, route, key) DO UPDATE SET key = excluded.key
        RETURNING body_hash AS "bodyHash", created_id AS "createdId"`),

    async removeBefore(moment) {
      await db.run(sql`DELETE FROM attempts WHERE created_at < ${moment}`);
    },
  };
}
