import { sale, waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { inDays } from '@naranhi/domain/test/builders';
import { writtenPost } from '@naranhi/domain/test/community/steps';
import { activeDeal, openRequest, requestWithOffers } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { connect } from '../support/sockets';
import { bodyOf } from './support';

const date = inDays(30);
const flat = { lat: 37.5, lng: 127, areaM2: 84, method: 'sale', moveInDate: date };
const price = { priceMin: 900_000_000, priceMax: 900_000_000 };
const contract = { priceKrw: 0, monthlyFeeKrw: 50_000, contractMonths: 24 };

describe.each([
  {
    terms: { category: 'apt_sell', aptFields: { ...flat, ...price, complexName: '반포자이' } },
    role: 'agent',
    offer: { priceKrw: 900_000_000, commissionPct: 0.4 },
  },
  {
    terms: { category: 'apt_find', aptFields: { ...flat, ...price, radiusKm: 2 } },
    role: 'consumer',
    offer: { priceKrw: 900_000_000 },
  },
  {
    terms: {
      category: 'phone',
      phoneFields: { model: 'iPhone 17', capacityGb: 256, subscription: 'new' },
    },
    role: 'phone_seller',
    offer: contract,
  },
  { terms: { category: 'internet', serviceDate: date }, role: 'provider', offer: contract },
  {
    terms: { category: 'moving', serviceDate: date },
    role: 'provider',
    offer: { priceKrw: 900_000 },
  },
])('with only the required fields of $terms.category', ({ terms, role, offer }) => {
  test('a request is posted', async () => {
    const owner = await market.person('consumer');

    const request = await bodyOf(owner.http.post('/requests', terms));

    expect(request).toMatchObject({
      ...terms,
      ownerId: owner.id,
      status: 'open',
      notes: '',
      offerCount: 0,
    });
  });

  test('an offer reaches the owner', async () => {
    const { owner, request } = await openRequest(market, terms);
    const providerCategory = role === 'provider' ? terms.category : null;
    const sender = await market.person(role, { providerCategory });

    await sender.http.post(`/requests/${request.id}/offers`, offer);

    expect(await bodyOf(owner.http.get(`/requests/${request.id}/offers`))).toMatchObject({
      items: [{ ...offer, requestId: request.id, offererRole: role, status: 'sent', message: '' }],
      nextCursor: null,
    });
  });
});

test('selecting needs no body, and gives the deal', async () => {
  const { owner, sender, request, offer } = await requestWithOffers(market);

  const deal = await bodyOf(owner.http.post(`/offers/${offer.id}/select`));

  expect(deal).toMatchObject({
    requestId: request.id,
    offerId: offer.id,
    partyIds: [owner.id, sender.id],
    chatId: expect.any(String),
    brokerage: false,
  });
});

test("a selected offer gives its owner the sender's id", async () => {
  const { owner, sender, offer } = await activeDeal(market);

  const selected = await bodyOf(owner.http.get(`/offers/${offer.id}`));

  expect(selected).toMatchObject({ status: 'selected', offererId: sender.id });
});

test.each([undefined, null])(
  'a message whose client id is %s is listed by its seq',
  async (clientId) => {
    const { owner, sender, deal } = await activeDeal(market);
    const socket = await connect(owner);

    await socket.emitWithAck('message', { chatId: deal.chatId, body: '안녕하세요', clientId });

    expect(await bodyOf(sender.http.get(`/chats/${deal.chatId}/messages?after=0`))).toMatchObject({
      items: [{ seq: 1, body: '안녕하세요' }],
    });
  },
);

test('handing over needs no body, and gives the case with its fee before VAT', async () => {
  const { owner, deal } = await activeDeal(market, sale());

  const opened = await bodyOf(owner.http.post(`/deals/${deal.id}/brokerage`));

  expect(opened).toMatchObject({
    dealId: deal.id,
    staffId: null,
    stage: 'visit',
    feeKrw: 2_962_500,
  });
});

test('a case moves with only `from` and `to`', async () => {
  const { id, staff, client } = await waitingCase(market);

  await staff.http.post(`/brokerage-cases/${id}/stage`, { from: 'visit', to: 'contract' });

  expect(await bodyOf(client.http.get(`/brokerage-cases/${id}`))).toMatchObject({
    staffId: staff.id,
    stage: 'contract',
    stageDates: { contract: expect.stringMatching(/^\d{4}-\d\d-\d\d$/) },
  });
});

test('a post needs only a topic, a kind, a title and a body', async () => {
  const author = await market.person('consumer');
  const fields = { topic: 'phone', kind: 'review', title: '후기', body: '좋았어요.' };

  await author.http.post('/posts', fields);

  expect(await bodyOf(author.http.get('/posts'))).toMatchObject({
    items: [{ ...fields, photoUrls: [], likeCount: 0, hidden: false }],
  });
});

test('a report needs only a target and a reason', async () => {
  const { reader, post } = await writtenPost(market);
  const fields = { targetType: 'post', targetId: post.id, reason: 'Spam' };

  const report = await bodyOf(reader.http.post('/reports', fields));

  expect(report).toMatchObject({ ...fields, reporterId: reader.id, status: 'open' });
});
