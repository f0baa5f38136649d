import { runner } from 'node-pg-migrate';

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
