import type { Notification } from '@naranhi/domain/notifications/notification';

import type { NotificationRecord } from './notifications.repository';

export function notificationView(record: NotificationRecord): Notification {
  return { id: record.id, ...record.notice, isRead: record.isRead, createdAt: record.createdAt };
}
