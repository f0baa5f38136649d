import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type { Instant } from '@naranhi/domain/common/time';
import type { Notification } from '@naranhi/domain/notifications/notification';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { notificationView } from './notifications.views';

export function listInbox(
  { database }: Core,
  reader: User,
  query: PageQuery,
): Promise<Page<Notification>> {
  return readPage(
    query,
    (slice) => database.notifications.listOf(reader.id, slice),
    notificationView,
  );
}

export function countUnread({ database }: Core, reader: User): Promise<{ count: number }> {
  return database.notifications.countUnread(reader.id);
}

export function markInboxRead({ database }: Core, reader: User, upTo: Instant): Promise<void> {
  return database.notifications.markRead(reader.id, upTo);
}
