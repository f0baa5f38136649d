import { DAY } from '@naranhi/domain/common/time';
import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneRequest, sellRequest } from '@naranhi/domain/test/builders';
import { activeDeal, close, post, requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';

async function browseAs(role, details) {
  const viewer = await market.person(role, details);
  return (await viewer.call(requestsApi.browse)).items;
}

async function postModels(...models) {
  for (const model of models) await post(await market.person('consumer'), phoneRequest({ model }));
}

const modelsIn = ({ items }) => items.map(({ phoneFields }) => phoneFields.model);

test('requests come newest first', async () => {
  await postModels('A', 'B', 'C');
  const seller = await market.person('phone_seller');

  expect(modelsIn(await seller.call(requestsApi.browse))).toEqual(['C', 'B', 'A']);
});

test('a request posted between two pages makes none repeat or go missing', async () => {
  await postModels('A', 'B', 'C');
  const seller = await market.person('phone_seller');
  const first = await seller.call(requestsApi.browse, { query: { limit: 2 } });
  await postModels('D');

  const second = await seller.call(requestsApi.browse, { query: { cursor: first.nextCursor } });

  expect([first, second].map(modelsIn)).toEqual([['C', 'B'], ['A']]);
});

test('a last page that is exactly full leads to no other', async () => {
  await postModels('A', 'B');
  const seller = await market.person('phone_seller');

  const { nextCursor } = await seller.call(requestsApi.browse, { query: { limit: 2 } });

  expect(nextCursor).toBeNull();
});

test('my own requests are left out', async () => {
  const owner = await market.person('consumer');
  await post(owner, sellRequest());

  expect((await owner.call(requestsApi.browse)).items).toEqual([]);
});

test.each([
  ['consumer', 0],
  ['agent', 1],
])('of a request for agents only, the %s finds %i', async (role, count) => {
  await post(await market.person('consumer'), sellRequest({}, { directVisible: false }));

  expect(await browseAs(role)).toHaveLength(count);
});

test.each(['pending', 'rejected'])('a %s professional may browse', async (verification) => {
  await postModels('A');

  expect(await browseAs('phone_seller', { verification })).toHaveLength(1);
});

test('a closed request is left out', async () => {
  const { owner, request } = await requestWithOffers(market);
  await close(owner, request);

  expect(await browseAs('phone_seller')).toEqual([]);
});

test('a request with a selected offer is left out', async () => {
  await activeDeal(market);

  expect(await browseAs('phone_seller')).toEqual([]);
});

test('a request past its expiry is left out before the job has run', async () => {
  await postModels('A');
  market.clock.advance(14 * DAY);

  expect(await browseAs('phone_seller')).toEqual([]);
});

test('the list marks the request that I answered, and no other', async () => {
  const { sender, offer } = await requestWithOffers(market);
  await requestWithOffers(market);

  const { items } = await sender.call(requestsApi.browse);

  expect(items.map(({ myOffer }) => myOffer)).toEqual([null, { id: offer.id, status: 'sent' }]);
});
