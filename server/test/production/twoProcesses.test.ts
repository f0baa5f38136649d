import { once } from 'node:events';

import { authApi } from '@naranhi/domain/accounts/api';
import { MAX_BODY_LENGTH } from '@naranhi/domain/chat/message';
import { activeDeal, noticesOf, post } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { production, startServer } from './support/production';

const startTwoServers = () => Promise.all([startServer(), startServer()]);

/** A deal whose owner is connected to one process, and whose seller to the other. */
async function chatAcrossProcesses() {
  const [first, second] = await startTwoServers();
  const { owner, sender, deal } = await activeDeal(first);
  const sockets = [await first.connect(owner), await second.connect(sender)];
  return {
    servers: [first, second],
    sockets,
    say: (body) => sockets[0].emitWithAck('message', { chatId: deal.chatId, body }),
    heard: () => sockets[1].received('message:new').map(({ body }) => body),
  };
}

test('a message reaches a party on the other process', async () => {
  const { say, heard } = await chatAcrossProcesses();

  await say('토요일에 가도 될까요?');

  await expect.poll(heard).toEqual(['토요일에 가도 될까요?']);
});

test('a message too large for one PostgreSQL notification reaches the other process', async () => {
  const { say, heard } = await chatAcrossProcesses();
  // JSON spends six bytes on each of these.
  const body = '\u0001'.repeat(MAX_BODY_LENGTH);

  await say(body);

  await expect.poll(heard).toEqual([body]);
});

test('signing out on one process ends the socket on the other', async () => {
  const [first, second] = await startTwoServers();
  const person = await first.person('consumer');
  const ending = once(await second.connect(person), 'disconnect');

  await person.call(authApi.signOut, { body: await person.tokens() });

  expect(await ending).toContain('io server disconnect');
});

test('calls to both processes count towards one limit', async () => {
  const servers = await startTwoServers();
  // A code that could not be sent needs no wait before the next, but is one of the ten an hour.
  const ask = ({ visitor }) => visitor.http.post('/auth/code', { phone: '010-2345-6789' });
  for (let call = 0; call < 10; call++) await ask(servers[call % 2]);

  expect(await ask(servers[0])).toMatchObject({ status: 429 });
});

test('a request that both processes find overdue expires once', async () => {
  const earlier = await startServer();
  const owners = await Promise.all(Array.from({ length: 20 }, () => earlier.person('consumer')));
  await Promise.all(owners.map((owner) => post(owner)));
  await production.pool.query('UPDATE requests SET expires_at = now()');

  const servers = await startTwoServers();
  // A server does a round of timed work on starting, and finishes it before stopping.
  await Promise.all(servers.map((server) => server.stop()));

  for (const owner of owners) await expect.poll(() => noticesOf(owner)).toHaveLength(1);
});

describe('after the database drops every connection', () => {
  async function dropConnections({ sockets }) {
    const reconnections = sockets.map((socket) => once(socket, 'connect'));
    await production.pool.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    await Promise.all(reconnections);
  }

  test('apps are made to reconnect, and from then on hear the other process again', async () => {
    const chat = await chatAcrossProcesses();
    await dropConnections(chat);

    await chat.say('Are you still there?');

    await expect.poll(chat.heard).toEqual(['Are you still there?']);
  });

  test('a server still stops cleanly', async () => {
    const chat = await chatAcrossProcesses();
    await dropConnections(chat);

    expect(await chat.servers[0].stop()).toBe(0);
  });
});
