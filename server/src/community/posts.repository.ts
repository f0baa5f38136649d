import type { PostKind, Topic } from '@naranhi/domain/community/post';
import { mayBeSplit, searchTextOf } from '@naranhi/domain/community/search';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { andIf } from '../database/filters';
import { newestFirst, type Slice } from '../database/paging';
import { isListedFor, type SeenWriting, writingColumns, type WritingRecord } from './writing';

export interface PostRecord extends WritingRecord {
  topic: Topic;
  kind: PostKind;
  title: string;
  photoUrls: string[];
  dealId: string | null;
}

export interface SeenPost extends PostRecord, SeenWriting {
  likeCount: number;
  isLiked: boolean;
  /** Of the comments that are listed for this viewer. */
  commentCount: number;
}

export interface PostFilter {
  viewerId: string;
  authorId?: string;
  topic?: Topic;
  kind?: PostKind;
}

export interface PostsRepository {
  add(post: PostRecord): Promise<void>;
  find(id: string, viewerId: string): Promise<SeenPost | undefined>;
  hasReview(authorId: string, dealId: string): Promise<boolean>;
  list(filter: PostFilter, slice: Slice): Promise<SeenPost[]>;
  /** Those of the list whose search text holds every word. */
  search(words: string[], filter: PostFilter, slice: Slice): Promise<SeenPost[]>;
  lock(id: string, viewerId: string): Promise<SeenPost | undefined>;
  /** Writes back a post that this transaction has locked. */
  save(post: PostRecord): Promise<void>;
  /** Its likes and comments go with it, and so do the reports on it and on them. */
  remove(id: string): Promise<void>;
}

const RECENT_POSTS_SCANNED = 2000;

function postsSeenBy(viewerId: string): Sql {
  return sql`
    SELECT ${writingColumns('posts', viewerId)},
      topic, kind, title, photo_urls AS "photoUrls", deal_id AS "dealId",
      (SELECT count(*) FROM likes WHERE post_id = posts.id) AS "likeCount",
      EXISTS (SELECT FROM likes WHERE post_id = posts.id AND user_id = ${viewerId}) AS "isLiked",
      (
        SELECT count(*) FROM comments
        WHERE post_id = posts.id AND ${isListedFor('comments', viewerId)}
      ) AS "commentCount"
    FROM posts`;
}

function fits({ viewerId, authorId, topic, kind }: PostFilter): Sql {
  return sql`
    ${isListedFor('posts', viewerId)}
    ${andIf(authorId, sql`author_id = ${authorId}`)}
    ${andIf(topic, sql`topic = ${topic}`)}
    ${andIf(kind, sql`kind = ${kind}`)}`;
}

const UNSPACED = sql`replace(search_text, ' ', '')`;

function holdsAll(words: string[]): Sql {
  const patternOf = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  const short = words.filter((word) => !mayBeSplit(word)).map(patternOf);
  const long = words.filter(mayBeSplit).map(patternOf);
  return sql`
    search_text LIKE ALL (${short}) ${andIf(long.length > 0, sql`${UNSPACED} LIKE ALL (${long})`)}`;
}

export function postsRepository(db: Connection): PostsRepository {
  return {
    async add(post) {
      await db.run(sql`
        INSERT INTO posts (id, author_id, topic, kind, title, body, search_text, photo_urls,
          deal_id, is_edited, created_at)
        VALUES (${post.id}, ${post.authorId}, ${post.topic}, ${post.kind}, ${post.title},
          ${post.body}, ${searchTextOf(post)}, ${post.photoUrls}, ${post.dealId}, ${post.isEdited},
          ${post.createdAt})`);
    },

    find: (id, viewerId) => db.first(sql`${postsSeenBy(viewerId)} WHERE id = ${id}`),

    async hasReview(authorId, dealId) {
      const reviews = await db.all(sql`
        SELECT id FROM posts WHERE deal_id = ${dealId} AND author_id = ${authorId}`);
      return reviews.length > 0;
    },

    list: (filter, slice) =>
      db.all(sql`
        ${postsSeenBy(filter.viewerId)} WHERE ${fits(filter)} ${newestFirst('posts', slice)}`),

    // The index gives every match, in no order, so it is fast only for rare words. A common word
    // fills its page from the latest posts. PostgreSQL cannot tell beforehand which a word is.
    search: (words, filter, slice) =>
      db.all(sql`
        WITH recent AS (
          SELECT id FROM (
            SELECT * FROM posts WHERE ${fits(filter)}
            ${newestFirst('posts', { ...slice, limit: RECENT_POSTS_SCANNED })}
          ) posts
          WHERE ${holdsAll(words)} ${newestFirst('posts', slice)}
        ), indexed AS MATERIALIZED (
          SELECT id, created_at FROM posts
          WHERE (SELECT count(*) FROM recent) < ${slice.limit}
            AND search_keys(${UNSPACED}) @> search_keys(${words.join(' ')})
            AND ${fits(filter)} AND ${holdsAll(words)}
        )
        ${postsSeenBy(filter.viewerId)}
        WHERE id = ANY(ARRAY(
          TABLE recent UNION ALL (SELECT id FROM indexed WHERE true ${newestFirst('indexed', slice)})
        ))
        ORDER BY created_at DESC, id DESC`),

    lock: (id, viewerId) =>
      db.first(sql`${postsSeenBy(viewerId)} WHERE id = ${id} FOR NO KEY UPDATE`),

    async save(post) {
      await db.run(sql`
        UPDATE posts SET topic = ${post.topic}, kind = ${post.kind}, title = ${post.title},
          body = ${post.body}, search_text = ${searchTextOf(post)}, photo_urls = ${post.photoUrls},
          deal_id = ${post.dealId}, is_edited = ${post.isEdited}, hidden_at = ${post.hiddenAt},
          hidden_reason = ${post.hiddenReason}
        WHERE id = ${post.id}`);
    },

    async remove(id) {
      await db.run(sql`DELETE FROM posts WHERE id = ${id}`);
    },
  };
}
