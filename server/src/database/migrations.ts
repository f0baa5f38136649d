import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

import { runner } from 'node-pg-migrate';
import type pg from 'pg';

/** Gives the names of the migrations that it ran. A second process waits for the first. */
export async function migrate(databaseUrl: string, folder: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: folder,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}

export async function pendingMigrations(pool: pg.Pool, folder: string): Promise<string[]> {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.sql'));
  const names = files.map((file) => basename(file, '.sql'));

  const table = await pool.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
  if (table.rowCount === 0) return names;
  const { rows } = await pool.query<{ name: string }>('SELECT name FROM migrations');
  return names.filter((name) => !rows.some((row) => row.name === name));
}
