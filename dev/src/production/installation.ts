import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { secretsFrom } from '@naranhi/server/auth/secrets';
import { createPool } from '@naranhi/server/database/pool';
import { postgresDatabase } from '@naranhi/server/database/postgres';
import type { Dependencies } from '@naranhi/server/dependencies';
import { socketEvents } from '@naranhi/server/events/events';
import { createSocketServer } from '@naranhi/server/events/socketServer';
import { diskFileStore } from '@naranhi/server/gateways/fileStore';
import { builtBorders } from '@naranhi/server/startUp';
import type pg from 'pg';
import { pino } from 'pino';

import { codeInbox } from '../standIns/codeInbox';
import { movableClock } from '../standIns/movableClock';
import {
  type Outcome,
  type Program,
  runProgram,
  type ServerProcess,
  type Settings,
  startServerProcess,
} from './processes';

/** The built production server on loopback, with every setting that it needs. */
export interface Installation {
  /** A side door to the same database and secret, for making accounts and tokens directly. */
  deps: Dependencies;
  pool: pg.Pool;
  startServer(changes?: Settings): Promise<ServerProcess>;
  run(program: Program, args?: string[], changes?: Settings): Promise<Outcome>;
  /** Kills the servers that are still running. */
  close(): Promise<void>;
}

export async function install(databaseUrl: string): Promise<Installation> {
  // Mail and SMS go here, and fail, unless a server is started with gateways of its own.
  const deadEnd = createServer((socket) => socket.destroy());
  await once(deadEnd.listen(0, '127.0.0.1'), 'listening');
  const deadEndAddress = `127.0.0.1:${(deadEnd.address() as AddressInfo).port}`;

  const settings = {
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    AUTH_SECRET: randomUUID(),
    SMTP_URL: `smtp://${deadEndAddress}`,
    MAIL_FROM: 'codes@naranhi.example',
    SMS_GATEWAY_URL: `http://${deadEndAddress}`,
    SMS_GATEWAY_TOKEN: randomUUID(),
    UPLOAD_DIR: await mkdtemp(join(tmpdir(), 'naranhi-uploads-')),
    TRUSTED_PROXIES: '0',
    LOG_LEVEL: 'info',
  };
  const log = pino({ level: 'silent' });
  const pool = createPool(databaseUrl, log);
  const { sender } = codeInbox();
  const servers: ServerProcess[] = [];

  return {
    deps: {
      database: postgresDatabase(pool),
      clock: movableClock(),
      events: socketEvents(createSocketServer()),
      secrets: secretsFrom(settings.AUTH_SECRET),
      mailer: sender,
      smsGateway: sender,
      fileStore: await diskFileStore(settings.UPLOAD_DIR),
      borders: builtBorders(),
      log,
    },
    pool,
    async startServer(changes) {
      const server = await startServerProcess({ ...settings, ...changes });
      servers.push(server);
      return server;
    },
    run: (program, args = [], changes) => runProgram(program, args, { ...settings, ...changes }),
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      deadEnd.close();
      await pool.end();
      await rm(settings.UPLOAD_DIR, { recursive: true });
    },
  };
}
