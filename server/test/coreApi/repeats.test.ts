import { uploadImage } from '@naranhi/dev/uploading';
import { sale } from '@naranhi/domain/test/brokerageSteps';
import { phoneOffer, phoneRequest } from '@naranhi/domain/test/builders';
import { aPost, writtenPost } from '@naranhi/domain/test/community/steps';
import { activeDeal, post } from '@naranhi/domain/test/steps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { bodyOf } from './support';

const WITH_KEY = { headers: { 'Idempotency-Key': 'one-attempt' } };

/** Each sets the scene for one creating call, and gives a `change` that its body could take. */
const CREATING_CALLS = {
  'a request': async () => ({
    caller: await market.person('consumer'),
    path: '/requests',
    body: phoneRequest(),
    change: { notes: 'In black' },
  }),
  'an offer': async () => {
    const request = await post(await market.person('consumer'));
    return {
      caller: await market.person('phone_seller'),
      path: `/requests/${request.id}/offers`,
      body: phoneOffer(),
      change: { priceKrw: 1 },
    };
  },
  'a verification': async () => {
    const caller = await market.person('agent', { verification: 'pending' });
    const { id: uploadId } = await uploadImage(caller, 'licence');
    return {
      caller,
      path: '/verifications',
      body: { uploadId, businessName: '한강공인', registrationNumber: '11710-2020-1' },
      change: { businessName: '잠실공인' },
    };
  },
  'a hand-over': async () => {
    const { owner, deal } = await activeDeal(market, sale());
    return {
      caller: owner,
      path: `/deals/${deal.id}/brokerage`,
      body: {},
      change: { quotedFeeKrw: 1 },
    };
  },
  'a post': async () => ({
    caller: await market.person('consumer'),
    path: '/posts',
    body: aPost(),
    change: { title: 'Another title' },
  }),
  'a report': async () => {
    const { reader, target } = await writtenPost(market);
    return {
      caller: reader,
      path: '/reports',
      body: { ...target, reason: 'Spam' },
      change: { reason: 'Fraud' },
    };
  },
};

describe.each(Object.entries(CREATING_CALLS))('%s sent again with its key', (_, setScene) => {
  test('gives what the first call made', async () => {
    const { caller, path, body } = await setScene();
    const first = await bodyOf(caller.http.post(path, body, WITH_KEY));

    const second = await bodyOf(caller.http.post(path, body, WITH_KEY));

    expect(second).toEqual(first);
  });

  test('gets 409 if its body has changed', async () => {
    const { caller, path, body, change } = await setScene();
    await caller.http.post(path, body, WITH_KEY);

    const reply = await caller.http.post(path, { ...body, ...change }, WITH_KEY);

    expect(reply).toMatchObject({ status: 409, data: { error: { code: 'already_sent' } } });
  });
});
