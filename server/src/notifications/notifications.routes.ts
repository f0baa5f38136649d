import { notificationsApi } from '@naranhi/domain/notifications/api';

import { readPage } from '../database/paging';
import { type Route, route } from '../http/route';
import { notificationView } from './notifications.views';

export const notificationRoutes: Route[] = [
  route(notificationsApi.list, ({ database }, { user, query }) =>
    readPage(query, (slice) => database.notifications.listOf(user.id, slice), notificationView),
  ),
  route(notificationsApi.unread, ({ database }, { user }) =>
    database.notifications.countUnread(user.id),
  ),
  route(notificationsApi.markRead, ({ database }, { user, body }) =>
    database.notifications.markRead(user.id, body.upTo),
  ),
];
