import type { CaseMessage } from '@naranhi/domain/brokerage/thread';
import type { Side } from '@naranhi/domain/deals/deal';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { newestFirst, type Slice } from '../database/paging';

interface ThreadKey {
  caseId: string;
  side: Side;
}

export interface CaseMessagesRepository {
  add(thread: ThreadKey, message: CaseMessage): Promise<void>;
  find(id: string): Promise<CaseMessage | undefined>;
  listIn(thread: ThreadKey, slice: Slice): Promise<CaseMessage[]>;
  removeAllIn(thread: ThreadKey): Promise<void>;
}

const MESSAGES = sql`
  SELECT id, staff_alias AS "staffAlias", body, created_at AS "createdAt" FROM case_messages`;

export function caseMessagesRepository(db: Connection): CaseMessagesRepository {
  return {
    async add({ caseId, side }, { id, staffAlias, body, createdAt }) {
      await db.run(sql`
        INSERT INTO case_messages (id, case_id, side, staff_alias, body, created_at)
        VALUES (${id}, ${caseId}, ${side}, ${staffAlias}, ${body}, ${createdAt})`);
    },

    find: (id) => db.first(sql`${MESSAGES} WHERE id = ${id}`),

    listIn: ({ caseId, side }, slice) =>
      db.all(sql`
        ${MESSAGES} WHERE case_id = ${caseId} AND side = ${side}
        ${newestFirst('case_messages', slice)}`),

    async removeAllIn({ caseId, side }) {
      await db.run(sql`DELETE FROM case_messages WHERE case_id = ${caseId} AND side = ${side}`);
    },
  };
}
