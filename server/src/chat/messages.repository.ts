import type { Message } from '@naranhi/domain/chat/message';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface MessagesRepository {
  add(message: Message): Promise<void>;
  findSent(chatId: string, senderId: string, clientId: string): Promise<Message | undefined>;
  /** In order, from `first` to `last` inclusive. */
  listBetween(chatId: string, first: number, last: number): Promise<Message[]>;
}

const MESSAGES = sql`
  SELECT chat_id AS "chatId", seq, sender_id AS "senderId", client_id AS "clientId", body,
    created_at AS "createdAt"
  FROM messages`;

export function messagesRepository(db: Connection): MessagesRepository {
  return {
    async add({ chatId, seq, senderId, clientId, body, createdAt }) {
      await db.run(sql`
        INSERT INTO messages (chat_id, seq, sender_id, client_id, body, created_at)
        VALUES (${chatId}, ${seq}, ${senderId}, ${clientId}, ${body}, ${createdAt})`);
    },

    findSent: (chatId, senderId, clientId) =>
      db.first(sql`
        ${MESSAGES}
        WHERE chat_id = ${chatId} AND sender_id = ${senderId} AND client_id = ${clientId}`),

    listBetween: (chatId, first, last) =>
      db.all(sql`
        ${MESSAGES} WHERE chat_id = ${chatId} AND seq BETWEEN ${first}::bigint AND ${last}
        ORDER BY seq`),
  };
}
