import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { createPool } from '../database/pool';

export function createSocketServer(): Server {
  return new Server({ serveClient: false, maxHttpBufferSize: 64 * 1024 });
}

/** Carries events to and from the other processes on this database. Gives a way to stop. */
export function shareEvents(io: Server, databaseUrl: string, log: Logger): () => Promise<void> {
  const pool = createPool(databaseUrl, log);
  // The adapter reconnects when its listening connection ends, and never gives the old one back.
  pool.on('connect', (client) =>
    client.once('end', () => {
      const wasListening = client.listenerCount('notification') > 0;
      if (wasListening && !pool.ending) client.release(true);
    }),
  );
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'event not shared') }));

  return async () => {
    await io.of('/').adapter.close();
    await pool.end();
  };
}
