import { nanoid } from 'nanoid/non-secure';
import { useMemo } from 'react';

import { discardDraft, readDraft, saveDraft } from '../stores/drafts.store';

interface DraftKeeper {
  /** What was typed the last time that this form was open. */
  savedValues: object | undefined;
  idempotencyKey: string;
  save(values: object): void;
  discard(): void;
  /** What is sent from now on counts as a new thing, not as a retry. */
  renewKey(): void;
}

/** Without a key nothing is stored, and the idempotency key lasts as long as the form. */
export function useDraft(key: string | undefined): DraftKeeper {
  return useMemo(() => {
    const saved = key ? readDraft(key) : undefined;
    const keeper: DraftKeeper = {
      savedValues: saved?.values,
      idempotencyKey: saved?.idempotencyKey ?? nanoid(),
      save(values) {
        if (key) saveDraft(key, { values, idempotencyKey: keeper.idempotencyKey });
      },
      discard() {
        if (key) discardDraft(key);
      },
      renewKey() {
        keeper.idempotencyKey = nanoid();
      },
    };
    return keeper;
  }, [key]);
}
