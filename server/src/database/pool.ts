import { SECOND } from '@naranhi/domain/common/time';
import pg from 'pg';
import type { Logger } from 'pino';

import { instantFrom } from './timestamps';

const types = new pg.TypeOverrides();
// Won amounts and counts are bigint, and all far below the largest exact number.
types.setTypeParser(pg.types.builtins.INT8, Number);
// As a Date, a calendar day would shift with the machine's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, instantFrom);

export function createPool(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    // Statements that do not wait for each other share a round trip. They still run in order.
    pipeline: true,
    connectionTimeoutMillis: 10 * SECOND,
    statement_timeout: 10 * SECOND,
    // Compiling a statement, or starting workers for it, takes longer than ours take to run.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    // A process that hangs, or is cut off, must not hold its locks for ever.
    idle_in_transaction_session_timeout: 30 * SECOND,
    // A connection that only listens would otherwise never learn that its server has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  });
  // An error event with no listener ends the process. The pool replaces a lost connection itself,
  // and a statement that was running on it is rejected.
  const logLoss = (error: Error): void => log.warn({ reason: error.message }, 'connection lost');
  pool.on('error', logLoss);
  pool.on('connect', (client) => client.on('error', logLoss));
  return pool;
}
