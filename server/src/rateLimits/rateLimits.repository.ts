import type { Instant } from '@naranhi/domain/common/time';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface Tally {
  calls: number;
  resetsAt: Instant;
}

export interface RateLimitsRepository {
  /** Counts one more call, starting a new tally if the last one has run out. */
  count(key: string, now: Instant, resetsAtIfNew: Instant): Promise<Tally>;
  removeEnded(now: Instant): Promise<void>;
}

export function rateLimitsRepository(db: Connection): RateLimitsRepository {
  return {
    count: (key, now, resetsAtIfNew) =>
      db.one(sql`
        INSERT INTO rate_limits AS tally (key, calls, resets_at) VALUES (${key}, 1, ${resetsAtIfNew})
        ON CONFLICT (key) DO UPDATE SET
          calls = CASE WHEN tally.resets_at > ${now} THEN tally.calls + 1 ELSE 1 END,
          resets_at = CASE WHEN tally.resets_at > ${now} THEN tally.resets_at ELSE excluded.resets_at END
        RETURNING calls, resets_at AS "resetsAt"`),

    async removeEnded(now) {
      await db.run(sql`DELETE FROM rate_limits WHERE resets_at <= ${now}`);
    },
  };
}
