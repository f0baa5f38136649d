import { once } from 'node:events';

import { activeDeal } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { chatEvents } from '../../../src/chat/chat.events';
import { market } from '../../support/market';
import { connect, connectWith } from '../../support/sockets';
import { DEEP, spoiltBodies } from './spoiling';

/** Writes the packet by hand, since the client could not encode every payload. */
async function emitJson({ io: { engine } }, name, json) {
  const answer = new Promise((resolve) =>
    engine.on('message', function onPacket(packet) {
      if (!packet.startsWith('31')) return;
      engine.off('message', onPacket);
      resolve(JSON.parse(packet.slice(2))[0]);
    }),
  );
  // 2 is an event and 3 its acknowledgement. The 1 pairs them.
  engine.write(`21["${name}",${json}]`);
  return answer;
}

describe.each(Object.keys(chatEvents))('the event %s', (name) => {
  test.each(['owner', 'sender', 'staff'])(
    'does not fail on a wrong type or an extreme value from the %s',
    async (who) => {
      const scene = { ...(await activeDeal(market)), staff: await market.person('staff') };
      const socket = await connect(scene[who]);

      for (const json of spoiltBodies({ chatId: scene.deal.chatId, body: 'Hi', clientId: 'a' })) {
        const { error } = await emitJson(socket, name, json);
        expect(error?.code, json.slice(0, 200)).not.toBe('server_fault');
      }
    },
  );

  test('is refused with a deeply nested payload', async () => {
    const socket = await connect(await market.person('consumer'));

    const answer = await emitJson(socket, name, `{"chatId":${DEEP}}`);

    expect(answer).toMatchObject({ error: { code: 'invalid_input' } });
  });

  test('is refused without a payload', async () => {
    const socket = await connect(await market.person('consumer'));

    expect(await socket.emitWithAck(name)).toMatchObject({ error: { code: 'invalid_input' } });
  });
});

test.each([
  ['a malformed packet', '2["message",'],
  ['an oversized packet', `2["message","${'a'.repeat(70_000)}"]`],
  ['a packet whose name is deeply nested', `2[${DEEP}]`],
])('%s ends the connection', async (_flaw, packet) => {
  const socket = await connect(await market.person('consumer'));

  socket.io.engine.write(packet);

  const [reason] = await once(socket, 'disconnect');
  expect(reason).toMatch(/^transport/);
});

test.each(['error', 'constructor', 'unknown'])('an event named %s is ignored', async (name) => {
  const socket = await connect(await market.person('consumer'));

  socket.emit(name, {});

  expect(await socket.heard()).toEqual([]);
});

test.each([[null], [1], [['a']], [{ toString: 1 }], ['a.b.c']])(
  'the token %j is refused',
  async (token) => {
    await expect(connectWith(token)).rejects.toMatchObject({ data: { code: 'signed_out' } });
  },
);
