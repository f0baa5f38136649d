import { DAY } from '@naranhi/domain/common/time';
import { membershipApi } from '@naranhi/domain/membership/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  directOffer,
  findRequest,
  internetRequest,
  movingRequest,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { consumerWithOpen, membershipOf, plusFor } from '@naranhi/domain/test/membership/steps';
import { close, offerOn, post, select } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { changeSetting } from '../../src/settings/settings.actions';
import { repost, requestsOf } from '../requests/steps';
import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';

const slotsOf = async (owner) => (await membershipOf(owner)).slots;
const setLimit = (limit) => changeSetting(market.deps, 'freeOpenRequestLimit', limit);

describe('taking a slot', () => {
  test('a new consumer is on Free, with every slot free', async () => {
    expect(await membershipOf(await market.person('consumer'))).toEqual({
      tier: 'free',
      plusUntil: null,
      slots: { used: 0, limit: 3, nextFreeAt: null },
      allowances: {
        free: { openRequestLimit: 3, autoRepost: false },
        plus: { openRequestLimit: null, autoRepost: true },
      },
      pendingRequest: null,
    });
  });

  test('the meter counts the open requests, and says when the first frees its slot', async () => {
    const { owner, requests } = await consumerWithOpen(market, 2);

    expect(await slotsOf(owner)).toEqual({ used: 2, limit: 3, nextFreeAt: requests[0].expiresAt });
  });

  test('a fourth request on Free is refused, whatever the categories', async () => {
    const owner = await market.person('consumer');
    for (const terms of [findRequest(), internetRequest(), movingRequest()]) {
      await post(owner, terms);
    }

    expect(await refusalOf(post(owner, phoneRequest()))).toMatchObject({
      status: 403,
      code: 'request_limit',
      message: 'Close a request or upgrade membership.',
    });
  });

  test('Plus has no cap', async () => {
    const { owner } = await consumerWithOpen(market, 7, plusFor(30));

    expect(await slotsOf(owner)).toEqual({ used: 7, limit: null, nextFreeAt: null });
  });

  test('a repost needs a slot', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);
    await close(owner, requests[0]);
    await post(owner);

    expect(await refusalOf(repost(owner, requests[0]))).toMatchObject({ code: 'request_limit' });
  });

  test('editing needs no slot', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);

    const edited = await owner.call(requestsApi.edit, { id: requests[0].id, body: phoneRequest() });

    expect(edited.version).toBe(2);
  });

  test('sending an offer needs no slot', async () => {
    const { owner: buyer } = await consumerWithOpen(market, 3);
    const listing = await post(await market.person('consumer'), sellRequest());

    expect(await offerOn(listing, buyer, directOffer())).toMatchObject({ status: 'sent' });
  });

  test('20 simultaneous posts and reposts on Free leave exactly 3 open', async () => {
    const { owner, requests: expired } = await consumerWithOpen(market, 10, plusFor(1));
    market.clock.advance(14 * DAY);

    const outcomes = await outcomesOf(expired.flatMap((it) => [post(owner), repost(owner, it)]));

    expect(outcomes.filter((outcome) => outcome === 'request_limit')).toHaveLength(17);
    expect(await requestsOf(owner, 'open')).toHaveLength(3);
  });

  test('a post retried five times at once takes one slot', async () => {
    const owner = await market.person('consumer');
    const input = { body: phoneRequest(), idempotencyKey: 'one draft' };

    await Promise.all(Array.from({ length: 5 }, () => owner.call(requestsApi.post, input)));

    expect(await slotsOf(owner)).toMatchObject({ used: 1 });
  });

  test('retrying the post that took the last slot gives that request, not the limit', async () => {
    const { owner } = await consumerWithOpen(market, 2);
    const input = { body: phoneRequest(), idempotencyKey: 'one draft' };
    const third = await owner.call(requestsApi.post, input);

    expect(await owner.call(requestsApi.post, input)).toEqual(third);
  });
});

describe('freeing a slot', () => {
  test('closing frees a slot', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);

    await close(owner, requests[1]);

    expect(await post(owner)).toMatchObject({ status: 'open' });
  });

  test('selecting an offer frees a slot', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);
    const offer = await offerOn(requests[1], await market.person('phone_seller'));

    await select(owner, offer);

    expect(await post(owner)).toMatchObject({ status: 'open' });
  });

  test('a request holds its slot through its last day', async () => {
    const { owner } = await consumerWithOpen(market, 3);

    market.clock.advance(13.9 * DAY);

    expect(await refusalOf(post(owner))).toMatchObject({ code: 'request_limit' });
  });

  test('expiry frees a slot at the time that the meter gave, with no job run', async () => {
    const { owner } = await consumerWithOpen(market, 3);

    market.clock.set((await slotsOf(owner)).nextFreeAt);

    expect(await post(owner)).toMatchObject({ status: 'open' });
  });

  test('the meter leaves out an expired request, with no job run', async () => {
    const { owner } = await consumerWithOpen(market, 1);
    market.clock.advance(10 * DAY);
    const later = await post(owner);

    market.clock.advance(4 * DAY);

    expect(await slotsOf(owner)).toEqual({ used: 1, limit: 3, nextFreeAt: later.expiresAt });
  });
});

describe('over the limit', () => {
  test('Plus ends on time with no job run, and the meter reads 7 of 3', async () => {
    const { owner, requests } = await consumerWithOpen(market, 7, plusFor(2));

    market.clock.advance(2 * DAY);

    expect(await membershipOf(owner)).toMatchObject({
      tier: 'free',
      plusUntil: null,
      slots: { used: 7, limit: 3, nextFreeAt: requests[4].expiresAt },
    });
  });

  test('once Plus has ended a new request waits, with no job run', async () => {
    const { owner } = await consumerWithOpen(market, 3, plusFor(2));

    market.clock.advance(2 * DAY);

    expect(await refusalOf(post(owner))).toMatchObject({ code: 'request_limit' });
  });

  test('nothing closes when Plus ends', async () => {
    const { owner } = await consumerWithOpen(market, 7, plusFor(2));
    market.clock.advance(2 * DAY);

    await market.runJobs();

    expect(await requestsOf(owner, 'open')).toHaveLength(7);
  });

  test.each([
    [4, 'request_limit'],
    [5, 'ok'],
  ])('at 7 of 3, a post after closing %i is %s', async (closed, outcome) => {
    const { owner, requests } = await consumerWithOpen(market, 7, plusFor(30));
    await owner.call(membershipApi.leave);

    for (const request of requests.slice(0, closed)) await close(owner, request);

    expect(await outcomesOf([post(owner)])).toEqual([outcome]);
  });

  test('nothing closes when the limit is lowered', async () => {
    const { owner } = await consumerWithOpen(market, 3);

    await setLimit(1);
    await market.runJobs();

    expect(await slotsOf(owner)).toMatchObject({ used: 3, limit: 1 });
  });

  test('a lowered limit holds for the very next post', async () => {
    const { owner } = await consumerWithOpen(market, 1);

    await setLimit(1);

    expect(await refusalOf(post(owner))).toMatchObject({ code: 'request_limit' });
  });

  test('under a lowered limit, posting resumes once enough requests have expired', async () => {
    const { owner, requests } = await consumerWithOpen(market, 3);
    await setLimit(1);

    market.clock.set(requests[2].expiresAt);

    expect(await post(owner)).toMatchObject({ status: 'open' });
  });

  test('a raised limit holds for the very next post', async () => {
    const { owner } = await consumerWithOpen(market, 3);

    await setLimit(4);

    expect(await post(owner)).toMatchObject({ status: 'open' });
  });
});
