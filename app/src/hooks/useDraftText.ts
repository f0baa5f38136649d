import { nanoid } from 'nanoid/non-secure';

import {
  discardDraft,
  type Draft,
  readDraft,
  saveDraft,
  useDraftsStore,
} from '../stores/drafts.store';

interface DraftText {
  text: string;
  setText(text: string): void;
  /** The text stays in its box until the server has it, so one that fails is there to send again. */
  sendWith(deliver: (text: string, idempotencyKey: string) => Promise<unknown>): Promise<void>;
}

/** What is typed in a `Composer`, kept across screens and restarts. */
export function useDraftText(key: string): DraftText {
  const draft = useDraftsStore((drafts) => drafts[key]);
  const text = textOf(draft);

  // The idempotency key lasts as long as the text does, so that a retry sends one message.
  function setText(next: string): void {
    if (next === '') discardDraft(key);
    else saveDraft(key, { values: { text: next }, idempotencyKey: nanoid() });
  }

  return {
    text,
    setText,
    async sendWith(deliver) {
      if (!draft) return;
      await deliver(text, draft.idempotencyKey);
      // Whatever was typed while it was on its way stays.
      setText(textOf(readDraft(key)).replace(text, ''));
    },
  };
}

function textOf(draft: Draft | undefined): string {
  const values: { text?: string } = draft?.values ?? {};
  return values.text ?? '';
}
