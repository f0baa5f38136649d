import type { Language } from '@naranhi/domain/common/language';

import { createPhoneStore } from './persisted';

interface PhoneState {
  /** Null follows the phone's own language. */
  language: Language | null;
  /** The account whose cache and drafts this phone holds. */
  dataOwnerId: string | null;
  /** That account's deletion was sent, and may have worked although no reply came. */
  mayBeDeleted: boolean;
  hasAskedToNotify: boolean;
}

export const usePhoneStore = createPhoneStore<PhoneState>(
  { name: 'phone', version: 1 },
  { language: null, dataOwnerId: null, mayBeDeleted: false, hasAskedToNotify: false },
);

export function chooseLanguage(language: Language): void {
  usePhoneStore.setState({ language });
}
