import { randomUUID } from 'node:crypto';

import { addDays, DAY } from '@naranhi/domain/common/time';
import { matchesApi } from '@naranhi/domain/matches/api';
import { KM_PER_DEGREE } from '@naranhi/domain/places/geography';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  directOffer,
  findRequest,
  inDays,
  monthly,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { close, offerOn, post } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { posted } from './support';

const CENTRE = { lat: 37.5, lng: 127 };
const MOVE_IN = inDays(90);
const DEPOSIT = 100_000_000;

const kmNorth = (km) => ({ lat: CENTRE.lat + km / KM_PER_DEGREE.lat });
const kmEast = (km) => ({ lng: CENTRE.lng + km / KM_PER_DEGREE.lng });

const home = (fields, rest) => sellRequest({ ...CENTRE, ...fields }, rest);
const search = (fields, rest) =>
  findRequest(
    {
      ...CENTRE,
      radiusKm: 2,
      priceMin: 1_000_000_000,
      priceMax: 1_300_000_000,
      areaM2: 59,
      moveInDate: MOVE_IN,
      ...fields,
    },
    rest,
  );

async function matchesOf({ owner, id }) {
  return (await owner.call(matchesApi.list, { id })).items;
}

async function whoSeesTheMatch(homeTerms, searchTerms) {
  const selling = await posted(homeTerms);
  const seeking = await posted(searchTerms);
  return {
    seller: (await matchesOf(selling)).length === 1,
    seeker: (await matchesOf(seeking)).length === 1,
  };
}

const BOTH = { seller: true, seeker: true };
const NEITHER = { seller: false, seeker: false };

describe.each([
  { edge: 'the radius, to the north', at: kmNorth(1.999), past: kmNorth(2.001) },
  { edge: 'the radius, to the east', at: kmEast(1.999), past: kmEast(2.001) },
  {
    edge: 'the radius, on the diagonal',
    at: { ...kmNorth(1.414), ...kmEast(1.414) },
    past: { ...kmNorth(1.415), ...kmEast(1.415) },
  },
  { edge: 'the highest price', at: { price: 1_300_000_000 }, past: { price: 1_300_000_001 } },
  { edge: 'the lowest price', at: { price: 1_000_000_000 }, past: { price: 999_999_999 } },
  { edge: 'the least area', at: { areaM2: 59 }, past: { areaM2: 58.99 } },
  {
    edge: 'the move-in date',
    at: { moveInDate: MOVE_IN },
    past: { moveInDate: addDays(MOVE_IN, 1) },
  },
  {
    edge: 'the highest rent',
    wanted: monthly(DEPOSIT, 1_500_000),
    at: monthly(DEPOSIT, 1_500_000),
    past: monthly(DEPOSIT, 1_500_001),
  },
  {
    edge: 'the highest deposit',
    wanted: monthly(DEPOSIT),
    at: monthly(DEPOSIT),
    past: monthly(DEPOSIT + 1),
  },
])('$edge', ({ wanted, at, past }) => {
  test('a home at it matches, for seeker and seller', async () => {
    expect(await whoSeesTheMatch(home(at), search(wanted))).toEqual(BOTH);
  });

  test('a home just past it matches for neither', async () => {
    expect(await whoSeesTheMatch(home(past), search(wanted))).toEqual(NEITHER);
  });
});

test('a home with another method does not match', async () => {
  expect(await whoSeesTheMatch(home({ method: 'jeonse' }), search())).toEqual(NEITHER);
});

test('a home inside the radius matches across a district border', async () => {
  const overTheBorder = home({ district: '강남구' });

  expect(await whoSeesTheMatch(overTheBorder, search({ district: '서초구' }))).toEqual(BOTH);
});

test('a home that takes no direct offers is hidden from the seeker', async () => {
  const hidden = home({}, { directVisible: false });

  expect(await whoSeesTheMatch(hidden, search())).toEqual({ seller: true, seeker: false });
});

