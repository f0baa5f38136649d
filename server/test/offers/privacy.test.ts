import { dealsApi } from '@naranhi/domain/deals/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { directOffer, sellRequest } from '@naranhi/domain/test/builders';
import { activeDeal, offerOn, post, requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

const twoBids = {
  terms: sellRequest(),
  role: 'consumer',
  offers: [directOffer({ priceKrw: 1_191_919_191 }), directOffer()],
};

/** Every reply and refusal that this person gets about the scene, as one text. */
async function allShownTo(person, { request, offers, deal }) {
  const paths = [
    '/requests',
    `/requests/${request.id}`,
    `/requests/${request.id}/offers`,
    ...offers.map(({ id }) => `/offers/${id}`),
    ...['requests', 'offers', 'deals', 'notifications'].map((list) => `/me/${list}`),
    ...(deal ? [`/deals/${deal.id}`, `/chats/${deal.chatId}/messages`] : []),
  ];
  const replies = await Promise.all(paths.map((path) => person.http.get(path)));
  return JSON.stringify(replies.map(({ data }) => data));
}

/** Which of a person's details a text holds. */
function tracesOf(person, text) {
  const details = ['id', 'displayName', 'nickname', 'phone', 'email'];
  return details.filter((detail) => text.includes(person[detail]));
}

test('before selection, nothing tells the owner who offered', async () => {
  const scene = await requestWithOffers(market, twoBids);

  expect(tracesOf(scene.sender, await allShownTo(scene.owner, scene))).toEqual([]);
});

test('before selection, nothing tells an offerer who the owner is', async () => {
  const scene = await requestWithOffers(market, twoBids);

  expect(tracesOf(scene.owner, await allShownTo(scene.sender, scene))).toEqual([]);
});

test("selection reveals neither the owner's e-mail nor their nickname", async () => {
  const scene = await activeDeal(market, twoBids);

  const shown = await allShownTo(scene.sender, scene);

  expect(tracesOf(scene.owner, shown)).toEqual(['id', 'displayName', 'phone']);
});

test.each(['owner', 'sender'])(
  "a declined offerer never learns who the deal's %s is",
  async (party) => {
    const scene = await activeDeal(market, twoBids);
    await scene.owner.call(dealsApi.complete, { id: scene.deal.id });

    expect(tracesOf(scene[party], await allShownTo(scene.senders[1], scene))).toEqual([]);
  },
);

test('the owner never learns who a declined offerer is', async () => {
  const scene = await activeDeal(market, twoBids);

  expect(tracesOf(scene.senders[1], await allShownTo(scene.owner, scene))).toEqual([]);
});

test("nothing tells an offerer a rival's price", async () => {
  const scene = await requestWithOffers(market, twoBids);

  expect(await allShownTo(scene.senders[1], scene)).not.toContain(String(scene.offer.priceKrw));
});

test('an offerer sees how many offers there are, and which is their own', async () => {
  const { request, sender, offer } = await requestWithOffers(market, twoBids);

  const listing = await sender.call(requestsApi.read, { id: request.id });

  expect(listing).toMatchObject({ offerCount: 2, myOffer: { id: offer.id, status: 'sent' } });
});

test('to a rival, an offer does not exist', async () => {
  const { senders, offer } = await requestWithOffers(market, twoBids);

  const refusal = await refusalOf(senders[1].call(offersApi.read, { id: offer.id }));

  expect(refusal.status).toBe(404);
});

test("only the owner lists a request's offers", async () => {
  const { request, sender } = await requestWithOffers(market, twoBids);

  const refusal = await refusalOf(sender.call(offersApi.received, { id: request.id }));

  expect(refusal).toMatchObject({ status: 403, code: 'not_request_owner' });
});

test("an offerer hears nothing of a rival's offer", async () => {
  const { request, sender } = await requestWithOffers(market);
  const socket = await connect(sender);

  await offerOn(request, await market.person('phone_seller'));

  expect(await socket.heard()).toEqual([]);
});

test('an alias does not follow a seller from request to request', async () => {
  const owner = await market.person('consumer');
  const seller = await market.person('phone_seller');
  const requests = [await post(owner), await post(owner), await post(owner)];

  const offers = await Promise.all(requests.map((request) => offerOn(request, seller)));

  expect(new Set(offers.map(({ alias }) => alias)).size).toBeGreaterThan(1);
});
