import { chatApi } from '@naranhi/domain/chat/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import { activeDeal } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

async function chat() {
  const scene = await activeDeal(market, { offers: [phoneOffer(), phoneOffer()] });
  const { chatId } = scene.deal;
  const ownerSocket = await connect(scene.owner);
  return {
    ...scene,
    chatId,
    ownerSocket,
    declined: scene.senders[1],
    say: (body, { by = ownerSocket, clientId } = {}) =>
      by.emitWithAck('message', { chatId, body, clientId }),
    read: (query, reader = scene.sender) => reader.call(chatApi.messages, { id: chatId, query }),
  };
}

const seqsOf = ({ items }) => items.map(({ seq }) => seq);

test.each(['owner', 'sender'])("the owner's message reaches the %s's open app", async (party) => {
  const scene = await chat();
  const socket = await connect(scene[party]);

  await scene.say('Could I come on Saturday?');

  expect(await socket.heard('message:new')).toMatchObject([
    { seq: 1, body: 'Could I come on Saturday?' },
  ]);
});

test('a message needs no acknowledgement callback', async () => {
  const { ownerSocket, chatId } = await chat();

  ownerSocket.emit('message', { chatId, body: 'Hello' });

  expect(await ownerSocket.heard('message:new')).toHaveLength(1);
});

test('joining says how far the chat has got', async () => {
  const { say, ownerSocket, chatId } = await chat();
  await say('Hello');

  expect(await ownerSocket.emitWithAck('join', { chatId })).toEqual({ ok: true, lastSeq: 1 });
});

test('resending with the same client id makes no second message', async () => {
  const { say, read } = await chat();

  await say('Hello', { clientId: 'a' });
  await say('Hello', { clientId: 'a' });

  expect(seqsOf(await read())).toEqual([1]);
});

test('messages sent at once from both sides are numbered without a gap', async () => {
  const { say, read, sender, ownerSocket } = await chat();
  const sockets = [ownerSocket, await connect(sender)];
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);

  await Promise.all(numbers.map((number) => say('Hello', { by: sockets[number % 2] })));

  expect(seqsOf(await read({ after: 0 }))).toEqual(numbers);
});

test("a party's text comes back as it was written", async () => {
  const { say, read } = await chat();
  const body = `'); DROP TABLE messages; -- <b>010-1234-5678</b> 🙂`;

  await say(body);

  expect((await read()).items[0].body).toBe(body);
});

test.each([
  ['empty', '  ', 'required'],
  ['too long', 'a'.repeat(2001), 'too_long'],
])('a message that is %s is refused', async (_, body, code) => {
  const { say } = await chat();

  expect(await say(body)).toMatchObject({ ok: false, error: { fields: { body: { code } } } });
});

test('a cancelled deal takes no more messages', async () => {
  const { say, owner, deal } = await chat();
  await owner.call(dealsApi.cancel, { id: deal.id, body: { reason: 'Plans changed' } });

  expect(await say('Hello')).toMatchObject({ ok: false, error: { code: 'deal_cancelled' } });
});

test.each([
  [{ after: 3 }, [4, 5], null],
  [{ after: 0, limit: 2 }, [1, 2], '2'],
  [{ after: 5 }, [], null],
  [{ limit: 2 }, [4, 5], '4'],
  [{ before: 3, limit: 2 }, [1, 2], null],
])('of five messages, %j gives %j', async (query, seqs, nextCursor) => {
  const { say, read } = await chat();
  await Promise.all(['a', 'b', 'c', 'd', 'e'].map((body) => say(body)));

  const page = await read(query);

  expect([seqsOf(page), page.nextCursor]).toEqual([seqs, nextCursor]);
});

describe('someone who is not a party', () => {
  test.each(['join', 'message'])('is refused on %s', async (event) => {
    const { declined, chatId } = await chat();
    const socket = await connect(declined);

    const answer = await socket.emitWithAck(event, { chatId, body: 'Hello' });

    expect(answer).toMatchObject({ ok: false, error: { code: 'not_found' } });
  });

  test('hears nothing, even after trying to join', async () => {
    const { say, declined, chatId } = await chat();
    const socket = await connect(declined);
    await socket.emitWithAck('join', { chatId });

    await say('Hello');

    expect(await socket.heard()).toEqual([]);
  });

  test.each(['consumer', 'staff', 'moderator'])('cannot read as a %s', async (role) => {
    const { read } = await chat();

    expect(await refusalOf(read({}, await market.person(role)))).toMatchObject({ status: 404 });
  });
});

describe('unread counts', () => {
  const unreadOf = async (party) => (await party.call(dealsApi.mine)).items[0].unreadCount;

  test("only the other party's messages count", async () => {
    const { say, owner, sender } = await chat();

    await Promise.all([say('a'), say('b')]);

    expect([await unreadOf(owner), await unreadOf(sender)]).toEqual([0, 2]);
  });

  test('reading clears what has been sent, and nothing later', async () => {
    const { say, sender, chatId } = await chat();
    await say('a');

    await sender.call(chatApi.markRead, { id: chatId, body: { seq: 99 } });
    await say('b');

    expect(await unreadOf(sender)).toBe(1);
  });
});
