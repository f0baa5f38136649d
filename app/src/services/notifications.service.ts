import type { Page } from '@naranhi/domain/api/page';
import type { Instant } from '@naranhi/domain/common/time';
import { notificationsApi } from '@naranhi/domain/notifications/api';
import type { Notification } from '@naranhi/domain/notifications/notification';

import { call } from '../api/client';

export function fetchNotifications(cursor?: string): Promise<Page<Notification>> {
  return call(notificationsApi.list, { query: { cursor } });
}

export async function fetchUnreadCount(): Promise<number> {
  return (await call(notificationsApi.unread)).count;
}

export function markNotificationsRead(upTo: Instant): Promise<void> {
  return call(notificationsApi.markRead, { body: { upTo } });
}
