import pg from 'pg';

import { connectionOver } from './connection';
import { type Database, type Repositories, repositoriesOver } from './repositories';

const DEADLOCK = '40P01';

export function postgresDatabase(pool: pg.Pool): Database {
  async function runOnce<Result>(work: (it: Repositories) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await work(repositoriesOver(connectionOver(client)));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  }

  return {
    ...repositoriesOver(connectionOver(pool)),

    // Actions lock in one order: user, request, deal, case. Those that reach across many rows,
    // such as deleting an account, can still meet, and PostgreSQL then undoes one of the two.
    transaction: (work) =>
      runOnce(work).catch((error: unknown) => {
        if (error instanceof pg.DatabaseError && error.code === DEADLOCK) return runOnce(work);
        throw error;
      }),

    async ping() {
      await pool.query('SELECT 1');
    },
  };
}
