import { activeDeal } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { MAX_WAITING_EVENTS } from '../../src/events/connections';
import { holdTable, startServer } from './support/production';

/** A socket with as many events waiting as it may have, behind a message that is held up. */
async function fullSocket() {
  const server = await startServer();
  const { owner, deal } = await activeDeal(server);
  const socket = await server.connect(owner);
  const join = () => socket.emitWithAck('join', { chatId: deal.chatId });

  const hold = await holdTable('messages');
  const first = socket.emitWithAck('message', { chatId: deal.chatId, body: 'Hello' });
  for (let waiting = 1; waiting < MAX_WAITING_EVENTS; waiting++) socket.emit('join', {});
  return { join, hold, first };
}

test('a socket with too many events waiting has the next refused at once', async () => {
  const { join, hold, first } = await fullSocket();

  const answer = await join().finally(hold.release);
  await first;

  expect(answer).toMatchObject({ ok: false, error: { code: 'too_many_calls' } });
});

test('a full socket is served again as soon as one event has been answered', async () => {
  const { join, hold, first } = await fullSocket();
  hold.release();
  await first;

  expect(await join()).toEqual({ ok: true, lastSeq: 1 });
});
