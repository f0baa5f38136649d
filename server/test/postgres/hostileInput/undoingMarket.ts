import { createThrowawayDatabase } from '@naranhi/dev/localDatabase';
import { startSandbox } from '@naranhi/dev/sandbox';
import { memoryFileStore } from '@naranhi/dev/standIns/memoryFileStore';
import { pino } from 'pino';

import { connectionOver } from '../../../src/database/connection';
import { createPool } from '../../../src/database/pool';
import { repositoriesOver } from '../../../src/database/repositories';

/**
 * A market on one connection, which can run a call in full and then undo it. So an extreme value
 * that is accepted does not use up the offer, case or rate limit that the next one needs.
 */
export async function startUndoingMarket() {
  const { url, drop } = await createThrowawayDatabase();
  const pool = createPool(url, pino({ level: 'silent' }));
  const client = await pool.connect();
  const repositories = repositoriesOver(connectionOver(client));
  const market = await startSandbox({
    database: { ...repositories, transaction: (work) => work(repositories) },
    fileStore: { ...memoryFileStore(new Map()), remove: async () => {} },
  });

  return {
    ...market,
    async undoing(call) {
      await client.query('BEGIN');
      return call().finally(() => client.query('ROLLBACK'));
    },
    async stop() {
      await market.stop();
      client.release();
      await pool.end();
      await drop();
    },
  };
}
