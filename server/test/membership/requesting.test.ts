import { randomUUID } from 'node:crypto';

import { membershipApi } from '@naranhi/domain/membership/api';
import {
  askForPlus,
  decline,
  grant,
  historyOf,
  membershipOf,
  pendingPlusRequest,
} from '@naranhi/domain/test/membership/steps';
import { deleteAccount } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

const withdraw = (member, { id }) => member.call(membershipApi.withdraw, { id });

test('a request for Plus waits for staff, and changes no tier', async () => {
  const member = await market.person('consumer');

  const request = await askForPlus(member, 3);

  expect(await membershipOf(member)).toMatchObject({
    tier: 'free',
    pendingRequest: { id: request.id, months: 3 },
  });
});

test("a staff member's open console hears of a new request", async () => {
  const socket = await connect(await market.person('staff'));

  await askForPlus(await market.person('consumer'));

  expect(await socket.heard('mine:changed')).toHaveLength(1);
});

test.each(['agent', 'phone_seller', 'provider', 'staff', 'moderator'])(
  'membership is not offered to the role %s',
  async (role) => {
    const person = await market.person(role);

    const outcomes = await outcomesOf([membershipOf(person), askForPlus(person)]);

    expect(outcomes).toEqual(['wrong_role', 'wrong_role']);
  },
);

test.each([0, 2, '3'])('%j is not a term that can be asked for', async (months) => {
  const refusal = await refusalOf(askForPlus(await market.person('consumer'), months));

  expect(refusal).toMatchObject({ status: 422, fields: { months: { code: 'invalid_value' } } });
});

test('of two requests at once, one waits and the other is refused', async () => {
  const member = await market.person('consumer');

  const outcomes = await outcomesOf([askForPlus(member), askForPlus(member)]);

  expect(outcomes.sort()).toEqual(['ok', 'plus_request_pending']);
});

test('a retried request gives the first', async () => {
  const member = await market.person('consumer');
  const input = { body: { months: 1 }, idempotencyKey: 'one tap' };
  const first = await member.call(membershipApi.request, input);

  expect(await member.call(membershipApi.request, input)).toEqual(first);
});

test('withdrawing takes the request out of the queue', async () => {
  const { member, request, staff } = await pendingPlusRequest(market);

  await withdraw(member, request);

  expect((await staff.call(membershipApi.queue)).items).toEqual([]);
});

test('a retried withdrawal is recorded once', async () => {
  const { member, request } = await pendingPlusRequest(market);
  await withdraw(member, request);

  await withdraw(member, request);

  expect(await historyOf(member)).toMatchObject([{ kind: 'withdrawn' }, { kind: 'requested' }]);
});

test('a late retry of a withdrawal leaves a newer request waiting', async () => {
  const { member, request } = await pendingPlusRequest(market);
  await withdraw(member, request);
  const newer = await askForPlus(member);

  await withdraw(member, request);

  expect((await membershipOf(member)).pendingRequest).toEqual(newer);
});

test('a granted request cannot be withdrawn', async () => {
  const { member, request, staff } = await pendingPlusRequest(market);
  await grant(staff, request);

  const refusal = await refusalOf(withdraw(member, request));

  expect(refusal).toMatchObject({ status: 409, code: 'plus_request_granted' });
});

test("to another consumer, someone's request is as missing as one that never was", async () => {
  const { request } = await pendingPlusRequest(market);
  const other = await market.person('consumer');

  const outcomes = await outcomesOf([
    withdraw(other, request),
    withdraw(other, { id: randomUUID() }),
  ]);

  expect(outcomes).toEqual(['not_found', 'not_found']);
});

test('deleting the account takes its request out of the queue', async () => {
  const { member, staff } = await pendingPlusRequest(market);

  await deleteAccount(member);

  expect((await staff.call(membershipApi.queue)).items).toEqual([]);
});

test('someone who was declined can ask again', async () => {
  const { member, request, staff } = await pendingPlusRequest(market);
  await decline(staff, request);

  const again = await askForPlus(member);

  expect((await membershipOf(member)).pendingRequest).toEqual(again);
});

test('the history lists every change, newest first', async () => {
  const { member, request, staff } = await pendingPlusRequest(market);
  await decline(staff, request, 'Post a request first.');
  await grant(staff, await askForPlus(member, 12), 3);
  await member.call(membershipApi.leave);

  expect(await historyOf(member)).toMatchObject([
    { kind: 'left' },
    { kind: 'granted', months: 3 },
    { kind: 'requested', months: 12 },
    { kind: 'declined', reason: 'Post a request first.' },
    { kind: 'requested', months: 1 },
  ]);
});

test("the history holds nobody else's changes", async () => {
  await pendingPlusRequest(market);

  expect(await historyOf(await market.person('consumer'))).toEqual([]);
});
