// Importing this gives each test the built server's programs, on a database of the file's own.
import { once } from 'node:events';

import { clientOf } from '@naranhi/dev/client';
import { createThrowawayDatabase } from '@naranhi/dev/localDatabase';
import { addPerson } from '@naranhi/dev/people';
import { install } from '@naranhi/dev/production/installation';
import { io } from 'socket.io-client';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';

export let production;
let database;

beforeAll(async () => {
  database = await createThrowawayDatabase();
});
beforeEach(async () => {
  production = await install(database.url);
});
afterEach(() => production.close());
afterAll(() => database.drop());

/** A server process that the shared steps can use as their `market`. */
export async function startServer(settings) {
  const server = await production.startServer(settings);
  const { url } = server;
  return {
    ...server,
    visitor: clientOf(url),
    person: (role, details) => addPerson({ deps: production.deps, url }, role, details),
    connect: (person) => connect(url, person),
  };
}

/** A socket that reconnects as the app's does, and remembers what it receives. */
async function connect(url, person) {
  const { accessToken: token } = await person.tokens();
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnectionDelay: 50 });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await once(socket, 'connect');

  return Object.assign(socket, {
    received: (name) => events.filter((it) => it.name === name).map(({ payload }) => payload),
  });
}

/** Makes every write to the table wait, until `release` is called. */
export async function holdTable(table) {
  const client = await production.pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE`);
  const waiters = `SELECT FROM pg_locks WHERE relation = '${table}'::regclass AND NOT granted`;

  return {
    untilAwaited: () =>
      expect.poll(async () => (await client.query(waiters)).rowCount).toBeGreaterThan(0),
    release: () => client.release(true),
  };
}
