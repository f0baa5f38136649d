import { DAY } from '@naranhi/domain/common/time';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import { close, openRequest, post, requestWithOffers, withdraw } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { read, requestsOf } from './steps';

const twoOffers = {
  offers: [
    phoneOffer({ priceKrw: 600_000, monthlyFeeKrw: 50_000 }),
    phoneOffer({ priceKrw: 300_000, monthlyFeeKrw: 65_000 }),
  ],
};

test("my requests leave out everyone else's", async () => {
  const { owner, request } = await openRequest(market);
  await openRequest(market);

  expect(await requestsOf(owner)).toEqual([request]);
});

test('my requests come newest first, a page at a time', async () => {
  const owner = await market.person('consumer');
  const [oldest, middle, newest] = [await post(owner), await post(owner), await post(owner)];

  const first = await owner.call(requestsApi.mine, { query: { limit: 2 } });
  const second = await owner.call(requestsApi.mine, { query: { cursor: first.nextCursor } });

  expect(first.items).toEqual([newest, middle]);
  expect(second).toEqual({ items: [oldest], nextCursor: null });
});

test.each([
  ['open', ['open']],
  ['past', ['closed', 'expired']],
])('my %s requests are those that are %j', async (state, statuses) => {
  const { owner } = await openRequest(market);
  market.clock.advance(14 * DAY);
  await close(owner, await post(owner));
  await post(owner);

  const requests = await requestsOf(owner, state);

  expect(requests.map(({ status }) => status)).toEqual(statuses);
});

test('offers that the owner has not seen are counted as new', async () => {
  const { owner } = await requestWithOffers(market, twoOffers);

  expect(await requestsOf(owner)).toMatchObject([{ offerCount: 2, newOfferCount: 2 }]);
});

test('an offer that came after the last one seen is still new', async () => {
  const { owner, request, offers } = await requestWithOffers(market, twoOffers);

  await owner.call(offersApi.markSeen, { id: request.id, body: { upTo: offers[0].createdAt } });

  expect(await read(owner, request)).toMatchObject({ offerCount: 2, newOfferCount: 1 });
});

test('a withdrawn offer is not counted', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market, twoOffers);

  await withdraw(sender, offer);

  expect(await read(owner, request)).toMatchObject({ offerCount: 1, newOfferCount: 1 });
});

test('an expired request has no new offers', async () => {
  const { owner, request } = await requestWithOffers(market);
  market.clock.advance(14 * DAY);

  expect((await read(owner, request)).newOfferCount).toBe(0);
});

test('the lowest phone offer goes by its total, not its device price', async () => {
  const { owner, request } = await requestWithOffers(market, twoOffers);

  expect((await read(owner, request)).lowestOfferKrw).toBe(1_800_000);
});
