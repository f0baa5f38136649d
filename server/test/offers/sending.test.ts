import { randomUUID } from 'node:crypto';

import { DAY } from '@naranhi/domain/common/time';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  agentOffer,
  directOffer,
  findRequest,
  inDays,
  monthly,
  movingOffer,
  movingRequest,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import {
  activeDeal,
  close,
  noticesOf,
  offerOn,
  openRequest,
  requestWithOffers,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';

const flat = { complexName: '리센츠', areaM2: 84.99, floor: 12, availableDate: inDays(45) };

test.each([
  [
    'agent',
    findRequest(monthly()),
    agentOffer({
      monthlyRentKrw: 1_400_000,
      consultNotes: '남향, 올수리',
      visitTimes: [{ date: inDays(2), time: 'morning' }],
      proposedFlat: flat,
      message: '바로 보실 수 있어요',
    }),
  ],
  [
    'phone_seller',
    phoneRequest(),
    phoneOffer({
      carrier: 'SKT',
      planName: '5GX 레귤러',
      requiredPlan: { feeKrw: 109_000, months: 6 },
      addOns: { feeKrw: 15_000, months: 3 },
      instalmentMonths: 36,
    }),
  ],
  ['provider', movingRequest(), movingOffer({ includes: ['packing', 'ladder_truck'] })],
  ['consumer', sellRequest(), directOffer({ priceKrw: 30_000_000_000 })],
])("the owner reads every term of the %s's offer", async (role, terms, body) => {
  const { owner, offer } = await requestWithOffers(market, { role, terms, offers: [body] });

  const received = await owner.call(offersApi.read, { id: offer.id });

  expect(received).toMatchObject({ ...body, status: 'sent', offererRole: role });
});

test('the server works out the total, whatever the sender claims', async () => {
  const { offer } = await requestWithOffers(market, { offers: [phoneOffer({ totalCostKrw: 1 })] });

  expect(offer.totalCostKrw).toBe(1_800_000);
});

test('an offer needs a signed-in sender', async () => {
  const { request } = await openRequest(market);

  expect(await refusalOf(offerOn(request, market.visitor))).toMatchObject({ status: 401 });
});

test('an offer needs a request that exists', async () => {
  const seller = await market.person('phone_seller');

  expect(await refusalOf(offerOn({ id: randomUUID() }, seller))).toMatchObject({ status: 404 });
});

test.each([
  ['pending', 'Verification pending.'],
  ['rejected', 'Your verification was rejected. Apply again to send offers.'],
])('a %s professional is told "%s"', async (verification, message) => {
  const { request } = await openRequest(market);
  const seller = await market.person('phone_seller', { verification });

  expect(await refusalOf(offerOn(request, seller))).toMatchObject({ status: 403, message });
});

test('nobody answers their own request', async () => {
  const { owner, request } = await openRequest(market, sellRequest());

  const refusal = await refusalOf(offerOn(request, owner, directOffer()));

  expect(refusal).toMatchObject({ status: 403, code: 'own_request' });
});

test('a request for agents only takes no direct offer', async () => {
  const { request } = await openRequest(market, sellRequest({}, { directVisible: false }));

  const refusal = await refusalOf(offerOn(request, await market.person('consumer'), directOffer()));

  expect(refusal).toMatchObject({ status: 403, code: 'no_direct_offers' });
});

test('a sender has one offer on a request', async () => {
  const { request, sender } = await requestWithOffers(market);

  const refusal = await refusalOf(offerOn(request, sender));

  expect(refusal).toMatchObject({ status: 409, code: 'offer_exists' });
});

test('a closed request takes no offer', async () => {
  const { owner, request } = await openRequest(market);
  await close(owner, request);

  const refusal = await refusalOf(offerOn(request, await market.person('phone_seller')));

  expect(refusal).toMatchObject({ status: 409, code: 'request_closed' });
});

test('a request takes no offer after a selection', async () => {
  const { request } = await activeDeal(market);

  const refusal = await refusalOf(offerOn(request, await market.person('phone_seller')));

  expect(refusal).toMatchObject({ status: 409, code: 'request_selected' });
});

test('a request takes no offer past its expiry, even before the job has run', async () => {
  const { request } = await openRequest(market);
  market.clock.advance(14 * DAY);

  const refusal = await refusalOf(offerOn(request, await market.person('phone_seller')));

  expect(refusal).toMatchObject({ status: 409, code: 'request_expired' });
});

test('an offer written before an edit is refused', async () => {
  const { owner, request } = await openRequest(market);
  await owner.call(requestsApi.edit, { id: request.id, body: phoneRequest({ capacityGb: 512 }) });
  const stale = phoneOffer({ requestVersion: request.version });

  const refusal = await refusalOf(offerOn(request, await market.person('phone_seller'), stale));

  expect(refusal).toMatchObject({ status: 409, code: 'request_changed' });
});

test('a commission of 1.2% is refused with the cap of 0.9%', async () => {
  const { request } = await openRequest(market, sellRequest());
  const terms = agentOffer({ commissionPct: 1.2 });

  const refusal = await refusalOf(offerOn(request, await market.person('agent'), terms));

  expect(refusal).toMatchObject({
    status: 422,
    fields: { commissionPct: { message: 'Commission is capped at 0.9%.' } },
  });
});

test.each([
  ['message', 'agent', sellRequest(), agentOffer({ message: '전화 주세요 010 1234 5678' })],
  ['consultNotes', 'agent', sellRequest(), agentOffer({ consultNotes: 'minji@example.com' })],
  ['planName', 'phone_seller', phoneRequest(), phoneOffer({ planName: '카톡 abc123' })],
  [
    'proposedFlat.complexName',
    'consumer',
    findRequest(),
    directOffer({ proposedFlat: { ...flat, complexName: '공일공-1234-5678' } }),
  ],
])('a contact in %s is refused under that field', async (field, role, terms, body) => {
  const { request } = await openRequest(market, terms);

  const refusal = await refusalOf(offerOn(request, await market.person(role), body));

  expect(refusal).toMatchObject({ status: 422, fields: { [field]: { code: 'contact_in_text' } } });
});

test('the owner is not told of a refused offer', async () => {
  const { owner, request } = await openRequest(market);

  await refusalOf(offerOn(request, await market.person('phone_seller'), directOffer()));

  expect(await noticesOf(owner)).toEqual([]);
});

test('a retry after a lost reply gives the first offer, even once the request has closed', async () => {
  const { owner, request } = await openRequest(market);
  const seller = await market.person('phone_seller');
  const call = { id: request.id, body: phoneOffer(), idempotencyKey: 'one tap' };
  const first = await seller.call(offersApi.send, call);
  await close(owner, request);

  const retried = await seller.call(offersApi.send, call);

  expect(retried.id).toBe(first.id);
});

test('a retry with other terms is refused', async () => {
  const { request } = await openRequest(market);
  const seller = await market.person('phone_seller');
  const call = { id: request.id, body: phoneOffer(), idempotencyKey: 'one tap' };
  await seller.call(offersApi.send, call);

  const retry = seller.call(offersApi.send, { ...call, body: phoneOffer({ priceKrw: 1 }) });

  expect(await refusalOf(retry)).toMatchObject({ status: 409, code: 'already_sent' });
});
