import type { Message, MessageInput } from '../chat/message';
import type { Notification } from '../notifications/notification';
import type { RefusalBody } from './refusal';

/** What the server sends over the socket, by event name. */
export interface ServerEvents {
  'offer:new': { requestId: string; offerId: string };
  'deal:created': { dealId: string; requestId: string };
  'brokerage:stage': { caseId: string; dealId: string; stage: string };
  'message:new': Message & { dealId: string };
  'notification:new': Notification;
  /** Something of this user's changed that is not worth a notification. */
  'mine:changed': Record<string, never>;
}

export type Acknowledgement<Reply> = ({ ok: true } & Reply) | { ok: false; error: RefusalBody };

/** What the app sends over the socket. */
export interface ClientEvents {
  join(
    input: { chatId: string },
    answer: (ack: Acknowledgement<{ lastSeq: number }>) => void,
  ): void;
  message(input: MessageInput, answer: (ack: Acknowledgement<{ message: Message }>) => void): void;
}
