import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, readCase } from '@naranhi/domain/test/brokerageSteps';
import { deleteAccount } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';
import { countsOf } from './support';

const writeToStaff = (client, id) =>
  client.call(brokerageApi.write, { id, body: { side: 'owner', body: 'Thank you' } });

test.each([
  ['staff are told when a party to a live case deletes their account', 'contract', [1]],
  ['staff are not told when the case was already done', 'done', [0]],
])('%s', async (_, stage, counts) => {
  const { client, staff } = await caseAt(market, stage);

  await deleteAccount(client);

  expect(await countsOf('case_party_left', [staff])).toEqual(counts);
});

test('a signed case goes on for the party who stays', async () => {
  const { id, client, other } = await caseAt(market, 'contract');

  await deleteAccount(client);

  expect(await readCase(other, id)).toMatchObject({ stage: 'contract', seat: 'otherParty' });
});

test('what a deleted account wrote to staff is erased', async () => {
  const { id, client } = await caseAt(market, 'done');
  const message = await writeToStaff(client, id);

  await deleteAccount(client);

  expect(await market.deps.database.caseMessages.find(message.id)).toBeUndefined();
});

test('a departing staff member’s cases go back to the queue', async () => {
  const { id, client, staff } = await caseAt(market, 'contract');

  await deleteAccount(staff);

  expect((await readCase(client, id)).staffId).toBeNull();
});

test.each([
  ['deleted their account', deleteAccount],
  ['become a moderator', ({ email }) => operator('grant-role', email, 'moderator')],
])('all staff hear of a message on a done case whose assignee has %s', async (_, leave) => {
  const { id, client, staff } = await caseAt(market, 'done');
  const colleagues = [await market.person('staff'), await market.person('staff')];
  await leave(staff);

  await writeToStaff(client, id);

  expect(await countsOf('case_message', colleagues)).toEqual([1, 1]);
});

test('a message that a departed assignee left unread does not silence the next', async () => {
  const { id, client, staff } = await caseAt(market, 'done');
  const colleague = await market.person('staff');
  await writeToStaff(client, id);
  await deleteAccount(staff);

  await writeToStaff(client, id);

  expect(await countsOf('case_message', [colleague])).toEqual([1]);
});
