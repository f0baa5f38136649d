import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { phoneOffer } from '@naranhi/domain/test/builders';
import {
  close,
  offerOn,
  openRequest,
  requestWithOffers,
  withdraw,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf } from '../support/refusals';

const sellers = (length) =>
  Promise.all(Array.from({ length }, () => market.person('phone_seller')));

test('a double tap gives the same offer twice', async () => {
  const { request } = await openRequest(market);
  const [seller] = await sellers(1);
  const tap = () =>
    seller.call(offersApi.send, { id: request.id, body: phoneOffer(), idempotencyKey: 'tap' });

  const [first, second] = await Promise.all([tap(), tap()]);

  expect(second.id).toBe(first.id);
});

test('of two offers sent at once by one seller, one is refused', async () => {
  const { request } = await openRequest(market);
  const [seller] = await sellers(1);

  const outcomes = await outcomesOf([offerOn(request, seller), offerOn(request, seller)]);

  expect(outcomes.sort()).toEqual(['offer_exists', 'ok']);
});

test('offers sent at once are all counted', async () => {
  const { owner, request } = await openRequest(market);

  await Promise.all((await sellers(12)).map((seller) => offerOn(request, seller)));

  expect(await owner.call(requestsApi.read, { id: request.id })).toMatchObject({ offerCount: 12 });
});

test('an offer that races the closing is refused or declined, and never left waiting', async () => {
  const { owner, request } = await openRequest(market);
  const rivals = await sellers(8);
  const send = (seller) => offerOn(request, seller);

  const early = outcomesOf(rivals.slice(0, 4).map(send));
  const closing = close(owner, request);
  const late = outcomesOf(rivals.slice(4).map(send));
  await closing;

  const outcomes = [...(await early), ...(await late)];
  const counts = await Promise.all(rivals.map((seller) => seller.call(offersApi.counts)));
  const countsAfter = { ok: { sent: 0, declined: 1 }, request_closed: { sent: 0, declined: 0 } };
  expect(counts).toMatchObject(outcomes.map((outcome) => countsAfter[outcome]));
});

test('a double-tapped withdrawal lowers the count once', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market, {
    offers: [phoneOffer(), phoneOffer()],
  });
  const tap = () => withdraw(sender, offer);

  await Promise.all([tap(), tap()]);

  expect(await owner.call(requestsApi.read, { id: request.id })).toMatchObject({ offerCount: 1 });
});
