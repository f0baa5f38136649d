import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { newestFirst, type Slice } from '../database/paging';
import { isListedFor, type SeenWriting, writingColumns, type WritingRecord } from './writing';

export interface CommentRecord extends WritingRecord {
  postId: string;
}

export interface SeenComment extends CommentRecord, SeenWriting {}

export interface CommentsRepository {
  add(comment: CommentRecord): Promise<void>;
  find(id: string, viewerId: string): Promise<SeenComment | undefined>;
  listOn(postId: string, viewerId: string, slice: Slice): Promise<SeenComment[]>;
  lock(id: string, viewerId: string): Promise<SeenComment | undefined>;
  /** Writes back a comment that this transaction has locked. */
  save(comment: CommentRecord): Promise<void>;
  /** The reports on it go with it. */
  remove(id: string): Promise<void>;
}

function commentsSeenBy(viewerId: string): Sql {
  return sql`SELECT ${writingColumns('comments', viewerId)}, post_id AS "postId" FROM comments`;
}

export function commentsRepository(db: Connection): CommentsRepository {
  return {
    async add({ id, postId, authorId, body, isEdited, createdAt }) {
      await db.run(sql`
        INSERT INTO comments (id, post_id, author_id, body, is_edited, created_at)
        VALUES (${id}, ${postId}, ${authorId}, ${body}, ${isEdited}, ${createdAt})`);
    },

    find: (id, viewerId) => db.first(sql`${commentsSeenBy(viewerId)} WHERE id = ${id}`),

    listOn: (postId, viewerId, slice) =>
      db.all(sql`
        ${commentsSeenBy(viewerId)}
        WHERE post_id = ${postId} AND ${isListedFor('comments', viewerId)}
        ${newestFirst('comments', slice)}`),

    lock: (id, viewerId) =>
      db.first(sql`${commentsSeenBy(viewerId)} WHERE id = ${id} FOR NO KEY UPDATE`),

    async save({ id, body, isEdited, hiddenAt, hiddenReason }) {
      await db.run(sql`
        UPDATE comments SET body = ${body}, is_edited = ${isEdited}, hidden_at = ${hiddenAt},
          hidden_reason = ${hiddenReason}
        WHERE id = ${id}`);
    },

    async remove(id) {
      await db.run(sql`DELETE FROM comments WHERE id = ${id}`);
    },
  };
}
