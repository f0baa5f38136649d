import type { Instant } from '@naranhi/domain/common/time';
import type { Notice } from '@naranhi/domain/notifications/notification';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';
import { newestFirst, type Slice } from '../database/paging';

export interface NotificationRecord {
  id: string;
  userId: string;
  notice: Notice;
  isRead: boolean;
  createdAt: Instant;
}

export interface NotificationsRepository {
  addAll(notifications: NotificationRecord[]): Promise<void>;
  listOf(userId: string, slice: Slice): Promise<NotificationRecord[]>;
  countUnread(userId: string): Promise<{ count: number }>;
  markRead(userId: string, upTo: Instant): Promise<void>;
}

export function notificationsRepository(db: Connection): NotificationsRepository {
  return {
    async addAll(notifications) {
      await db.run(sql`
        INSERT INTO notifications (id, user_id, notice, created_at)
        SELECT * FROM jsonb_to_recordset(${JSON.stringify(notifications)})
          AS added (id uuid, "userId" uuid, notice jsonb, "createdAt" timestamptz)`);
    },

    listOf: (userId, slice) =>
      db.all(sql`
        SELECT id, user_id AS "userId", notice, is_read AS "isRead", created_at AS "createdAt"
        FROM notifications WHERE user_id = ${userId} ${newestFirst('notifications', slice)}`),

    countUnread: (userId) =>
      db.one(sql`SELECT count(*) FROM notifications WHERE user_id = ${userId} AND NOT is_read`),

    async markRead(userId, upTo) {
      await db.run(sql`
        UPDATE notifications SET is_read = true
        WHERE user_id = ${userId} AND NOT is_read AND created_at <= ${upTo}`);
    },
  };
}
