import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { directOffer, phoneOffer, sellRequest } from '@naranhi/domain/test/builders';
import {
  activeDeal,
  close,
  kindsToldTo,
  offerOn,
  openRequest,
  requestWithOffers,
  withdraw,
} from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { edit } from '../requests/steps';
import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

test('a withdrawn offer no longer counts on the request', async () => {
  const { request, sender, offer } = await requestWithOffers(market);

  await withdraw(sender, offer);

  const listing = await sender.call(requestsApi.read, { id: request.id });
  expect(listing).toMatchObject({ offerCount: 0, myOffer: null });
});

test('withdrawing twice tells the owner once', async () => {
  const { owner, sender, offer } = await requestWithOffers(market);
  await withdraw(sender, offer);

  await withdraw(sender, offer);

  expect(await kindsToldTo(owner)).toEqual(['offer_withdrawn', 'offer_received']);
});

test('a replacement keeps the alias of the withdrawn offer', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market);
  await withdraw(sender, offer);

  await offerOn(request, sender, phoneOffer({ priceKrw: 500_000 }));

  const { items } = await owner.call(offersApi.received, { id: request.id });
  expect(items).toMatchObject([
    { alias: offer.alias, status: 'withdrawn', priceKrw: 600_000 },
    { alias: offer.alias, status: 'sent', priceKrw: 500_000 },
  ]);
});

test('an eleventh offer on one request is refused', async () => {
  const { request } = await openRequest(market);
  const seller = await market.person('phone_seller');
  for (let sent = 0; sent < 10; sent++) await withdraw(seller, await offerOn(request, seller));

  const refusal = await refusalOf(offerOn(request, seller));

  expect(refusal).toMatchObject({ status: 403, code: 'replaced_too_often' });
});

test('only its sender withdraws an offer', async () => {
  const { owner, offer } = await requestWithOffers(market);

  const refusal = await refusalOf(withdraw(owner, offer));

  expect(refusal).toMatchObject({ status: 403, code: 'not_offer_sender' });
});

test('a selected offer cannot be withdrawn', async () => {
  const { sender, offer } = await activeDeal(market);

  const refusal = await refusalOf(withdraw(sender, offer));

  expect(refusal).toMatchObject({ status: 409, code: 'request_selected' });
});

test('an offer on a closed request cannot be withdrawn', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market);
  await close(owner, request);

  const refusal = await refusalOf(withdraw(sender, offer));

  expect(refusal).toMatchObject({ status: 409, code: 'request_closed' });
});

describe('a withdrawn bid, once its request is edited to be for agents only', () => {
  const answered = sellRequest({ price: 1_200_000_000 });

  async function withdrawnBeforeEdit() {
    const bid = { terms: answered, role: 'consumer', offers: [directOffer()] };
    const { owner, request, sender, offer } = await requestWithOffers(market, bid);
    await withdraw(sender, offer);
    await edit(owner, request, sellRequest({ price: 990_000_000 }, { directVisible: false }));
    return { sender, offer };
  }

  test('is read with the terms that it answered', async () => {
    const { sender, offer } = await withdrawnBeforeEdit();

    const { request } = await sender.call(offersApi.read, { id: offer.id });

    expect(request).toMatchObject({ ...answered, version: 1 });
  });

  test('is listed with the terms that it answered', async () => {
    const { sender } = await withdrawnBeforeEdit();

    expect((await sender.call(offersApi.mine)).items).toMatchObject([{ request: answered }]);
  });
});
