import { useMutation, useMutationState } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';

import { sendMessage } from '../services/chat.service';
import {
  forgetUnsent,
  keepUnsent,
  type UnsentMessage,
  useUnsentStore,
} from '../stores/unsent.store';
import { useOnConnect } from './useServerEvent';
import { addToThread } from './useThread';

const DELIVERY = ['delivery'];

function useDeliver(): (message: UnsentMessage) => Promise<unknown> {
  return useMutation({
    mutationKey: DELIVERY,
    mutationFn: sendMessage,
    onSuccess: (message) => addToThread(message.chatId, [message]),
  }).mutateAsync;
}

// The message stays in its thread, marked "not sent", which says all that there is to say.
function leaveUnsent(): void {}

/** Sends whatever is waiting, in order, each time the socket connects. */
export function useResendOnConnect(): void {
  const deliver = useDeliver();
  useOnConnect(async () => {
    for (const message of useUnsentStore.getState().messages) {
      await deliver(message).catch(leaveUnsent);
    }
  });
}

export interface Outbox {
  waiting: (UnsentMessage & { isOnItsWay: boolean })[];
  send(body: string): void;
  retry(message: UnsentMessage): Promise<unknown>;
  discard(message: UnsentMessage): void;
}

/** A message is stored before it is sent, and forgotten only when the server has it. */
export function useOutbox(chatId: string): Outbox {
  const deliver = useDeliver();
  const unsent = useUnsentStore((state) => state.messages);
  const onTheirWay = useMutationState({
    filters: { mutationKey: DELIVERY, status: 'pending' },
    select: ({ state }) => (state.variables as UnsentMessage).clientId,
  });

  return {
    waiting: unsent
      .filter((message) => message.chatId === chatId)
      .map((message) => ({ ...message, isOnItsWay: onTheirWay.includes(message.clientId) })),
    send(body) {
      const message = { chatId, clientId: nanoid(), body };
      keepUnsent(message);
      deliver(message).catch(leaveUnsent);
    },
    retry: deliver,
    discard: ({ clientId }) => forgetUnsent([clientId]),
  };
}
