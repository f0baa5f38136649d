export function fakeKeychain(tokens = null) {
  return {
    read: async () => tokens,
    write: async (next) => void (tokens = next),
    clear: async () => void (tokens = null),
  };
}
