// Either side of a race may win, so each test lists the states that are consistent.
import { DAY, MINUTE } from '@naranhi/domain/common/time';
import { dealsApi } from '@naranhi/domain/deals/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import {
  noticesOf,
  offerOn,
  requestWithOffers,
  select,
  withdraw,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { SEVERAL_TIMES } from '../support/races';
import { outcomesOf } from '../support/refusals';

const twentyOffers = { offers: Array(20).fill(phoneOffer()) };

async function stateOf({ owner, request: { id } }) {
  const request = await owner.call(requestsApi.read, { id });
  const offers = await owner.call(offersApi.received, { id });
  const deals = await owner.call(dealsApi.mine);
  return {
    request: request.status,
    offers: offers.items.map(({ status }) => status).sort(),
    deals: deals.items.length,
  };
}

test('20 simultaneous selections of different offers give exactly one deal', async () => {
  const scene = await requestWithOffers(market, twentyOffers);

  const outcomes = await outcomesOf(scene.offers.map((offer) => select(scene.owner, offer)));

  expect({ outcomes: outcomes.sort(), ...(await stateOf(scene)) }).toEqual({
    outcomes: ['ok', ...Array(19).fill('request_selected')],
    request: 'selected',
    offers: [...Array(19).fill('declined'), 'selected'],
    deals: 1,
  });
});

test('20 simultaneous selections tell each sender one outcome', async () => {
  const { owner, offers, senders } = await requestWithOffers(market, twentyOffers);

  const outcomes = await outcomesOf(offers.map((offer) => select(owner, offer)));

  expect(await Promise.all(senders.map(noticesOf))).toMatchObject(
    outcomes.map((outcome) => [{ kind: outcome === 'ok' ? 'offer_selected' : 'offer_declined' }]),
  );
});

test('20 simultaneous selections of one offer all give the same deal', async () => {
  const { owner, offer } = await requestWithOffers(market);

  const deals = await Promise.all(Array.from({ length: 20 }, () => select(owner, offer)));

  expect(new Set(deals.map(({ id }) => id)).size).toBe(1);
});

test('an offer selected as it is withdrawn ends as one or the other', SEVERAL_TIMES, async () => {
  const scene = await requestWithOffers(market);
  const { owner, sender, offer } = scene;

  const outcomes = await outcomesOf([select(owner, offer), withdraw(sender, offer)]);

  expect({ outcomes, ...(await stateOf(scene)) }).toBeOneOf([
    { outcomes: ['ok', 'request_selected'], request: 'selected', offers: ['selected'], deals: 1 },
    { outcomes: ['offer_withdrawn', 'ok'], request: 'open', offers: ['withdrawn'], deals: 0 },
  ]);
});

test('an offer sent as another is selected is refused or declined', SEVERAL_TIMES, async () => {
  const scene = await requestWithOffers(market);
  const latecomer = await market.person('phone_seller');

  const outcomes = await outcomesOf([
    offerOn(scene.request, latecomer),
    select(scene.owner, scene.offer),
  ]);

  expect({ outcomes, ...(await stateOf(scene)) }).toBeOneOf([
    { outcomes: ['request_selected', 'ok'], request: 'selected', offers: ['selected'], deals: 1 },
    { outcomes: ['ok', 'ok'], request: 'selected', offers: ['declined', 'selected'], deals: 1 },
  ]);
});

test(
  'a request that expires as an offer is selected ends as one or the other',
  SEVERAL_TIMES,
  async () => {
    const scene = await requestWithOffers(market);
    market.clock.advance(14 * DAY - MINUTE);
    async function expire() {
      // One round trip lets the selection get under way.
      await scene.owner.call(dealsApi.mine);
      market.clock.advance(MINUTE);
      await market.runJobs();
    }

    const outcomes = await outcomesOf([select(scene.owner, scene.offer), expire()]);

    expect({ outcomes, ...(await stateOf(scene)) }).toBeOneOf([
      { outcomes: ['ok', 'ok'], request: 'selected', offers: ['selected'], deals: 1 },
      { outcomes: ['request_expired', 'ok'], request: 'expired', offers: ['declined'], deals: 0 },
    ]);
  },
);
