import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { Border } from '@naranhi/domain/places/gazetteer';
import type pg from 'pg';

import { pendingMigrations } from './database/migrations';

export const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** The districts' borders, which `npm run build` takes from the map's data. */
export function builtBorders(): Border[] {
  return JSON.parse(readFileSync(new URL('../dist/borders.json', import.meta.url), 'utf8'));
}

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
