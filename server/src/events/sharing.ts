import { EventEmitter, once } from 'node:events';
import { setImmediate as endOfTurn } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

import { createPool } from '../database/pool';
import type { Events } from './events';
import { relayedEvents } from './relay';

/**
 * Carries events to and from the other processes on this database, from the moment that it
 * resolves. Stopping waits for the events on their way out.
 */
export async function shareEvents(
  io: Server,
  databaseUrl: string,
  log: Logger,
): Promise<{ events: Events; stop(): Promise<void> }> {
  const pool = createPool(databaseUrl, log);
  const listener = new EventEmitter();
  const sending = new Set<Promise<unknown>>();

  // The adapter listens on a connection from `connect` and sends through `query`. It reports on
  // neither, and never gives a lost connection back, so both are watched here.
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('drain', () => listener.emit('listening'));
    client.once('end', () => client.release(true));
    return client;
  }
  function query(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const result = pool.query(text, values).finally(() => sending.delete(result));
    sending.add(result);
    return result;
  }

  const errorHandler = (err: Error): void => log.warn({ err }, 'event not shared');
  io.adapter(createAdapter({ connect, query } as pg.Pool, { errorHandler }));
  await once(listener, 'listening');
  listener.on('listening', () => {
    log.info('sharing events again');
    makeAppsCatchUp(io);
  });

  async function stop(): Promise<void> {
    await endOfTurn();
    await io.of('/').adapter.close();
    while (sending.size > 0) await Promise.allSettled(sending);
    await pool.end();
  }

  return { events: relayedEvents(io), stop };
}

/** Events sent while nothing listened are gone. An app that reconnects reads everything afresh. */
function makeAppsCatchUp(io: Server): void {
  for (const socket of io.of('/').sockets.values()) socket.conn.close();
}
