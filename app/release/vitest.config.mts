import { defineConfig } from 'vitest/config';

// The slow checks, for `npm run check:release`. The quick *.test.ts beside them are in `npm test`.
export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['*.check.ts'],
    reporters: 'verbose',
    testTimeout: 120_000,
    hookTimeout: 900_000,
  },
});
