import { nanoid } from 'nanoid/non-secure';

import { discardDraft, saveDraft, useDraftsStore } from '../stores/drafts.store';

interface DraftText {
  text: string;
  /** The same for as long as the text is, so that a retry sends one message. */
  idempotencyKey: string;
  setText(text: string): void;
}

/** What is typed in a `Composer`, kept across screens and restarts. */
export function useDraftText(key: string): DraftText {
  const draft = useDraftsStore((drafts) => drafts[key]);
  const { text = '' }: { text?: string } = draft?.values ?? {};
  return {
    text,
    idempotencyKey: draft?.idempotencyKey ?? '',
    setText(next) {
      if (next === '') discardDraft(key);
      else saveDraft(key, { values: { text: next }, idempotencyKey: nanoid() });
    },
  };
}
