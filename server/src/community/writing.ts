import type { Instant } from '@naranhi/domain/common/time';
import sql, { raw, type Sql } from 'sql-template-tag';

export interface Hiding {
  hiddenAt: Instant | null;
  hiddenReason: string | null;
}

/** What posts and comments have in common. */
export interface WritingRecord extends Hiding {
  id: string;
  authorId: string;
  body: string;
  isEdited: boolean;
  createdAt: Instant;
}

/** A post or a comment as one viewer finds it. */
export interface SeenWriting extends WritingRecord {
  nickname: string | null;
  isBlocked: boolean;
}

export const NOT_HIDDEN: Hiding = { hiddenAt: null, hiddenReason: null };

type WritingTable = 'posts' | 'comments';

function isBlockedBy(viewerId: string, table: Sql): Sql {
  return sql`${table}.author_id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId})`;
}

export function writingColumns(tableName: WritingTable, viewerId: string): Sql {
  const table = raw(tableName);
  return sql`
    id, author_id AS "authorId", body, is_edited AS "isEdited", hidden_at AS "hiddenAt",
    hidden_reason AS "hiddenReason", created_at AS "createdAt",
    (SELECT nickname FROM users WHERE users.id = ${table}.author_id),
    ${isBlockedBy(viewerId, table)} AS "isBlocked"`;
}

/** Lists leave out other people's hidden writing, and the authors whom the viewer has blocked. */
export function isListedFor(tableName: WritingTable, viewerId: string): Sql {
  const table = raw(tableName);
  return sql`
    (${table}.hidden_at IS NULL OR ${table}.author_id = ${viewerId})
    AND NOT ${isBlockedBy(viewerId, table)}`;
}
