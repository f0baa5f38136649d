/** Without a position, it behaves as if permission were denied. */
export const fakeLocation = (position = null) => ({ current: async () => position });
