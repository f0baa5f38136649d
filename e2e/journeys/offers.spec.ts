import { offersApi } from '@naranhi/domain/offers/api';
import { sellRequest } from '@naranhi/domain/test/builders';
import { requestWithOffers } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';

const flatForSale = { terms: sellRequest({ complexName: '잠실엘스' }), offers: [] };

async function startOffer(phone) {
  await phone.tap('Browse', 'tab');
  await phone.text('잠실엘스').click();
  await phone.tap('Send offer');
  await phone.type('Price', '12억 1천');
}

async function offersOn({ owner, request }) {
  return (await owner.call(offersApi.received, { id: request.id })).items;
}

test("an approved agent's offer shows the owner an alias, and no name or phone", async ({
  market,
  openPhone,
}) => {
  const { owner } = await requestWithOffers(market, flatForSale);
  const agent = await openPhone(
    await market.person('agent', { displayName: '박서준', phone: '+821000007391' }),
  );
  await startOffer(agent);
  await agent.type('Commission', '0.4');
  await agent.tap('Send offer');
  await agent.sees('Withdraw offer');

  const consumer = await openPhone(owner);
  await consumer.text('잠실엘스').click();
  await consumer.text(/^Agent #\d{4}$/).click();

  await consumer.sees('Select this offer');
  await consumer.sees(/^Agent #\d{4}$/);
  await consumer.doesNotSee(/박서준|0000.?7391/);
});

test('a commission of 1.2% is blocked by the cap of 0.9%', async ({ market, openPhone }) => {
  const scene = await requestWithOffers(market, flatForSale);
  const agent = await openPhone(await market.person('agent'));
  await startOffer(agent);

  await agent.type('Commission', '1.2');
  await agent.tap('Send offer');

  await agent.sees('Commission is capped at 0.9%.');
  expect(await offersOn(scene)).toEqual([]);
});

test('a pending agent finds Send offer disabled, with the reason', async ({
  market,
  openPhone,
}) => {
  await requestWithOffers(market, flatForSale);
  const agent = await openPhone(await market.person('agent', { verification: 'pending' }));

  await startOffer(agent);

  await agent.sees('Verification pending.');
  await expect(agent.control('button', 'Send offer')).toBeDisabled();
});

test('a seller withdraws an offer and replaces it, changing only its price', async ({
  market,
  openPhone,
}) => {
  const scene = await requestWithOffers(market);
  const seller = await openPhone(scene.sender);
  await seller.text('Galaxy S26').click();
  await seller.tap('Withdraw offer');
  await seller.tap('Withdraw');

  await seller.tap('Send a new offer');
  await seller.type('Device price', '45만');
  await seller.tap('Send offer');

  await seller.sees('Withdraw offer');
  expect(await offersOn(scene)).toMatchObject([
    { alias: scene.offer.alias, status: 'withdrawn', totalCostKrw: 1_800_000 },
    { alias: scene.offer.alias, status: 'sent', totalCostKrw: 1_650_000 },
  ]);
});

test('an agent who loses the signal in Browse drafts an offer, and sends it later', async ({
  market,
  openPhone,
}) => {
  const flat = await requestWithOffers(market, flatForSale);
  const agent = await openPhone(await market.person('agent'));
  await agent.tap('Browse', 'tab');
  await agent.sees('잠실엘스');
  await agent.hasCached('"settings"');

  agent.network.cut();
  await startOffer(agent);
  await agent.type('Commission', '0.4');
  await agent.sees('You are offline. Your draft is kept on this phone.');
  agent.network.restore();
  await agent.tap('Send offer');

  await agent.sees('Withdraw offer');
  expect(await offersOn(flat)).toMatchObject([{ priceKrw: 1_210_000_000 }]);
});

test('with no signal, a sent offer opens from its list', async ({ market, openPhone }) => {
  const seller = await openPhone((await requestWithOffers(market)).sender);
  await seller.sees('Galaxy S26');

  seller.network.cut();
  await seller.tap(/Galaxy S26/);

  await seller.sees('Withdraw offer');
});
