import { randomInt } from 'node:crypto';

import { boundsAround, SEOUL_BOUNDS } from '@naranhi/domain/places/geography';
import { findRequest, sellRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';
import { screen } from '@testing-library/react-native';

import { gazetteer } from '../../src/config/seoul';
import { setFilters } from '../../src/stores/browse.store';
import { fakeLocation } from '../fakes/location';
import { shownMap, tapMap } from '../fakes/MapView';
import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

const eunma = gazetteer.places.find(({ name }) => name === '은마');
const BESIDE_EUNMA = { lat: eunma.lat + 0.0003, lng: eunma.lng };
const ON_BUKHANSAN = { lat: 37.64, lng: 126.995 };
const IN_GWANGMYEONG = { lat: 37.44, lng: 126.86 };

async function openForm(category, position) {
  await openApp(await market.person('consumer'), { location: fakeLocation(position) });
  await tap(category);
  await screen.findByTestId('map');
}

/** Other tests post to the same market, so a test knows its own requests by an odd price. */
const oddPrice = () => 5_000_000_000 + randomInt(1_000_000);

async function openBrowseMapAt(price) {
  await openApp(await market.person('agent'));
  setFilters({ priceMin: price, priceMax: price });
  await tap('Browse', 'tab');
  await tap('Map', 'tab');
}

async function openMatchesOf(terms, title) {
  const owner = await market.person('consumer');
  await post(owner, terms);
  await openApp(owner);
  await tap(new RegExp(terms.aptFields.complexName));
  await tap(title);
}

test.each([
  ['denied', null],
  ['just outside Seoul', IN_GWANGMYEONG],
])('with the location %s, the map opens on Seoul', async (_state, position) => {
  await openForm('Sell apartment', position);

  expect(shownMap().focus).toEqual(SEOUL_BOUNDS);
});

test("the device's location centres the map and picks nothing", async () => {
  await openForm('Sell apartment', BESIDE_EUNMA);

  expect(shownMap().focus).toEqual(boundsAround(BESIDE_EUNMA, 0.8));
  expect(screen.queryByLabelText('The place on the map')).toBeNull();
});

test("a seller's tap beside a complex fills in its name and address", async () => {
  await openForm('Sell apartment');

  await tapMap(BESIDE_EUNMA);

  expect(screen.getByLabelText(`Search for a complex: 은마 · ${eunma.address}`)).toBeVisible();
});

test("a seller's tap far from any complex asks for its name", async () => {
  await openForm('Sell apartment');

  await tapMap(ON_BUKHANSAN);

  expect(screen.getByLabelText('Complex name')).toHaveDisplayValue('');
});

test('a complex that is not listed can be pinned right beside one that is', async () => {
  await openForm('Sell apartment');
  await tap('Search for a complex');
  await type('Address search', '새봄나란히');
  await tap('Not listed? Pin it yourself');

  await tapMap(BESIDE_EUNMA);

  expect(screen.getByLabelText(/새봄나란히 · 서울특별시 강남구$/)).toBeVisible();
});

test('a seller who searches for a district is told to tap the complex', async () => {
  await openForm('Sell apartment');
  await tap('Search for a complex');
  await type('Address search', 'gangnam');

  await tap(/^강남구/);

  expect(await screen.findByText('Tap the map where the complex stands.')).toBeVisible();
});

test('a tap outside Seoul is refused', async () => {
  await openForm('Sell apartment');

  await tapMap(IN_GWANGMYEONG);

  expect(await screen.findByText('Choose a place in Seoul.')).toBeOnTheScreen();
});

test('a seeker sees the chosen radius drawn around the centre', async () => {
  await openForm('Find apartment');
  await tapMap(ON_BUKHANSAN);

  await tap('5 km', 'radio');

  expect(shownMap().circle).toEqual({ ...ON_BUKHANSAN, radiusKm: 5 });
});

test("a pin's card leads to Send offer", async () => {
  const price = oddPrice();
  await post(await market.person('consumer'), sellRequest({ price }));
  await openBrowseMapAt(price);

  await tap(/^Sell apartment · Sale/);
  await tap('Send offer');

  expect(await screen.findByLabelText('Commission')).toBeVisible();
});

test('a cluster of homes in one complex opens as a list', async () => {
  const price = oddPrice();
  const owner = await market.person('consumer');
  for (const areaM2 of [59, 84]) await post(owner, sellRequest({ price, areaM2 }));
  await openBrowseMapAt(price);

  await tap('2 requests');

  expect(await screen.findAllByText('잠실엘스')).toHaveLength(2);
});

test('an empty map says what to do', async () => {
  await openBrowseMapAt(oddPrice());

  expect(await screen.findByText(/^No requests here/)).toBeVisible();
});

test('a seller sees how the home fits a matching seeker', async () => {
  const price = oddPrice();
  const wanted = { priceMin: price, priceMax: price, areaM2: 59 };
  await post(await market.person('consumer'), findRequest(wanted));

  await openMatchesOf(sellRequest({ price, areaM2: 84 }), /Matching seekers/);

  expect(await screen.findByText('25 m² larger')).toBeVisible();
});

test('a seeker with no matches is promised a notification', async () => {
  const price = oddPrice();

  await openMatchesOf(findRequest({ priceMin: price, priceMax: price }), /Matching listings/);

  expect(await screen.findByText(/^We will tell you as soon as/)).toBeVisible();
});
