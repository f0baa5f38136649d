import {
  historyOf,
  membershipOf,
  pendingPlusRequest,
  plusFor,
} from '@naranhi/domain/test/membership/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';
import { connect } from '../support/sockets';

test('grant-plus puts a consumer on Plus', async () => {
  const member = await market.person('consumer');

  await operator('grant-plus', member.email, '3');

  expect(await membershipOf(member)).toMatchObject({ tier: 'plus' });
});

test("grant-plus adds to the time left, and prints the end on Seoul's clock", async () => {
  market.clock.set('2031-03-01T03:00:00.000Z');
  const details = { displayName: '김서연', plusUntil: '2031-03-20T16:30:00.000Z' };
  const member = await market.person('consumer', details);

  const { output } = await operator('grant-plus', member.phone, '1');

  expect(output).toBe('김서연 is on Plus until 2031-04-21 01:30 in Seoul.');
});

test('grant-plus answers a request that was waiting', async () => {
  const { member } = await pendingPlusRequest(market);

  await operator('grant-plus', member.email, '1');

  expect((await membershipOf(member)).pendingRequest).toBeNull();
});

test.each(['2', '0', 'three', ''])('grant-plus refuses "%s" months', async (months) => {
  const member = await market.person('consumer');

  const result = await operator('grant-plus', member.email, months);

  expect(result).toEqual({ succeeded: false, output: expect.stringContaining('1, 3, 12') });
});

test('grant-plus refuses someone who posts no requests', async () => {
  const agent = await market.person('agent', { displayName: '박중개' });

  const result = await operator('grant-plus', agent.email, '1');

  expect(result).toEqual({
    succeeded: false,
    output: 'Plus is for consumers, and 박중개 is not one.',
  });
});

test('end-plus puts a member on Free', async () => {
  const member = await market.person('consumer', plusFor(30));

  await operator('end-plus', member.email);

  expect(await membershipOf(member)).toMatchObject({ tier: 'free' });
});

test("an operator's changes go into the member's history", async () => {
  const member = await market.person('consumer');
  await operator('grant-plus', member.email, '3');
  const { plusUntil } = await membershipOf(member);

  await operator('end-plus', member.email);

  expect(await historyOf(member)).toMatchObject([
    { kind: 'revoked' },
    { kind: 'granted', months: 3, plusUntil },
  ]);
});

test("end-plus tells the member's open app", async () => {
  const member = await market.person('consumer', plusFor(30));
  const socket = await connect(member);

  await operator('end-plus', member.email);

  expect(await socket.heard('notification:new')).toMatchObject([{ kind: 'plus_ended' }]);
});

test('end-plus refuses someone who is on Free', async () => {
  const consumer = await market.person('consumer');

  const result = await operator('end-plus', consumer.email);

  expect(result).toEqual({ succeeded: false, output: 'This account is not on Plus.' });
});
