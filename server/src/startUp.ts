import { fileURLToPath } from 'node:url';

import type pg from 'pg';

import { pendingMigrations } from './database/migrations';

export const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** Stops the process, with one line on what to do, unless the database is ready for use. */
export async function checkDatabase(pool: pg.Pool): Promise<void> {
  const pending = await pendingMigrations(pool, MIGRATIONS).catch((error: Error) =>
    exitWith(`Cannot use the database at DATABASE_URL: ${reasonOf(error)}`),
  );
  if (pending.length > 0) {
    exitWith(`The database lacks ${pending.join(', ')}. Run \`npm run migrate\` first.`);
  }
}

// A refused connection to a name with several addresses has a code and no message.
export function reasonOf(error: Error & { code?: string }): string {
  return error.message || String(error.code);
}

export function exitWith(message: string): never {
  console.error(message);
  process.exit(1);
}
