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
  const before = useUnsentStore.getState().messages;
  const messages = before.filter(({ clientId }) => !clientIds.includes(clientId));
  // Every message that arrives comes by here, and every change is written to the disk.
  if (messages.length < before.length) useUnsentStore.setState({ messages });
}
