import type { Instant } from '@naranhi/domain/common/time';
import type { Block } from '@naranhi/domain/community/api';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { newestFirst, type Slice } from '../database/paging';

export interface BlockRecord {
  id: string;
  blockerId: string;
  blockedId: string;
  createdAt: Instant;
}

export interface BlocksRepository {
  /** Changes nothing if the one has blocked the other already. */
  add(block: BlockRecord): Promise<void>;
  listBy(blockerId: string, slice: Slice): Promise<Block[]>;
  remove(id: string, blockerId: string): Promise<void>;
  /** On whichever side the user is. */
  removeAllOf(userId: string): Promise<void>;
}

export function blocksRepository(db: Connection): BlocksRepository {
  return {
    async add({ id, blockerId, blockedId, createdAt }) {
      await db.run(sql`
        INSERT INTO blocks (id, blocker_id, blocked_id, created_at)
        VALUES (${id}, ${blockerId}, ${blockedId}, ${createdAt}) ON CONFLICT DO NOTHING`);
    },

    listBy: (blockerId, slice) =>
      db.all(sql`
        SELECT blocks.id, nickname, blocks.created_at AS "createdAt"
        FROM blocks JOIN users ON users.id = blocked_id
        WHERE blocker_id = ${blockerId} AND deleted_at IS NULL ${newestFirst('blocks', slice)}`),

    async remove(id, blockerId) {
      await db.run(sql`DELETE FROM blocks WHERE id = ${id} AND blocker_id = ${blockerId}`);
    },

    async removeAllOf(userId) {
      await db.run(sql`DELETE FROM blocks WHERE blocker_id = ${userId} OR blocked_id = ${userId}`);
    },
  };
}
