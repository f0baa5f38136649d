import { notificationsApi } from '@naranhi/domain/notifications/api';

import { type Route, route } from '../http/route';
import { countUnread, listInbox, markInboxRead } from './notifications.actions';

export const notificationRoutes: Route[] = [
  route(notificationsApi.list, (deps, { user, query }) => listInbox(deps, user, query)),
  route(notificationsApi.unread, (deps, { user }) => countUnread(deps, user)),
  route(notificationsApi.markRead, (deps, { user, body }) => markInboxRead(deps, user, body.upTo)),
];
