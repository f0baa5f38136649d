import { requestsApi } from '@naranhi/domain/requests/api';
import { inDays } from '@naranhi/domain/test/builders';
import { expect } from '@playwright/test';

import { test } from '../support/journey';

const DATE = inDays(45);

const requestsOf = async (owner) => (await owner.call(requestsApi.mine)).items;

async function postForm(phone) {
  await phone.tap('Post request');
  await phone.sees('Waiting for offers');
}

async function choosePlace(phone, searchLabel) {
  await phone.tap(searchLabel);
  await phone.type('Address search', '잠실 엘스');
  await phone.page
    .getByRole('button', { name: /^잠실엘스/ })
    .first()
    .click();
}

async function fillFindForm(phone, { lowest, highest }) {
  await phone.tap('Find apartment');
  await choosePlace(phone, 'Search for an area');
  await phone.tap('3 km', 'radio');
  await phone.type('Lowest price', lowest);
  await phone.type('Highest price', highest);
  await phone.pickDate('Move-in date', DATE);
  await phone.tap('84 m², about 34평', 'radio');
  await phone.tap('Take direct offers', 'switch');
}

test('a lowest price above the highest gets an inline error, and nothing is saved', async ({
  market,
  openPhone,
}) => {
  const owner = await market.person('consumer');
  const phone = await openPhone(owner);
  await fillFindForm(phone, { lowest: '13억', highest: '12억 5천' });

  await phone.tap('Post request');

  await expect(phone.text('The lowest price cannot be above the highest.')).toBeInViewport();
  expect(await requestsOf(owner)).toEqual([]);
});

test('a wanted flat is posted with its prices typed in Korean units', async ({
  market,
  openPhone,
}) => {
  const owner = await market.person('consumer');
  const phone = await openPhone(owner);
  await fillFindForm(phone, { lowest: '10억', highest: '12억 5천' });

  await postForm(phone);

  expect(await requestsOf(owner)).toMatchObject([
    {
      aptFields: { radiusKm: 3, areaM2: 84, priceMin: 1_000_000_000, priceMax: 1_250_000_000 },
      directVisible: false,
    },
  ]);
});

test('a flat to let is posted with its deposit and rent', async ({ market, openPhone }) => {
  const owner = await market.person('consumer');
  const phone = await openPhone(owner);

  await phone.tap('Sell apartment');
  await choosePlace(phone, 'Search for a complex');
  await phone.type('Exclusive area', '84.8');
  await phone.type('Floor', '12');
  await phone.pick('Transaction method', 'Monthly rent');
  await phone.type('Deposit', '1억');
  await phone.type('Rent per month', '350만');
  await phone.pickDate('Available from', DATE);
  await postForm(phone);

  const [{ aptFields }] = await requestsOf(owner);
  expect(aptFields).toMatchObject({
    district: '송파구',
    areaM2: 84.8,
    floor: 12,
    depositKrw: 100_000_000,
    monthlyRentKrw: 3_500_000,
    moveInDate: DATE,
  });
});

test('a phone request is posted from its preview', async ({ market, openPhone }) => {
  const owner = await market.person('consumer');
  const phone = await openPhone(owner);

  await phone.tap('Phone');
  await phone.type('Model', '울트라');
  await phone.tap('Galaxy S26 Ultra', 'radio');
  await phone.pick('Capacity', '1 TB');
  await phone.tap('Device change', 'radio');
  await phone.tap('KT', 'radio');
  await phone.tap('Preview');
  await phone.sees('Device change on KT');
  await postForm(phone);

  expect(await requestsOf(owner)).toMatchObject([
    { phoneFields: { model: 'Galaxy S26 Ultra', capacityGb: 1024, currentCarrier: 'KT' } },
  ]);
});

test('an internet request posted from the plus button is on Home', async ({
  market,
  openPhone,
}) => {
  const phone = await openPhone(await market.person('consumer'));

  await phone.tap('Request', 'tab');
  await phone.tap('Internet', 'radio');
  await phone.type('Conditions', '500 Mbps with TV');
  await phone.pickDate('Start date', DATE);
  await postForm(phone);
  await phone.tap('Back');

  await phone.sees('1 of 3 used');
  await phone.sees('500 Mbps with TV');
});

test('a moving request written offline is posted after a restart', async ({
  market,
  openPhone,
}) => {
  const owner = await market.person('consumer');
  const phone = await openPhone(owner);
  await phone.sees('0 of 3 used');

  phone.network.cut();
  await phone.tap('Moving');
  await phone.type('Conditions', 'Two rooms and a piano');
  await phone.pickDate('Moving date', DATE);
  await expect(phone.control('button', 'Post request')).toBeDisabled();

  phone.network.restore();
  await phone.restart();
  await phone.tap('Moving');
  await postForm(phone);

  expect(await requestsOf(owner)).toMatchObject([
    { category: 'moving', notes: 'Two rooms and a piano', serviceDate: DATE },
  ]);
});
