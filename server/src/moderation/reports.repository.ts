import type { Instant } from '@naranhi/domain/common/time';
import type { Report } from '@naranhi/domain/moderation/report';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface Resolution {
  outcome: 'upheld' | 'dismissed';
  moderatorId: string;
  resolvedAt: Instant;
}

/** Reports change only while their target is locked, and go when it is removed. */
export interface ReportsRepository {
  /** False if this reporter has reported the target before. */
  add(report: Report): Promise<boolean>;
  find(id: string): Promise<Report | undefined>;
  /** One for each open report whose reporter still has an account, oldest first. */
  reasonsThatCount(targetId: string): Promise<string[]>;
  /** Gives the number of reports that were open. */
  resolveOpen(targetId: string, resolution: Resolution): Promise<number>;
}

export function reportsRepository(db: Connection): ReportsRepository {
  return {
    async add({ id, targetType, targetId, reporterId, reason, status, createdAt }) {
      const added = await db.run(sql`
        INSERT INTO reports (id, target_type, target_id, reporter_id, reason, status, created_at)
        VALUES (${id}, ${targetType}, ${targetId}, ${reporterId}, ${reason}, ${status}, ${createdAt})
        ON CONFLICT DO NOTHING`);
      return added > 0;
    },

    find: (id) =>
      db.first(sql`
        SELECT id, target_type AS "targetType", target_id AS "targetId", reporter_id AS "reporterId",
          reason, status, created_at AS "createdAt"
        FROM reports WHERE id = ${id}`),

    async reasonsThatCount(targetId) {
      const reports = await db.all<Pick<Report, 'reason'>>(sql`
        SELECT reason FROM reports JOIN users ON users.id = reporter_id
        WHERE target_id = ${targetId} AND status = 'open' AND deleted_at IS NULL
        ORDER BY reports.created_at, reports.id`);
      return reports.map(({ reason }) => reason);
    },

    resolveOpen: (targetId, { outcome, moderatorId, resolvedAt }) =>
      db.run(sql`
        UPDATE reports SET status = 'resolved', outcome = ${outcome}, moderator_id = ${moderatorId},
          resolved_at = ${resolvedAt}
        WHERE target_id = ${targetId} AND status = 'open'`),
  };
}
