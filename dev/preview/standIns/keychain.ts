import type { Keychain } from '../../../app/src/device/keychain';

// The side panel and the journeys sign in by writing tokens under this key.
const KEY = 'preview.keychain';

export const keychain: Keychain = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
