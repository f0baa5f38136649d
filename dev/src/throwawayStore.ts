import { createPool } from '@naranhi/server/database/pool';
import { postgresDatabase } from '@naranhi/server/database/postgres';
import type { Database } from '@naranhi/server/database/repositories';
import { pino } from 'pino';

import { createThrowawayDatabase } from './localDatabase';

/** A database for one file of tests. */
interface ThrowawayStore {
  database: Database;
  empty(): Promise<void>;
  close(): Promise<void>;
}

export async function openThrowawayPostgres(): Promise<ThrowawayStore> {
  const { url, drop } = await createThrowawayDatabase();
  const pool = createPool(url, pino({ level: 'silent' }));
  const { rows: tables } = await pool.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  // Within one statement, foreign keys are checked only once every table is empty.
  const deletions = tables.map(({ name }) => `from_${name} AS (DELETE FROM ${name})`);

  return {
    database: postgresDatabase(pool),
    async empty() {
      await pool.query(`WITH ${deletions.join(', ')} SELECT`);
    },
    async close() {
      await pool.end();
      await drop();
    },
  };
}
