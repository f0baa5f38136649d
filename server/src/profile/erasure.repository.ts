import type { Instant } from '@naranhi/domain/common/time';
import sql from 'sql-template-tag';

import type { User } from '../accounts/users.repository';
import type { Connection } from '../database/connection';

/** What deleting an account does to the shared tables. The user must be locked. */
export interface ErasureRepository {
  /** Those with offers stay, because the senders' lists show them. */
  removeUnansweredRequests(ownerId: string): Promise<void>;
  /**
   * Leaves the user's row with no personal details. Removes their notifications, their attempts,
   * and any unfinished sign-up with their number or address.
   */
  eraseUser(user: User, now: Instant): Promise<void>;
  /** Blanks the contacts and removes the chat of each deal whose two parties are both deleted. */
  eraseAbandonedDeals(partyId: string): Promise<void>;
}

const NO_CONTACT = { displayName: '', phone: '' };

export function erasureRepository(db: Connection): ErasureRepository {
  return {
    async removeUnansweredRequests(ownerId) {
      await db.run(sql`
        DELETE FROM requests WHERE owner_id = ${ownerId}
          AND NOT EXISTS (SELECT FROM offers WHERE request_id = requests.id)`);
    },

    async eraseUser({ id, phone, email }, now) {
      await db.run(sql`DELETE FROM notifications WHERE user_id = ${id}`);
      await db.run(sql`DELETE FROM attempts WHERE user_id = ${id}`);
      await db.run(sql`
        DELETE FROM sessions WHERE user_id IS NULL AND proven_contact IN (${phone}, ${email})`);
      await db.run(sql`
        UPDATE users SET display_name = NULL, nickname = NULL, phone = NULL, email = NULL,
          verification = 'none', plus_until = NULL, deleted_at = ${now}
        WHERE id = ${id}`);
    },

    async eraseAbandonedDeals(partyId) {
      const isTheirs = sql`(owner_id = ${partyId} OR offerer_id = ${partyId})`;
      // If both parties leave at once, the lock makes the second wait and see that the first has.
      await db.run(sql`SELECT FROM deals WHERE ${isTheirs} ORDER BY id FOR NO KEY UPDATE`);
      await db.run(sql`
        WITH abandoned AS (
          UPDATE deals SET owner = owner || ${NO_CONTACT}, offerer = offerer || ${NO_CONTACT}
          WHERE ${isTheirs} AND NOT EXISTS (
            SELECT FROM users WHERE users.id IN (owner_id, offerer_id) AND deleted_at IS NULL
          )
          RETURNING chat_id
        )
        DELETE FROM messages WHERE chat_id IN (SELECT chat_id FROM abandoned)`);
    },
  };
}
