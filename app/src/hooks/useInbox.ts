import type { Notification } from '@naranhi/domain/notifications/notification';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINE, refreshMine } from '../api/cache';
import {
  fetchNotifications,
  fetchUnreadCount,
  markNotificationsRead,
} from '../services/notifications.service';
import { useIsInView } from './useIsInView';
import { type Pages, usePages } from './usePages';

export function useUnreadCount(): number {
  return useQuery({ queryKey: [MINE, 'unread'], queryFn: fetchUnreadCount }).data ?? 0;
}

/** Opening the inbox reads it. What was unread stays marked as new until it is closed. */
export function useInbox(): { notifications: Pages<Notification>; newIds: string[] } {
  const notifications = usePages([MINE, 'notifications'], fetchNotifications);
  const [newIds, setNewIds] = useState<string[]>([]);
  const isInView = useIsInView();

  useEffect(() => {
    const unread = notifications.data?.filter(({ isRead }) => !isRead) ?? [];
    if (!isInView || !unread[0]) return;
    setNewIds((ids) => [...ids, ...unread.map(({ id }) => id)]);
    // If this fails, they are still unread next time.
    markNotificationsRead(unread[0].createdAt).then(refreshMine, () => {});
  }, [notifications.data, isInView]);

  return { notifications, newIds };
}
