import { expect, test } from 'vitest';

import { production, startServer } from './support/production';

test('with no command, the operator program prints its usage and ends', async () => {
  const outcome = await production.run('operator');

  expect(outcome).toEqual({ exitCode: 1, output: expect.stringMatching(/^Usage:/) });
});

test('a command prints what it did, and nothing else', async () => {
  const server = await startServer();
  const { email } = await server.person('consumer', { displayName: '김민아' });

  const outcome = await production.run('operator', ['grant-role', email, 'staff']);

  expect(outcome).toEqual({ exitCode: 0, output: '김민아 now has the role staff.' });
});

test("a command's notification reaches an open app", async () => {
  const server = await startServer();
  const member = await server.person('consumer');
  const socket = await server.connect(member);

  await production.run('operator', ['grant-plus', member.email, '1']);

  await expect.poll(() => socket.received('notification:new')).toHaveLength(1);
});
