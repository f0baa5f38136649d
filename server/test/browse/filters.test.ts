import { EOK } from '@naranhi/domain/common/money';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { requestsApi } from '@naranhi/domain/requests/api';
import { findRequest, phoneRequest, sellRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const MAPO = { district: '마포구', lat: 37.553, lng: 126.953 };

const REQUESTS = [
  sellRequest({ complexName: '엘스', district: '송파구', price: 20 * EOK }),
  sellRequest({ complexName: '마래푸', ...MAPO, method: 'jeonse', price: 9 * EOK }),
  findRequest({
    complexName: '잠실동',
    district: '송파구',
    priceMin: 10 * EOK,
    priceMax: 13 * EOK,
  }),
  phoneRequest({ model: 'Galaxy S26', capacityGb: 256, subscription: 'port' }),
  phoneRequest({ model: 'iPhone 18', capacityGb: 512, subscription: 'device_change' }),
];

/** The names of the requests that these filters find, oldest first. */
async function foundBy(role, query) {
  for (const terms of REQUESTS) await post(await market.person('consumer'), terms);
  const viewer = await market.person(role);
  const { items } = await viewer.call(requestsApi.browse, { query });
  return items.map((request) => subjectOf(request).name).reverse();
}

test.each([
  ['kind', { category: 'apt_find' }, ['잠실동']],
  ['district', { district: '송파구' }, ['엘스', '잠실동']],
  ['a circle', { lat: 37.55, lng: 126.95, radiusKm: 1 }, ['마래푸']],
  ['method', { method: 'jeonse' }, ['마래푸']],
  ['a lowest price, which counts itself', { priceMin: 13 * EOK }, ['엘스', '잠실동']],
  ['a highest price, which counts itself', { priceMax: 9 * EOK }, ['마래푸']],
  ["prices inside a seeker's range", { priceMin: 11 * EOK, priceMax: 12 * EOK }, ['잠실동']],
  ['several things at once', { district: '송파구', category: 'apt_sell' }, ['엘스']],
])('apartments are filtered by %s', async (_, query, names) => {
  expect(await foundBy('agent', query)).toEqual(names);
});

test.each([
  ['part of the model, in any case', { model: 's26' }, ['Galaxy S26']],
  ['the model, however it is spaced', { model: 'i phone18' }, ['iPhone 18']],
  ['the model, in which % is no wildcard', { model: '%' }, []],
  ['the middle of the model', { model: 'laxy' }, ['Galaxy S26']],
  ['the model, in which quotes and operators are only text', { model: "x' | 'i\\" }, []],
  ['the model, which may be left blank', { model: ' ' }, ['Galaxy S26', 'iPhone 18']],
  ['capacity', { capacityGb: 512 }, ['iPhone 18']],
  ['subscription type', { subscription: 'port' }, ['Galaxy S26']],
])('phones are filtered by %s', async (_, query, names) => {
  expect(await foundBy('phone_seller', query)).toEqual(names);
});

test.each([
  ['by its new terms', '플립', 1],
  ['no longer by its old terms', 'iPhone', 0],
])('an edited request is found %s', async (_, model, count) => {
  const owner = await market.person('consumer');
  const { id } = await post(owner, phoneRequest({ model: 'iPhone 18' }));
  await owner.call(requestsApi.edit, { id, body: phoneRequest({ model: '갤럭시 Z 플립7' }) });

  const seller = await market.person('phone_seller');
  const { items } = await seller.call(requestsApi.browse, { query: { model } });

  expect(items).toHaveLength(count);
});

describe('a request that names no district', () => {
  const inMapo = sellRequest({ ...MAPO, district: undefined });

  async function foundInMapo() {
    const agent = await market.person('agent');
    return (await agent.call(requestsApi.browse, { query: { district: '마포구' } })).items;
  }

  test('is found in the district of its pin', async () => {
    const { id } = await post(await market.person('consumer'), inMapo);

    expect(await foundInMapo()).toMatchObject([{ id }]);
  });

  test('is found in the district to which an edit moves it', async () => {
    const owner = await market.person('consumer');
    const { id } = await post(owner, sellRequest({ district: undefined }));

    await owner.call(requestsApi.edit, { id, body: inMapo });

    expect(await foundInMapo()).toMatchObject([{ id }]);
  });
});

test('an edit that moves the pin does not carry the old district along', async () => {
  const owner = await market.person('consumer');
  const { id } = await post(owner, sellRequest({ district: '송파구' }));

  const body = sellRequest({ ...MAPO, district: '송파구' });
  const { aptFields } = await owner.call(requestsApi.edit, { id, body });

  expect(aptFields.district).toBe('마포구');
});

test("a filter does not open another role's category", async () => {
  expect(await foundBy('agent', { category: 'phone' })).toEqual([]);
});

test.each([
  [{ priceMin: 2, priceMax: 1 }, 'priceMin', 'price_order'],
  [{ priceMax: 'cheap' }, 'priceMax', 'not_a_number'],
  [{ lat: 37.5, lng: 127 }, 'radiusKm', 'incomplete_circle'],
  [{ district: '해운대구' }, 'district', 'invalid_value'],
  [{ capacityGb: 100 }, 'capacityGb', 'invalid_value'],
  [{ cursor: 'yesterday' }, 'cursor', 'invalid_value'],
  [{ limit: 101 }, 'limit', 'too_high'],
])('%j is refused under %s', async (query, field, code) => {
  const agent = await market.person('agent');

  const refusal = await refusalOf(agent.call(requestsApi.browse, { query }));

  expect(refusal).toMatchObject({ status: 422, fields: { [field]: { code } } });
});
