import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';

import { sendMessage } from '../services/chat.service';
import {
  forgetUnsent,
  keepUnsent,
  type UnsentMessage,
  useUnsentStore,
} from '../stores/unsent.store';
import { useOnConnect } from './useServerEvent';
import { addToThread } from './useThread';

/** By a message's client id. Not stored, since nothing is on its way after a restart. */
const useIsOnItsWay = create<Record<string, boolean>>(() => ({}));

async function deliver(message: UnsentMessage): Promise<void> {
  useIsOnItsWay.setState({ [message.clientId]: true });
  try {
    addToThread(message.chatId, [await sendMessage(message)]);
  } catch (failure) {
    useIsOnItsWay.setState({ [message.clientId]: false });
    throw failure;
  }
}

// The message stays in its thread, marked "not sent", which says all that there is to say.
function leaveUnsent(): void {}

/** A message is stored before it is sent, and forgotten only when the server has it. */
export function sendThroughOutbox(chatId: string, body: string): void {
  const message = { chatId, clientId: nanoid(), body };
  keepUnsent(message);
  deliver(message).catch(leaveUnsent);
}

/** All that is waiting goes at once, so that no new message overtakes it. The server keeps the order. */
export function useResendOnConnect(): void {
  useOnConnect(() => {
    for (const message of useUnsentStore.getState().messages) deliver(message).catch(leaveUnsent);
  });
}

export interface Outbox {
  waiting: (UnsentMessage & { isOnItsWay?: boolean })[];
  retry(message: UnsentMessage): Promise<void>;
  discard(message: UnsentMessage): void;
}

export function useOutbox(chatId: string): Outbox {
  const unsent = useUnsentStore((state) => state.messages);
  const isOnItsWay = useIsOnItsWay();
  return {
    waiting: unsent
      .filter((message) => message.chatId === chatId)
      .map((message) => ({ ...message, isOnItsWay: isOnItsWay[message.clientId] })),
    retry: deliver,
    discard: ({ clientId }) => forgetUnsent([clientId]),
  };
}