test('a seeker who takes no direct offers is hidden from the seller', async () => {
  const hidden = search({}, { directVisible: false });

  expect(await whoSeesTheMatch(home(), hidden)).toEqual({ seller: false, seeker: true });
});

test('two seekers do not match each other', async () => {
  await posted(search());

  expect(await matchesOf(await posted(search()))).toEqual([]);
});

test('my own home does not match my search', async () => {
  const seeking = await posted(search());
  await post(seeking.owner, home());

  expect(await matchesOf(seeking)).toEqual([]);
});

test('a closed home no longer matches', async () => {
  const { owner, id } = await posted(home());
  await owner.call(requestsApi.close, { id });

  expect(await matchesOf(await posted(search()))).toEqual([]);
});

test('a home past its time no longer matches, before the expiry job has run', async () => {
  await posted(home());
  market.clock.advance(14 * DAY);

  expect(await matchesOf(await posted(search()))).toEqual([]);
});

test('a closed request has no matches', async () => {
  await posted(home());
  const seeking = await posted(search());
  await close(seeking.owner, seeking);

  expect(await matchesOf(seeking)).toEqual([]);
});

test('a phone request has no matches', async () => {
  expect(await matchesOf(await posted(phoneRequest()))).toEqual([]);
});

test.each(['seeker', 'seller'])('a match tells the %s how it fits', async (viewer) => {
  const fields = { ...kmEast(0.75), areaM2: 84.97, moveInDate: addDays(MOVE_IN, -12) };
  const requests = { seller: await posted(home(fields)), seeker: await posted(search()) };

  const [match] = await matchesOf(requests[viewer]);

  expect(match.fit).toEqual({
    distanceM: 750,
    underBudgetKrw: 100_000_000,
    underRentKrw: null,
    extraAreaM2: 25.97,
    daysEarly: 12,
  });
});

test('a match on monthly rent says how far under the rent it is', async () => {
  await posted(home(monthly(DEPOSIT, 1_200_000)));

  const [match] = await matchesOf(await posted(search(monthly(DEPOSIT, 1_500_000))));

  expect(match.fit.underRentKrw).toBe(300_000);
});

test('a match holds nothing that Browse would not show, besides its fit', async () => {
  const selling = await posted(home());
  const seeking = await posted(search());

  const [{ fit, ...listing }] = await matchesOf(seeking);

  expect(listing).toEqual(await seeking.owner.call(requestsApi.read, { id: selling.id }));
});

test('a match shows the direct offer that I sent on it', async () => {
  const selling = await posted(home());
  const seeking = await posted(search());
  const offer = await offerOn(selling, seeking.owner, directOffer());

  const [match] = await matchesOf(seeking);

  expect(match.myOffer).toEqual({ id: offer.id, status: 'sent' });
});

test('matches come in pages, newest first', async () => {
  const older = await posted(home());
  market.clock.advance(DAY);
  const newer = await posted(home());
  const { owner, id } = await posted(search());

  const first = await owner.call(matchesApi.list, { id, query: { limit: 1 } });
  const second = await owner.call(matchesApi.list, { id, query: { cursor: first.nextCursor } });

  expect([first.items, second.items]).toMatchObject([[{ id: newer.id }], [{ id: older.id }]]);
});

test('the count is of matches only', async () => {
  for (const areaM2 of [40, 59, 84]) await posted(home({ areaM2 }));
  const { owner, id } = await posted(search());

  expect(await owner.call(matchesApi.count, { id })).toEqual({ count: 2 });
});

describe.each(['list', 'count'])('the %s of matches', (name) => {
  test('is for the owner only', async () => {
    const { id } = await posted(search());
    const stranger = await market.person('consumer');

    const refusal = await refusalOf(stranger.call(matchesApi[name], { id }));

    expect(refusal).toMatchObject({ status: 403, code: 'not_request_owner' });
  });

  test('is not found for a request that does not exist', async () => {
    const person = await market.person('consumer');

    const refusal = await refusalOf(person.call(matchesApi[name], { id: randomUUID() }));

    expect(refusal.status).toBe(404);
  });
});
