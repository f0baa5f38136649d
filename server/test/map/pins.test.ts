import { DAY } from '@naranhi/domain/common/time';
import { mapApi } from '@naranhi/domain/map/api';
import { boundsAround, SEOUL_BOUNDS } from '@naranhi/domain/places/geography';
import { findRequest, monthly, phoneRequest, sellRequest } from '@naranhi/domain/test/builders';
import { plusFor } from '@naranhi/domain/test/membership/steps';
import { post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { posted } from '../matches/support';
import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const JAMSIL = { lat: 37.514, lng: 127.081 };
const NEXT_DOOR = { lat: 37.516, lng: 127.087 };
const MAPO = { lat: 37.553, lng: 126.953 };
const NOTHING = { pins: [], clusters: [] };

async function mapSeenBy(role, query) {
  const viewer = await market.person(role);
  return viewer.call(mapApi.pins, { query: { ...SEOUL_BOUNDS, ...query } });
}

test('a request by itself is a pin with its price, and nothing about its owner', async () => {
  const { id } = await posted(sellRequest({ ...JAMSIL, price: 1_200_000_000 }));

  expect(await mapSeenBy('agent')).toEqual({
    pins: [{ id, ...JAMSIL, category: 'apt_sell', method: 'sale', priceKrw: 1_200_000_000 }],
    clusters: [],
  });
});

test("a seeker's pin has the most that they will pay", async () => {
  await posted(findRequest({ ...monthly(50_000_000, 900_000), priceMax: 80_000_000 }));

  const { pins } = await mapSeenBy('agent');

  expect(pins).toMatchObject([{ priceKrw: 80_000_000, monthlyRentKrw: 900_000 }]);
});

test('neighbours are one cluster when seen from afar', async () => {
  await posted(sellRequest(JAMSIL));
  await posted(sellRequest(NEXT_DOOR));

  const bounds = { south: 37.514, north: 37.516, west: 127.081, east: 127.087 };
  expect(await mapSeenBy('agent')).toEqual({
    pins: [],
    clusters: [{ count: 2, hasMore: false, lat: 37.515, lng: 127.084, bounds }],
  });
});

test('a cluster counts to 99, and then says that there are more', async () => {
  const owner = await market.person('consumer', plusFor(1));
  for (let homes = 0; homes < 100; homes++) await post(owner, sellRequest(JAMSIL));

  expect((await mapSeenBy('agent')).clusters).toMatchObject([{ count: 99, hasMore: true }]);
});

test('neighbours have a pin each when seen from near', async () => {
  await posted(sellRequest(JAMSIL));
  await posted(sellRequest(NEXT_DOOR));

  const { pins } = await mapSeenBy('agent', boundsAround(JAMSIL, 1));

  expect(pins).toHaveLength(2);
});

test('only the visible area is loaded', async () => {
  await posted(sellRequest(MAPO));

  expect(await mapSeenBy('agent', boundsAround(JAMSIL, 2))).toEqual(NOTHING);
});

test.each([{ method: 'jeonse' }, { district: '마포구' }, { priceMax: 800_000_000 }])(
  "the list's filter %o holds on the map",
  async (filter) => {
    await posted(sellRequest(JAMSIL));
    const wanted = { ...MAPO, district: '마포구', method: 'jeonse', price: 700_000_000 };
    const { id } = await posted(sellRequest(wanted));

    expect((await mapSeenBy('agent', filter)).pins).toMatchObject([{ id }]);
  },
);

test.each([
  ['consumer', 0],
  ['agent', 1],
])('a request that takes no direct offers gives a %s %i pins', async (role, count) => {
  await posted(sellRequest({}, { directVisible: false }));

  expect((await mapSeenBy(role)).pins).toHaveLength(count);
});

test('my own request is not on my map', async () => {
  const { owner } = await posted(sellRequest());

  expect(await owner.call(mapApi.pins, { query: SEOUL_BOUNDS })).toEqual(NOTHING);
});

test('a request past its time leaves the map', async () => {
  await posted(sellRequest());
  market.clock.advance(14 * DAY);

  expect(await mapSeenBy('agent')).toEqual(NOTHING);
});

test('a phone request is not on the map', async () => {
  await posted(phoneRequest());

  expect(await mapSeenBy('agent', { category: 'phone' })).toEqual(NOTHING);
});

test('a phone seller has no map', async () => {
  expect((await refusalOf(mapSeenBy('phone_seller'))).status).toBe(403);
});

test.each([
  ['north', { north: 37 }],
  ['east', { east: 126 }],
  ['west', { west: undefined }],
  ['south', { south: 'Seoul' }],
])('an area with a wrong %s side is refused', async (side, area) => {
  const { fields } = await refusalOf(mapSeenBy('agent', area));

  expect(Object.keys(fields)).toEqual([side]);
});
