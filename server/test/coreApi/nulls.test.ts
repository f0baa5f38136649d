import { phoneOffer, sellRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';

async function sendOffer(terms) {
  const request = await post(await market.person('consumer'));
  const seller = await market.person('phone_seller');
  return seller.http.post(`/requests/${request.id}/offers`, phoneOffer(terms));
}

test('a request takes null for its optional fields', async () => {
  const owner = await market.person('consumer');
  const terms = sellRequest({ floor: null, depositKrw: null }, { notes: null });

  const reply = await owner.http.post('/requests', terms);

  expect(reply).toMatchObject({ status: 201, data: { notes: '' } });
});

test('an offer takes null for the fields of other senders', async () => {
  const reply = await sendOffer({ commissionPct: null, consultNotes: null });

  expect(reply.status).toBe(201);
});

test('a required field that is null counts as missing', async () => {
  const reply = await sendOffer({ priceKrw: null });

  expect(reply.data.error.fields).toMatchObject({ priceKrw: { code: 'required' } });
});
