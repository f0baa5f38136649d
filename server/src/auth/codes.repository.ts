import type { Instant } from '@naranhi/domain/common/time';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface CodeRecord {
  /** A keyed hash of the phone number or e-mail address. */
  contactHash: string;
  codeHash: string;
  triesLeft: number;
  sentAt: Instant;
}

export interface CodesRepository {
  lock(contactHash: string): Promise<CodeRecord | undefined>;
  /** Stores the code, unless the contact's last one was sent after `unlessSentAfter`. */
  replace(code: CodeRecord, unlessSentAfter: Instant): Promise<boolean>;
  spendTry(contactHash: string): Promise<void>;
  remove(contactHash: string): Promise<void>;
  removeSentBefore(moment: Instant): Promise<void>;
}

export function codesRepository(db: Connection): CodesRepository {
  return {
    lock: (contactHash) =>
      db.first(sql`
        SELECT contact_hash AS "contactHash", code_hash AS "codeHash", tries_left AS "triesLeft",
          sent_at AS "sentAt"
        FROM one_time_codes WHERE contact_hash = ${contactHash} FOR UPDATE`),

    async replace({ contactHash, codeHash, triesLeft, sentAt }, unlessSentAfter) {
      const stored = await db.run(sql`
        INSERT INTO one_time_codes (contact_hash, code_hash, tries_left, sent_at)
        VALUES (${contactHash}, ${codeHash}, ${triesLeft}, ${sentAt})
        ON CONFLICT (contact_hash) DO UPDATE
        SET code_hash = ${codeHash}, tries_left = ${triesLeft}, sent_at = ${sentAt}
        WHERE one_time_codes.sent_at <= ${unlessSentAfter}`);
      return stored > 0;
    },

    async spendTry(contactHash) {
      await db.run(sql`
        UPDATE one_time_codes SET tries_left = tries_left - 1 WHERE contact_hash = ${contactHash}`);
    },

    async remove(contactHash) {
      await db.run(sql`DELETE FROM one_time_codes WHERE contact_hash = ${contactHash}`);
    },

    async removeSentBefore(moment) {
      await db.run(sql`DELETE FROM one_time_codes WHERE sent_at < ${moment}`);
    },
  };
}
