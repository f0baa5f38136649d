import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, readCase, saleByAgent, waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { countsOf } from './support';

const write = (sender, id, side, body = 'Hello') =>
  sender.call(brokerageApi.write, { id, body: { side, body } });
const read = (reader, id, side) => reader.call(brokerageApi.messages, { id, query: { side } });
const markRead = (reader, id, side) => reader.call(brokerageApi.markRead, { id, body: { side } });

async function unreadOf(viewer, id) {
  return (await readCase(viewer, id)).threads.map(({ unreadCount }) => unreadCount);
}

test('a party and staff read each other, newest first', async () => {
  const { id, client, staff } = await caseAt(market, 'visit');
  await write(client, id, 'owner', 'Is Saturday possible?');
  await write(staff, id, 'owner', 'Yes, at two.');

  expect((await read(client, id, 'owner')).items).toMatchObject([
    { body: 'Yes, at two.', staffAlias: expect.stringMatching(/^Staff #/) },
    { body: 'Is Saturday possible?', staffAlias: null },
  ]);
});

test('a client can give staff a legal scrivener’s number', async () => {
  const { id, client, staff } = await caseAt(market, 'visit');
  const body = '법무사님 번호는 010-1234-5678이에요.';

  await write(client, id, 'owner', body);

  expect((await read(staff, id, 'owner')).items).toMatchObject([{ body }]);
});

test('the client can write before any staff member has the case', async () => {
  const { id, client, staff } = await waitingCase(market);

  await write(client, id, 'owner');

  expect(await unreadOf(staff, id)).toEqual([1, 0]);
});

test('one party’s messages are not in the other’s thread', async () => {
  const { id, client, other } = await caseAt(market, 'visit');

  await write(client, id, 'owner');

  expect((await read(other, id, 'offerer')).items).toEqual([]);
});

test.each([
  ['read', read],
  ['write in', write],
])('a party cannot %s the other’s thread', async (_, use) => {
  const { id, other } = await caseAt(market, 'visit');

  expect((await refusalOf(use(other, id, 'owner'))).status).toBe(404);
});

test('a replaced agent has no thread', async () => {
  const { id, other: agent } = await caseAt(market, 'visit', saleByAgent());

  expect((await refusalOf(write(agent, id, 'offerer'))).status).toBe(404);
});

test('a colleague cannot answer for the assignee', async () => {
  const { id } = await caseAt(market, 'visit');

  expect((await refusalOf(write(await market.person('staff'), id, 'owner'))).code).toBe(
    'not_assignee',
  );
});

test('a cancelled case takes no more messages', async () => {
  const { id, client } = await caseAt(market, 'cancelled');

  expect((await refusalOf(write(client, id, 'owner'))).code).toBe('case_cancelled');
});

test('a run of unread messages makes one notification', async () => {
  const { id, client, staff } = await caseAt(market, 'visit');

  await write(client, id, 'owner');
  await write(client, id, 'owner');

  expect(await countsOf('case_message', [staff])).toEqual([1]);
});

test('reading a thread clears its count', async () => {
  const { id, client, staff } = await caseAt(market, 'visit');
  await write(staff, id, 'owner');

  await markRead(client, id, 'owner');

  expect(await unreadOf(client, id)).toEqual([0]);
});

test('a colleague’s look leaves a message unread for the assignee', async () => {
  const { id, client, staff } = await caseAt(market, 'visit');
  await write(client, id, 'owner');

  await markRead(await market.person('staff'), id, 'owner');

  expect(await unreadOf(staff, id)).toEqual([1, 0]);
});

test('a message that is sent twice arrives once', async () => {
  const { id, client } = await caseAt(market, 'visit');
  const input = { id, body: { side: 'owner', body: 'Hello' }, idempotencyKey: 'once' };

  await Promise.all([
    client.call(brokerageApi.write, input),
    client.call(brokerageApi.write, input),
  ]);

  expect((await read(client, id, 'owner')).items).toHaveLength(1);
});
