import { z } from 'zod';

import { id } from '../api/endpoint';
import { text } from '../common/text';
import { instant } from '../common/time';

export const MAX_BODY_LENGTH = 2000;

export const messageInput = z.object({
  chatId: id,
  body: text(MAX_BODY_LENGTH).min(1),
  /** Chosen by the sender. Sending it again gives the first message back. */
  clientId: text(64).min(1).nullish(),
});
export type MessageInput = z.output<typeof messageInput>;

export const message = z.object({
  chatId: id,
  /** Counts from 1 in each chat, with no gaps. */
  seq: z.int(),
  senderId: id,
  clientId: z.string().nullable(),
  body: z.string(),
  createdAt: instant,
});
export type Message = z.output<typeof message>;
