import type { Tokens } from '@naranhi/domain/accounts/session';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface Keychain {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

const service = 'kr.naranhi.session';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as Tokens) : null;
  },
  async write(tokens) {
    // A refresh can finish after the screen locks, and a session must not travel in a backup.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('tokens', JSON.stringify(tokens), { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
