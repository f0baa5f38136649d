import { createPersonalStore } from './persisted';

/** A message that the server has not yet confirmed. */
export interface UnsentMessage {
  chatId: string;
  clientId: string;
  body: string;
}

export const useUnsentStore = createPersonalStore<{ messages: UnsentMessage[] }>(
  { name: 'unsent', version: 1 },
  { messages: [] },
);

export function keepUnsent(message: UnsentMessage): void {
  useUnsentStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function forgetUnsent(clientIds: (string | null)[]): void {
  useUnsentStore.setState(({ messages }) => ({
    messages: messages.filter(({ clientId }) => !clientIds.includes(clientId)),
  }));
}
