import { randomUUID } from 'node:crypto';

import { accountsApi } from '@naranhi/domain/accounts/api';
import { DAY } from '@naranhi/domain/common/time';
import { membershipApi } from '@naranhi/domain/membership/api';
import {
  askForPlus,
  consumerWithOpen,
  decline,
  grant,
  historyOf,
  membershipOf,
  pendingPlusRequest,
  plusFor,
} from '@naranhi/domain/test/membership/steps';
import { noticesOf, post } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

describe('the queue', () => {
  test('staff see a consumer under an alias, with no name or contact', async () => {
    const { owner } = await consumerWithOpen(market, 2, plusFor(5));
    const request = await askForPlus(owner, 3);
    const staff = await market.person('staff');

    const { items } = await staff.call(membershipApi.queue);

    expect(items).toEqual([
      {
        id: request.id,
        alias: expect.stringMatching(/^Customer #\d{4}$/),
        months: 3,
        createdAt: request.createdAt,
        tier: 'plus',
        plusUntil: owner.plusUntil,
        openRequestCount: 2,
        joinedAt: owner.createdAt,
      },
    ]);
  });

  test('the longest wait comes first, page after page', async () => {
    const { request: first, staff } = await pendingPlusRequest(market);
    const { request: second } = await pendingPlusRequest(market);

    const page = await staff.call(membershipApi.queue, { query: { limit: 1 } });
    const next = await staff.call(membershipApi.queue, { query: { cursor: page.nextCursor } });

    expect([page.items, next.items]).toMatchObject([[first], [second]]);
  });

  test.each(['consumer', 'agent', 'moderator'])('the role %s cannot work it', async (role) => {
    const { request } = await pendingPlusRequest(market);
    const person = await market.person(role);

    const outcomes = await outcomesOf([
      person.call(membershipApi.queue),
      grant(person, request),
      decline(person, request),
    ]);

    expect(outcomes).toEqual(['wrong_role', 'wrong_role', 'wrong_role']);
  });

  test.each([
    ['granted', grant],
    ['declined', decline],
  ])('a %s request leaves it', async (_outcome, decide) => {
    const { request, staff } = await pendingPlusRequest(market);

    await decide(staff, request);

    expect((await staff.call(membershipApi.queue)).items).toEqual([]);
  });
});

describe('granting', () => {
  test.each([
    [1, '2031-02-28'],
    [3, '2031-04-30'],
    [12, '2032-01-31'],
  ])('%i months granted on 31 January 2031 run until %s', async (months, lastDay) => {
    market.clock.set('2031-01-31T03:00:00.000Z');
    const { member, request, staff } = await pendingPlusRequest(market);

    await grant(staff, request, months);

    expect((await membershipOf(member)).plusUntil).toContain(lastDay);
  });

  test('a fourth request goes through at once, with no new sign-in', async () => {
    const { owner } = await consumerWithOpen(market, 3);

    await grant(await market.person('staff'), await askForPlus(owner));

    expect(await post(owner)).toMatchObject({ status: 'open' });
  });

  test('the account shows the new tier', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);

    await grant(staff, request);

    expect(await member.call(accountsApi.me)).toMatchObject({ membership: 'plus' });
  });

  test("the member's open app is told, with the end date", async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    const socket = await connect(member);

    await grant(staff, request);

    const { plusUntil } = await membershipOf(member);
    expect(await socket.heard('notification:new')).toMatchObject([
      { kind: 'plus_granted', link: { to: 'membership' }, values: { at: plusUntil } },
    ]);
  });

  test('renewing adds to the time left', async () => {
    market.clock.set('2031-03-01T03:00:00.000Z');
    const { member, request, staff } = await pendingPlusRequest(market, {
      plusUntil: '2031-03-20T01:00:00.000Z',
    });

    await grant(staff, request, 3);

    expect((await membershipOf(member)).plusUntil).toBe('2031-06-20T01:00:00.000Z');
  });

  test('a renewal granted after the end records the lapse, with no job run', async () => {
    const { member, request, staff } = await pendingPlusRequest(market, plusFor(1));
    market.clock.advance(2 * DAY);

    await grant(staff, request);

    expect(await historyOf(member)).toMatchObject([
      { kind: 'granted' },
      { kind: 'lapsed', createdAt: member.plusUntil },
      { kind: 'requested' },
    ]);
  });

  test('only 1, 3 and 12 months can be granted', async () => {
    const { request, staff } = await pendingPlusRequest(market);

    expect(await refusalOf(grant(staff, request, 6))).toMatchObject({ status: 422 });
  });

  test('a request that never was cannot be granted', async () => {
    const refusal = await refusalOf(grant(await market.person('staff'), { id: randomUUID() }));

    expect(refusal.status).toBe(404);
  });

  test('a withdrawn request cannot be granted', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    await member.call(membershipApi.withdraw, { id: request.id });

    const refusal = await refusalOf(grant(staff, request));

    expect(refusal).toMatchObject({ status: 409, code: 'plus_request_withdrawn' });
  });

  test('two staff granting at once add one term', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    const colleague = await market.person('staff');

    const outcomes = await outcomesOf([grant(staff, request), grant(colleague, request)]);

    expect(outcomes.sort()).toEqual(['ok', 'plus_request_granted']);
    expect(await historyOf(member)).toMatchObject([{ kind: 'granted' }, { kind: 'requested' }]);
  });
});

describe('declining', () => {
  test('the consumer is told the reason', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);

    await decline(staff, request, '먼저 요청을 올려 보세요.');

    expect(await noticesOf(member)).toMatchObject([
      { kind: 'plus_declined', values: { reason: '먼저 요청을 올려 보세요.' } },
    ]);
  });

  test('it needs a reason', async () => {
    const { request, staff } = await pendingPlusRequest(market);

    const refusal = await refusalOf(decline(staff, request, '  '));

    expect(refusal).toMatchObject({ status: 422, fields: { reason: { code: 'required' } } });
  });

  test('a declined renewal keeps the time left', async () => {
    const { member, request, staff } = await pendingPlusRequest(market, plusFor(5));

    await decline(staff, request);

    expect(await membershipOf(member)).toMatchObject({ tier: 'plus', plusUntil: member.plusUntil });
  });

  test('a grant and a decline at once give the consumer one answer', async () => {
    const { member, request, staff } = await pendingPlusRequest(market);
    const colleague = await market.person('staff');

    await outcomesOf([grant(staff, request), decline(colleague, request)]);

    expect(await noticesOf(member)).toHaveLength(1);
  });
});
