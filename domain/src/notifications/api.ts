import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { instant } from '../common/time';
import { notification } from './notification';

export const notificationsApi = {
  list: {
    method: 'get',
    path: '/me/notifications',
    summary: 'List what I have been told, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(notification),
  },
  unread: {
    method: 'get',
    path: '/me/notifications/unread',
    summary: 'Count my unread notifications',
    access: 'account',
    reply: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'post',
    path: '/me/notifications/read',
    summary: 'Mark my notifications read, up to a time',
    access: 'account',
    body: z.object({ upTo: instant }),
  },
} as const satisfies Endpoints;
