import { DAY } from '@naranhi/domain/common/time';
import { dealsApi } from '@naranhi/domain/deals/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import {
  activeDeal,
  noticesOf,
  requestWithOffers,
  select,
  withdraw,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

const threeOffers = { offers: [phoneOffer(), phoneOffer(), phoneOffer()] };

test('selecting one offer of three declines the other two', async () => {
  const { owner, request } = await activeDeal(market, threeOffers);

  const { items } = await owner.call(offersApi.received, { id: request.id });

  expect(items.map(({ status }) => status)).toEqual(['selected', 'declined', 'declined']);
});

test('selecting marks the request selected, and links it to the deal', async () => {
  const { owner, request, deal } = await activeDeal(market);

  const selected = await owner.call(requestsApi.read, { id: request.id });

  expect(selected).toMatchObject({ status: 'selected', dealId: deal.id });
});

test.each(['owner', 'sender'])('the deal shows the %s both names and phones', async (viewer) => {
  const scene = await activeDeal(market);

  const deal = await scene[viewer].call(dealsApi.read, { id: scene.deal.id });

  expect(deal).toMatchObject({
    owner: { displayName: scene.owner.displayName, phone: scene.owner.phone },
    offerer: { displayName: scene.sender.displayName, phone: scene.sender.phone },
  });
});

test('the deal keeps a copy of the terms', async () => {
  const { deal } = await activeDeal(market);

  expect(deal).toMatchObject({
    request: { phoneFields: { model: 'Galaxy S26' } },
    offer: { priceKrw: 600_000, totalCostKrw: 1_800_000 },
  });
});

test('a declined offerer cannot read the deal', async () => {
  const { senders, deal } = await activeDeal(market, threeOffers);

  const refusal = await refusalOf(senders[1].call(dealsApi.read, { id: deal.id }));

  expect(refusal.status).toBe(404);
});

test('each offerer is told their own outcome', async () => {
  const { senders } = await activeDeal(market, threeOffers);

  const notices = await Promise.all(senders.map(noticesOf));

  const kinds = notices.flat().map(({ kind }) => kind);
  expect(kinds).toEqual(['offer_selected', 'offer_declined', 'offer_declined']);
});

test('only the two parties hear of the deal', async () => {
  const { owner, senders, offer } = await requestWithOffers(market, threeOffers);
  const sockets = await Promise.all([owner, ...senders].map(connect));

  await select(owner, offer);

  const heard = await Promise.all(sockets.map((socket) => socket.heard('deal:created')));
  expect(heard.map((events) => events.length)).toEqual([1, 1, 0, 0]);
});

test('selecting the same offer again gives the same deal', async () => {
  const { owner, offer, deal } = await activeDeal(market);

  expect(await select(owner, offer)).toEqual(deal);
});

test('a second offer cannot be selected', async () => {
  const { owner, offers } = await activeDeal(market, threeOffers);

  const refusal = await refusalOf(select(owner, offers[1]));

  expect(refusal).toMatchObject({ status: 409, code: 'request_selected' });
});

test('only the owner selects', async () => {
  const { offer } = await requestWithOffers(market);

  const refusal = await refusalOf(select(await market.person('consumer'), offer));

  expect(refusal).toMatchObject({ status: 403, code: 'not_request_owner' });
});

test('a withdrawn offer cannot be selected', async () => {
  const { owner, sender, offer } = await requestWithOffers(market);
  await withdraw(sender, offer);

  const refusal = await refusalOf(select(owner, offer));

  expect(refusal).toMatchObject({ status: 409, code: 'offer_withdrawn' });
});

test('nothing can be selected past the expiry, even before the job has run', async () => {
  const { owner, offer } = await requestWithOffers(market);
  market.clock.advance(14 * DAY);

  const refusal = await refusalOf(select(owner, offer));

  expect(refusal).toMatchObject({ status: 409, code: 'request_expired' });
});
