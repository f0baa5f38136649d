import type { Application, Verification } from '@naranhi/domain/verification/verification';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { oldestFirst, type Slice } from '../database/paging';

export interface VerificationRecord extends Verification {
  userId: string;
  uploadId: string;
}

export type QueuedVerification = VerificationRecord & Pick<Application, 'applicant'>;

/** An account has at most one. It is changed only under the lock of its user. */
export interface VerificationsRepository {
  add(verification: VerificationRecord): Promise<void>;
  find(id: string): Promise<VerificationRecord | undefined>;
  findOf(userId: string): Promise<VerificationRecord | undefined>;
  /** Oldest first. */
  listPending(slice: Slice): Promise<QueuedVerification[]>;
  saveDecision(verification: VerificationRecord): Promise<void>;
  remove(id: string): Promise<void>;
}

const COLUMNS = sql`
  verifications.id, user_id AS "userId", upload_id AS "uploadId", business_name AS "businessName",
  registration_number AS "registrationNumber", status, reason,
  verifications.created_at AS "createdAt", decided_at AS "decidedAt"`;

export function verificationsRepository(db: Connection): VerificationsRepository {
  return {
    async add({ id, userId, uploadId, businessName, registrationNumber, status, createdAt }) {
      await db.run(sql`
        INSERT INTO verifications (id, user_id, upload_id, business_name, registration_number,
          status, created_at)
        VALUES (${id}, ${userId}, ${uploadId}, ${businessName}, ${registrationNumber}, ${status},
          ${createdAt})`);
    },

    find: (id) => db.first(sql`SELECT ${COLUMNS} FROM verifications WHERE id = ${id}`),

    findOf: (userId) =>
      db.first(sql`SELECT ${COLUMNS} FROM verifications WHERE user_id = ${userId}`),

    listPending: (slice) =>
      db.all(sql`
        SELECT ${COLUMNS}, json_build_object(
          'role', role, 'providerCategory', provider_category, 'displayName', display_name
        ) AS applicant
        FROM verifications JOIN users ON users.id = user_id
        WHERE status = 'pending' ${oldestFirst('verifications', slice)}`),

    async saveDecision({ id, status, reason, decidedAt }) {
      await db.run(sql`
        UPDATE verifications SET status = ${status}, reason = ${reason}, decided_at = ${decidedAt}
        WHERE id = ${id}`);
    },

    async remove(id) {
      await db.run(sql`DELETE FROM verifications WHERE id = ${id}`);
    },
  };
}
