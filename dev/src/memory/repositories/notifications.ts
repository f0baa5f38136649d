import type { NotificationsRepository } from '@naranhi/server/notifications/notifications.repository';

import { newestFirst } from '../lists';
import type { Tables } from '../tables';

export function notificationsRepository({ notifications }: Tables): NotificationsRepository {
  return {
    async addAll(added) {
      for (const notification of added) notifications.add(notification);
    },

    listOf: async (userId, slice) => newestFirst(notifications.all({ userId }), slice),

    countUnread: async (userId) => ({ count: notifications.count({ userId, isRead: false }) }),

    async markRead(userId, upTo) {
      notifications.update((it) => it.userId === userId && it.createdAt <= upTo, { isRead: true });
    },
  };
}
