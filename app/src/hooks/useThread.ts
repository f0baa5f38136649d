import type { Message } from '@naranhi/domain/chat/message';
import { completeUpTo, mergeMessages } from '@naranhi/domain/chat/thread';
import { notifyManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchAgain, queryClient } from '../api/cache';
import {
  fetchMessagesAfter,
  fetchMessagesBefore,
  joinChat,
  markChatRead,
} from '../services/chat.service';
import { useSessionStore } from '../stores/session.store';
import { forgetUnsent } from '../stores/unsent.store';
import { MY_DEALS } from './useDeals';
import { useIsInView } from './useIsInView';
import { useOnConnect } from './useServerEvent';
import { useUserId } from './useSession';

function keyOf(chatId: string): string[] {
  return ['chat', chatId];
}

function storedThread(chatId: string): Message[] {
  return queryClient.getQueryData(keyOf(chatId)) ?? [];
}

/** The one way in for messages, whether fetched, pushed or confirmed. Gives the whole thread. */
export function addToThread(chatId: string, arrivals: Message[]): Message[] {
  const thread = mergeMessages(storedThread(chatId), arrivals);
  // Screens hear of a query's change a moment later. The outbox waits too, or a bubble would blink.
  notifyManager.batch(() => {
    queryClient.setQueryData(keyOf(chatId), thread);
    notifyManager.schedule(() => forgetUnsent(arrivals.map(({ clientId }) => clientId)));
  });
  return thread;
}

export function receiveMessage(message: Message): void {
  const thread = addToThread(message.chatId, [message]);
  const hasGap = completeUpTo(thread) !== thread.at(-1)?.seq;
  if (hasGap) void fetchAgain(keyOf(message.chatId));
  if (message.senderId !== useSessionStore.getState().session?.userId) refreshUnreadCounts();
}

function refreshUnreadCounts(): void {
  void fetchAgain(MY_DEALS);
}

async function catchUp(chatId: string, signal: AbortSignal): Promise<Message[]> {
  const upTo = completeUpTo(storedThread(chatId));
  const missed = await (upTo ? fetchMessagesAfter(chatId, upTo) : fetchMessagesBefore(chatId));
  return signal.aborted ? missed : addToThread(chatId, missed);
}

interface Thread {
  messages: UseQueryResult<Message[]>;
  /** Absent once the first message is here. */
  loadEarlier?(): Promise<unknown>;
}

/** An open chat. It catches up after every reconnection, and marks what is on screen as read. */
export function useThread(chatId: string): Thread {
  const messages = useQuery({
    queryKey: keyOf(chatId),
    queryFn: ({ signal }) => catchUp(chatId, signal),
    staleTime: 0,
  });
  const firstSeq = messages.data?.[0]?.seq ?? 1;
  const userId = useUserId();
  const last = messages.data?.at(-1);
  // Sending a message marks the thread as read up to there.
  const seqToMark = last?.senderId === userId ? undefined : last?.seq;
  const isInView = useIsInView();

  // If joining fails, the connection is gone again, and the next one catches up.
  useOnConnect(() =>
    joinChat(chatId).then(
      () => messages.refetch(),
      () => {},
    ),
  );

  useEffect(() => {
    // If this fails, the deal keeps its unread count until the thread is next read.
    if (isInView && seqToMark) {
      markChatRead(chatId, seqToMark).then(refreshUnreadCounts, () => {});
    }
  }, [chatId, seqToMark, isInView]);

  const loadEarlier = async (): Promise<Message[]> =>
    addToThread(chatId, await fetchMessagesBefore(chatId, firstSeq));
  return { messages, loadEarlier: firstSeq > 1 ? loadEarlier : undefined };
}
