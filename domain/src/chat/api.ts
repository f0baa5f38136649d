import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { pageOf } from '../api/page';
import { message } from './message';

const seq = z.int32().min(0);

const messagesQuery = z.object({
  after: z.coerce.number().pipe(seq).optional(),
  before: z.coerce.number().pipe(seq).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(100),
});
export type MessagesQuery = z.output<typeof messagesQuery>;

export const chatApi = {
  messages: {
    method: 'get',
    path: '/chats/:id/messages',
    summary:
      'List messages in order: the first after a seq, or else the last before one. The cursor is the next `after` or `before`',
    access: 'account',
    query: messagesQuery,
    reply: pageOf(message),
  },
  markRead: {
    method: 'post',
    path: '/chats/:id/read',
    summary: 'Say how far I have read',
    access: 'account',
    body: z.object({ seq }),
  },
} as const satisfies Endpoints;
