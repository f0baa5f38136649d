import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { migrate } from '@naranhi/server/database/migrations';
import pg from 'pg';

import { SetUpProblem } from './setUpProblems';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/naranhi';

const MIGRATIONS = fileURLToPath(new URL('../../server/migrations', import.meta.url));

class NoDatabaseServer extends SetUpProblem {
  constructor(cause: Error & { code?: string }) {
    super(
      `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${cause.message || cause.code}): ` +
        'start it, or set DATABASE_URL to postgres://user:password@host:port/naranhi',
    );
  }
}

export function urlOfDatabase(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function onServer(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(urlOfDatabase('postgres'));
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new NoDatabaseServer(error as Error);
  } finally {
    await client.end();
  }
}

/** Creates the database on the `DATABASE_URL` server if it is missing, and migrates it. */
export async function prepareDatabase(name: string): Promise<string> {
  const existing = await onServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (existing.rowCount === 0) {
    await onServer(`CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING UTF8 TEMPLATE template0`);
  }
  await migrate(urlOfDatabase(name), MIGRATIONS);
  return urlOfDatabase(name);
}

export async function createThrowawayDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `naranhi_test_${randomUUID().replaceAll('-', '')}`;
  return {
    url: await prepareDatabase(name),
    async drop() {
      await onServer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
