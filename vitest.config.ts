import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    setupFiles: ['./domain/test/seed.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'domain', include: ['domain/test/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: ['server/test/production/**'],
          provide: { store: 'postgres' },
        },
      },
      {
        extends: true,
        test: {
          name: 'production',
          include: ['server/test/production/**/*.test.ts'],
          globalSetup: './server/test/production/support/build.ts',
          testTimeout: 60_000,
        },
      },
      {
        // The same tests again, so that the in-memory stand-in cannot drift from the SQL.
        extends: true,
        test: {
          name: 'memory',
          include: ['server/test/**/*.test.ts'],
          exclude: ['server/test/{postgres,production}/**'],
          provide: { store: 'memory' },
        },
      },
      {
        extends: true,
        test: {
          name: 'tools',
          include: ['{seoul,dev,bench}/test/**/*.test.ts', 'app/release/*.test.ts'],
        },
      },
    ],
  },
});
