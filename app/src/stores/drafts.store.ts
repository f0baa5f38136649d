import { createPersonalStore } from './persisted';

export interface Draft {
  values: object;
  /** Kept with the values, so that sending them again after a restart still creates one thing. */
  idempotencyKey: string;
}

export const useDraftsStore = createPersonalStore<Record<string, Draft | undefined>>(
  { name: 'drafts', version: 1 },
  {},
);

export function readDraft(key: string): Draft | undefined {
  return useDraftsStore.getState()[key];
}

export function saveDraft(key: string, draft: Draft): void {
  useDraftsStore.setState({ [key]: draft });
}

export function discardDraft(key: string): void {
  useDraftsStore.setState({ [key]: undefined });
}
