import type { Acknowledgement } from '@naranhi/domain/api/events';
import { chatApi } from '@naranhi/domain/chat/api';
import type { Message, MessageInput } from '@naranhi/domain/chat/message';

import { call, TIMEOUT } from '../api/client';
import { refusalFrom, Unreachable } from '../api/failures';
import { socket } from '../api/socket';

/** The page that ends just before a number, or else the latest page. */
export async function fetchMessagesBefore(chatId: string, before?: number): Promise<Message[]> {
  return (await call(chatApi.messages, { id: chatId, query: { before, limit: 50 } })).items;
}

export async function fetchMessagesAfter(chatId: string, after: number): Promise<Message[]> {
  const { items, nextCursor } = await call(chatApi.messages, { id: chatId, query: { after } });
  return nextCursor ? [...items, ...(await fetchMessagesAfter(chatId, Number(nextCursor)))] : items;
}

export function markChatRead(chatId: string, seq: number): Promise<void> {
  return call(chatApi.markRead, { id: chatId, body: { seq } });
}

export async function joinChat(chatId: string): Promise<void> {
  await ask(() => socket().timeout(TIMEOUT).emitWithAck('join', { chatId }));
}

export async function sendMessage(input: MessageInput): Promise<Message> {
  const { message } = await ask<{ message: Message }>(() =>
    socket().timeout(TIMEOUT).emitWithAck('message', input),
  );
  return message;
}

async function ask<Reply>(emit: () => Promise<Acknowledgement<Reply>>): Promise<Reply> {
  // Socket.IO would hold it in memory and say nothing. The user should see that it has not gone.
  if (!socket().connected) throw new Unreachable('network');
  const answer = await emit().catch(() => Promise.reject(new Unreachable('timeout')));
  if (!answer.ok) throw refusalFrom(answer.error);
  return answer;
}
