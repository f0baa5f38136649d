import { formatPhone } from '@naranhi/domain/accounts/contact';
import { findRequest, sellRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';
import { seesMapCentredOn, waitForTiles } from '../support/map';

const MIDDLE_OF_SEOUL = { lat: 37.565, lng: 126.97 };
const JAMSIL_ELS = { lat: 37.514, lng: 127.081 };

async function openMapWithPin(market, openPhone) {
  await post(await market.person('consumer'), sellRequest({ price: 850_000_000 }));
  const phone = await openPhone(await market.person('agent'));
  await phone.tap('Browse', 'tab');
  await phone.tap('Map', 'tab');
  await phone.sees('₩850M');
  return phone;
}

test('with location denied, the map opens on Seoul and the address search works', async ({
  market,
  openPhone,
}) => {
  const phone = await openPhone(await market.person('consumer'));
  // Granting nothing denies everything.
  await phone.page.context().grantPermissions([]);

  await phone.tap('Sell apartment');
  await phone.tap('Centre on my location');
  await phone.sees('Your location is off or outside Seoul.');
  await seesMapCentredOn(phone, MIDDLE_OF_SEOUL);

  await phone.tap('Search for a complex');
  await phone.type('Address search', '잠실 엘스');
  await phone.tap(/^잠실엘스/);

  await phone.sees('서울특별시 송파구');
  await seesMapCentredOn(phone, JAMSIL_ELS);
});

test('with location allowed, the map centres on the phone and sends its position nowhere', async ({
  market,
  openPhone,
}) => {
  const phone = await openPhone(await market.person('consumer'));
  const sent = [];
  phone.page.on('request', (request) => sent.push(request.url(), request.postData()));
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.context().setGeolocation({ latitude: 37.6543, longitude: 127.0612 });

  await phone.tap('Find apartment');
  await seesMapCentredOn(phone, { lat: 37.6543, lng: 127.0612 });
  await waitForTiles(phone);

  expect(sent.join()).not.toMatch(/37\.6|127\.0[^.]/);
});

test('an agent opens a cluster on the map, and sends an offer from a pin', async ({
  market,
  openPhone,
}) => {
  const owner = await market.person('consumer');
  await post(owner, sellRequest({ price: 1_250_000_000 }));
  await post(owner, findRequest());
  const phone = await openPhone(await market.person('agent'));

  await phone.tap('Browse', 'tab');
  await phone.tap('Map', 'tab');
  await phone.tap('2 requests');
  await phone.tap('Sell apartment · Sale · ₩1,250,000,000');
  await phone.sees('잠실엘스');
  await phone.tap('Send offer');
  await phone.type('Price', '12억 6천');
  await phone.type('Commission', '0.4');
  await phone.tap('Send offer');

  await phone.sees('Waiting for an answer.');
});

test('the map keeps its pins when the connection drops', async ({ market, openPhone }) => {
  const phone = await openMapWithPin(market, openPhone);

  phone.network.cut();

  await phone.sees('Could not update the map');
  await phone.sees('₩850M');
});

test('the offline map offers one Retry', async ({ market, openPhone }) => {
  const phone = await openMapWithPin(market, openPhone);

  phone.network.cut();

  await phone.sees('Offline');
  await phone.sees('Could not update the map');
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toHaveCount(1);
});

test('a seeker goes from a match to a selected direct offer', async ({ market, openPhone }) => {
  const seeker = await market.person('consumer');
  const seller = await market.person('consumer');
  await post(seeker, findRequest({ priceMax: 1_300_000_000 }));
  await post(seller, sellRequest({ price: 1_200_000_000 }));

  const seekersPhone = await openPhone(seeker);
  await seekersPhone.text('Near 잠실동').click();
  await seekersPhone.text('1 home meets all your conditions').click();
  await seekersPhone.text('₩100,000,000 under budget').click();
  await seekersPhone.tap('Send offer');
  await seekersPhone.type('Price', '11억 8천');
  await seekersPhone.tap('Send offer');

  const sellersPhone = await openPhone(seller);
  await sellersPhone.tap(/^잠실엘스/);
  await sellersPhone.tap(/Buyer #/);
  await sellersPhone.tap('Select this offer');
  await sellersPhone.tap('Select and open deal room');

  await sellersPhone.sees(formatPhone(seeker.phone));
  await sellersPhone.sees('₩1,180,000,000');
});
