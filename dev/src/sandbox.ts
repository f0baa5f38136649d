import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Role } from '@naranhi/domain/accounts/roles';
import { MINUTE } from '@naranhi/domain/common/time';
import { readBorders } from '@naranhi/seoul/borders';
import { chooseDataFolder } from '@naranhi/seoul/dataFolder';
import type { User } from '@naranhi/server/accounts/users.repository';
import { createApp } from '@naranhi/server/app';
import { secretsFrom } from '@naranhi/server/auth/secrets';
import type { Database } from '@naranhi/server/database/repositories';
import type { Dependencies } from '@naranhi/server/dependencies';
import { acceptConnections } from '@naranhi/server/events/connections';
import { socketEvents } from '@naranhi/server/events/events';
import { createSocketServer } from '@naranhi/server/events/socketServer';
import type { FileStore } from '@naranhi/server/gateways/fileStore';
import { JOBS } from '@naranhi/server/jobs';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';

import { type Client, clientOf } from './client';
import { controls } from './controls';
import { addPerson, type Person } from './people';
import { type CodeInbox, codeInbox } from './standIns/codeInbox';
import { memoryFileStore } from './standIns/memoryFileStore';
import { type MovableClock, movableClock } from './standIns/movableClock';

/** The real server on loopback, with stand-ins for its clock, mail, SMS and files. */
export interface Sandbox {
  url: string;
  deps: Dependencies;
  clock: MovableClock;
  codes: CodeInbox;
  /** What has been uploaded, unless another file store was handed in. */
  files: Map<string, Buffer>;
  /** Someone who has not signed in. */
  visitor: Client;
  person(role: Role, details?: Partial<User>): Promise<Person>;
  /** Timed work runs only when asked to. */
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

interface SandboxOptions {
  database: Database;
  port?: number;
  codes?: CodeInbox;
  fileStore?: FileStore;
}

const BORDERS = readBorders(chooseDataFolder(process.env.SEOUL_DATA_DIR));
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const files = new Map<string, Buffer>();
  const { database, port = 0, codes = codeInbox(), fileStore = memoryFileStore(files) } = options;
  const clock = movableClock();
  const io = createSocketServer();
  const deps: Dependencies = {
    database,
    clock,
    events: socketEvents(io),
    secrets: secretsFrom('a secret for development and tests only'),
    mailer: codes.sender,
    smsGateway: codes.sender,
    fileStore,
    borders: BORDERS,
    log: pino({ level: 'error' }),
  };

  // A phone needs no CORS. The browser preview does.
  const app = express().use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }));
  // A slow test could otherwise reuse a connection at the moment that the server closes it.
  const server = createServer({ keepAliveTimeout: 5 * MINUTE }, app);
  acceptConnections(io.attach(server), deps);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  app.use('/dev', controls({ deps, url, codes })).use(createApp(deps));

  return {
    url,
    deps,
    clock,
    codes,
    files,
    visitor: clientOf(url),
    person: (role, details) => addPerson({ deps, url }, role, details),
    async runJobs() {
      for (const job of JOBS) await job(deps);
    },
    async stop() {
      const closed = io.close();
      server.closeAllConnections();
      await closed;
    },
  };
}
