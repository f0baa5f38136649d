import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneOffer, phoneRequest } from '@naranhi/domain/test/builders';
import {
  activeDeal,
  close,
  noticesOf,
  offerOn,
  openRequest,
  requestWithOffers,
  select,
  withdraw,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { connect } from '../support/sockets';

// Written out, not taken from the schemas, so that a key added to a schema has to be added here.
const REQUEST =
  'id category status version phoneFields notes ownerAlias offerCount createdAt expiresAt';
const OWN_REQUEST = `${REQUEST} isMine ownerId autoRepost newOfferCount lowestOfferKrw dealId`;
const LISTING = `${REQUEST} isMine myOffer`;
const TERMS = 'priceKrw monthlyFeeKrw contractMonths totalCostKrw message';
const OFFER = `id requestId status offererRole alias isVerified dealBand createdAt ${TERMS}`;
const RECEIVED_OFFER = `${OFFER} isNew`;
const OFFER_DETAIL = `${OFFER} isMine request deal`;
const OWN_OFFER = `${OFFER_DETAIL} offererId`;

function expectKeys(reply, keys) {
  expect(Object.keys(reply).sort()).toEqual(keys.split(' ').sort());
}

const twoOffers = { offers: [phoneOffer(), phoneOffer()] };

const notice = (content) => ({
  id: expect.any(String),
  createdAt: expect.any(String),
  isRead: false,
  subject: { category: 'phone', name: 'Galaxy S26' },
  ...content,
});

test.each([
  ['owner', 'reading the request', requestsApi.read, 'request', OWN_REQUEST],
  ['owner', 'closing the request', requestsApi.close, 'request', OWN_REQUEST],
  ['owner', 'reading the offer', offersApi.read, 'offer', OFFER_DETAIL],
  ['sender', 'reading the request', requestsApi.read, 'request', LISTING],
  ['sender', 'reading the offer', offersApi.read, 'offer', OWN_OFFER],
  ['sender', 'withdrawing the offer', offersApi.withdraw, 'offer', OWN_OFFER],
])('the %s gets exactly the agreed keys on %s', async (viewer, _, endpoint, target, keys) => {
  const scene = await requestWithOffers(market);

  expectKeys(await scene[viewer].call(endpoint, { id: scene[target].id }), keys);
});

test.each([
  ['owner', 'their requests', requestsApi.mine, OWN_REQUEST],
  ['owner', 'the offers received', offersApi.received, RECEIVED_OFFER],
  ['sender', 'open requests', requestsApi.browse, LISTING],
  ['sender', 'their offers', offersApi.mine, OWN_OFFER],
])('the %s gets exactly the agreed keys in the list of %s', async (viewer, _, endpoint, keys) => {
  const scene = await requestWithOffers(market);

  const { items } = await scene[viewer].call(endpoint, { id: scene.request.id });

  expectKeys(items[0], keys);
});

test('posting gives exactly the agreed keys', async () => {
  expectKeys((await requestWithOffers(market)).request, OWN_REQUEST);
});

test('editing gives exactly the agreed keys', async () => {
  const { owner, request } = await openRequest(market);

  const edited = await owner.call(requestsApi.edit, { id: request.id, body: phoneRequest() });

  expectKeys(edited, OWN_REQUEST);
});

test('sending gives exactly the agreed keys', async () => {
  expectKeys((await requestWithOffers(market)).offer, OWN_OFFER);
});

test('the request inside an offer has only what anyone may see of it', async () => {
  expectKeys((await requestWithOffers(market)).offer.request, REQUEST);
});

test('a selected offer leads to a name and a phone, and to no other detail', async () => {
  const { owner, sender, offer, deal } = await activeDeal(market);

  const selected = await owner.call(offersApi.read, { id: offer.id });

  const offerer = { displayName: sender.displayName, phone: sender.phone };
  expect(selected.deal).toEqual({ id: deal.id, offerer });
});

test('the owner hears of a new offer by its alias alone', async () => {
  const { owner, request } = await openRequest(market);
  const socket = await connect(owner);

  const { id, alias } = await offerOn(request, await market.person('phone_seller'));

  const link = { to: 'request', id: request.id };
  expect(await socket.heard()).toEqual([
    ['offer:new', { requestId: request.id, offerId: id }],
    ['notification:new', notice({ kind: 'offer_received', link, values: { alias } })],
  ]);
});

test('the owner is told of a withdrawal by its alias alone', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market);

  const { alias } = await withdraw(sender, offer);

  const [latest] = await noticesOf(owner);
  const link = { to: 'request', id: request.id };
  expect(latest).toEqual(notice({ kind: 'offer_withdrawn', link, values: { alias } }));
});

test('a declined offerer hears only that their own offer was declined', async () => {
  const { owner, senders, offers } = await requestWithOffers(market, twoOffers);
  const socket = await connect(senders[1]);

  await select(owner, offers[0]);

  const link = { to: 'offer', id: offers[1].id };
  expect(await socket.heard()).toEqual([
    ['notification:new', notice({ kind: 'offer_declined', link })],
  ]);
});

test('a closing tells an offerer only that their own offer lapsed', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market);

  await close(owner, request);

  const link = { to: 'offer', id: offer.id };
  expect(await noticesOf(sender)).toEqual([notice({ kind: 'offer_lapsed', link })]);
});
