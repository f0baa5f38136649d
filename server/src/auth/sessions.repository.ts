import type { Instant } from '@naranhi/domain/common/time';
import sql from 'sql-template-tag';

import { type User, USER_COLUMNS } from '../accounts/users.repository';
import { inBatches } from '../database/batching';
import type { Connection } from '../database/connection';
import { anyId } from '../database/filters';

export interface Session {
  id: string;
  /** Null until sign-up, when `provenContact` holds the number or address instead. */
  userId: string | null;
  provenContact: string | null;
  /** Of the newest refresh token that has been used. */
  generation: number;
  expiresAt: Instant;
}

export interface SessionsRepository {
  add(session: Session): Promise<void>;
  findWithUser(id: string): Promise<{ session: Session; user: User | undefined } | undefined>;
  /** False if a later generation has been used already. */
  advance(id: string, generation: number): Promise<boolean>;
  attachUser(id: string, userId: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeAllOf(userId: string): Promise<void>;
  removeExpired(now: Instant): Promise<void>;
}

type SessionRow = Omit<Session, 'id'> & User & { sessionId: string };

export function sessionsRepository(db: Connection): SessionsRepository {
  // Every call reads its session afresh, so calls that arrive together share one statement.
  const findAmongOthers = inBatches((ids: string[]) =>
    db.all<SessionRow>(sql`
      SELECT sessions.id AS "sessionId", user_id AS "userId", proven_contact AS "provenContact",
        generation, expires_at AS "expiresAt", ${USER_COLUMNS}
      FROM sessions LEFT JOIN users ON users.id = sessions.user_id
      WHERE sessions.id = ${anyId(ids)}`),
  );

  return {
    async add({ id, userId, provenContact, generation, expiresAt }) {
      await db.run(sql`
        INSERT INTO sessions (id, user_id, proven_contact, generation, expires_at)
        VALUES (${id}, ${userId}, ${provenContact}, ${generation}, ${expiresAt})`);
    },

    async findWithUser(id) {
      const row = (await findAmongOthers(id)).find(({ sessionId }) => sessionId === id);
      if (!row) return undefined;

      const { sessionId, userId, provenContact, generation, expiresAt, ...user } = row;
      const session = { id, userId, provenContact, generation, expiresAt };
      return { session, user: userId ? user : undefined };
    },

    async advance(id, generation) {
      const changed = await db.run(sql`
        UPDATE sessions SET generation = ${generation}
        WHERE id = ${id} AND generation <= ${generation}`);
      return changed > 0;
    },

    async attachUser(id, userId) {
      await db.run(sql`
        UPDATE sessions SET user_id = ${userId}, proven_contact = NULL WHERE id = ${id}`);
    },

    async remove(id) {
      await db.run(sql`DELETE FROM sessions WHERE id = ${id}`);
    },

    async removeAllOf(userId) {
      await db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
    },

    async removeExpired(now) {
      await db.run(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
    },
  };
}
