import type { Instant } from '@naranhi/domain/common/time';
import type { QueueCounts } from '@naranhi/domain/moderation/api';
import type { QueueItem, Target } from '@naranhi/domain/moderation/report';
import sql, { type Sql } from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { countOf } from '../database/counting';
import { newestFirst, oldestFirst, type Slice } from '../database/paging';
import { isOpenAt } from '../requests/requests.repository';

export interface QueueRecord extends Omit<QueueItem, 'reportCount' | 'reasons'> {
  /** One for each open report, oldest first. */
  reasons: string[];
}

/** What moderators read. It stores nothing of its own. */
export interface ModerationQueueRepository {
  /** Each target once, dated by its oldest open report. Oldest first. */
  listReported(now: Instant, slice: Slice): Promise<QueueRecord[]>;
  /** Posts and comments, dated by their hiding. Newest first. */
  listHidden(now: Instant, slice: Slice): Promise<QueueRecord[]>;
  count(): Promise<QueueCounts>;
}

const REPORTED = sql`(
  SELECT target_id AS id, target_type, created_at FROM reports
  WHERE status = 'open' AND NOT EXISTS (
    SELECT FROM reports earlier
    WHERE earlier.target_id = reports.target_id AND earlier.status = 'open'
      AND (earlier.created_at, earlier.id) < (reports.created_at, reports.id)
  )
)`;

const HIDDEN = sql`(
  SELECT * FROM (
    SELECT id, 'post' AS target_type, hidden_at AS created_at FROM posts
    UNION ALL SELECT id, 'comment', hidden_at FROM comments
  ) writings WHERE created_at IS NOT NULL
)`;

/** Null for a target of another type, which spares a look in this type's table. */
function idIfA(type: Target['targetType']): Sql {
  return sql`CASE target_type WHEN ${type} THEN targets.id END`;
}

function itemsOf(targets: Sql, now: Instant): Sql {
  return sql`
    SELECT targets.id, targets.created_at AS "createdAt",
      ARRAY(
        SELECT reason FROM reports WHERE target_id = targets.id AND status = 'open'
        ORDER BY reports.created_at, reports.id
      ) AS reasons,
      CASE target_type
        WHEN 'post' THEN json_build_object(
          'targetType', target_type, 'postId', posts.id, 'title', posts.title, 'body', posts.body,
          'photoUrls', posts.photo_urls, 'hiddenReason', posts.hidden_reason)
        WHEN 'comment' THEN json_build_object(
          'targetType', target_type, 'postId', posts.id, 'title', posts.title, 'body', comments.body,
          'photoUrls', json_build_array(), 'hiddenReason', comments.hidden_reason)
        ELSE json_build_object(
          'targetType', target_type, 'request', requests.terms, 'offer', offers.terms,
          'isLive', ${isOpenAt(now)} AND (offers.id IS NULL OR offers.status = 'sent'))
      END AS content,
      (
        SELECT json_build_object('nickname', nickname, 'role', role,
          'isVerified', verification = 'approved', 'isSuspended', suspended_at IS NOT NULL)
        FROM users WHERE deleted_at IS NULL AND users.id = coalesce(
          comments.author_id, posts.author_id, offers.offerer_id, requests.owner_id)
      ) AS author
    FROM ${targets} targets
      LEFT JOIN comments ON comments.id = ${idIfA('comment')}
      LEFT JOIN posts ON posts.id = coalesce(comments.post_id, ${idIfA('post')})
      LEFT JOIN offers ON offers.id = ${idIfA('offer')}
      LEFT JOIN requests ON requests.id = coalesce(offers.request_id, ${idIfA('request')})
    WHERE true`;
}

export function moderationQueueRepository(db: Connection): ModerationQueueRepository {
  return {
    listReported: (now, slice) =>
      db.all(sql`${itemsOf(REPORTED, now)} ${oldestFirst('targets', slice)}`),

    listHidden: (now, slice) =>
      db.all(sql`${itemsOf(HIDDEN, now)} ${newestFirst('targets', slice)}`),

    count: () =>
      db.one(sql`
        SELECT
          ${countOf(sql`SELECT DISTINCT target_id FROM reports WHERE status = 'open'`)} AS reported,
          ${countOf(sql`SELECT FROM ${HIDDEN} targets`)} AS hidden,
          ${countOf(sql`SELECT FROM suspensions WHERE lifted_at IS NULL`)} AS suspended`),
  };
}
