import type { Mailer } from '@naranhi/server/gateways/mailer';
import type { SmsGateway } from '@naranhi/server/gateways/smsGateway';

export interface SentCode {
  to: string;
  text: string;
  code: string;
}

/** Stands in for both the mailer and the SMS gateway, and keeps what they would have sent. */
export interface CodeInbox {
  sender: Mailer & SmsGateway;
  sent: SentCode[];
  lastTo(contact: string): string | undefined;
}

export function codeInbox(onSent?: (sent: SentCode) => void): CodeInbox {
  const sent: SentCode[] = [];
  return {
    sender: {
      async send({ to, text }: { to: string; text: string }) {
        const message = { to, text, code: /\d{6}/.exec(text)?.[0] ?? '' };
        sent.push(message);
        onSent?.(message);
      },
    },
    sent,
    lastTo: (contact) => sent.findLast(({ to }) => to === contact)?.code,
  };
}
