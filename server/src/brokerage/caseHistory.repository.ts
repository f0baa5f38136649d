import type { HistoryEntry } from '@naranhi/domain/brokerage/history';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface CaseHistoryRepository {
  add(caseId: string, entry: HistoryEntry): Promise<void>;
  /** The last added first, internal entries included. */
  listOf(caseId: string): Promise<HistoryEntry[]>;
}

export function caseHistoryRepository(db: Connection): CaseHistoryRepository {
  return {
    async add(caseId, { event, byAlias, text, isInternal, createdAt }) {
      await db.run(sql`
        INSERT INTO case_history (case_id, event, by_alias, text, is_internal, created_at)
        VALUES (${caseId}, ${event}, ${byAlias}, ${text}, ${isInternal}, ${createdAt})`);
    },

    listOf: (caseId) =>
      db.all(sql`
        SELECT event, by_alias AS "byAlias", text, is_internal AS "isInternal",
          created_at AS "createdAt"
        FROM case_history WHERE case_id = ${caseId} ORDER BY id DESC`),
  };
}
