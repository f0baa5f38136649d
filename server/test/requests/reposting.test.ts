import { DAY } from '@naranhi/domain/common/time';
import { dealsApi } from '@naranhi/domain/deals/api';
import { directOffer, movingRequest, phoneOffer, sellRequest } from '@naranhi/domain/test/builders';
import {
  activeDeal,
  close,
  kindsToldTo,
  noticesOf,
  openRequest,
  requestWithOffers,
  withdraw,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { repost, requestsOf } from './steps';

test('a repost is a new open request, and the offers stay with the original', async () => {
  const { owner, request } = await requestWithOffers(market);
  market.clock.advance(14 * DAY);

  await repost(owner, request);

  expect(await requestsOf(owner)).toMatchObject([
    { status: 'open', offerCount: 0 },
    { status: 'expired', offerCount: 1, id: request.id },
  ]);
});

test('an earlier offerer is led to the repost', async () => {
  const { owner, request, sender } = await requestWithOffers(market);
  await close(owner, request);

  const copy = await repost(owner, request);

  const [newest] = await noticesOf(sender);
  expect(newest).toMatchObject({ kind: 'request_reposted', link: { to: 'listing', id: copy.id } });
});

test('after a cancelled deal, only those who were passed over are invited back', async () => {
  const { owner, request, senders, deal } = await activeDeal(market, {
    offers: [phoneOffer(), phoneOffer()],
  });
  await owner.call(dealsApi.cancel, { id: deal.id, body: { reason: 'Out of stock' } });

  await repost(owner, request);

  const told = await Promise.all(senders.map(kindsToldTo));
  expect(told.map((kinds) => kinds.includes('request_reposted'))).toEqual([false, true]);
});

test('someone who withdrew is not invited back', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market);
  await withdraw(sender, offer);
  await close(owner, request);

  await repost(owner, request);

  expect(await kindsToldTo(sender)).toEqual([]);
});

test('a consumer is not invited to a repost that is for agents only', async () => {
  const { owner, request, sender } = await requestWithOffers(market, {
    terms: sellRequest(),
    role: 'consumer',
    offers: [directOffer()],
  });
  await close(owner, request);

  await repost(owner, request, sellRequest({}, { directVisible: false }));

  expect(await kindsToldTo(sender)).not.toContain('request_reposted');
});

test('a request that is still open cannot be reposted', async () => {
  const { owner, request } = await openRequest(market);

  const refusal = await refusalOf(repost(owner, request));

  expect(refusal).toMatchObject({ status: 409, code: 'request_still_open' });
});

test('a request cannot be reposted while its deal is active', async () => {
  const { owner, request } = await activeDeal(market);

  const refusal = await refusalOf(repost(owner, request));

  expect(refusal).toMatchObject({ status: 409, code: 'deal_stands' });
});

test('a request whose deal was completed cannot be reposted', async () => {
  const { owner, request, deal } = await activeDeal(market);
  await owner.call(dealsApi.complete, { id: deal.id });

  const refusal = await refusalOf(repost(owner, request));

  expect(refusal).toMatchObject({ status: 409, code: 'deal_stands' });
});

test('a repost keeps the category', async () => {
  const { owner, request } = await openRequest(market);
  await close(owner, request);

  const refusal = await refusalOf(repost(owner, request, movingRequest()));

  expect(refusal).toMatchObject({ status: 422, code: 'category_fixed' });
});

test('only the owner reposts', async () => {
  const { owner, request } = await openRequest(market);
  await close(owner, request);

  const refusal = await refusalOf(repost(await market.person('consumer'), request));

  expect(refusal).toMatchObject({ status: 403, code: 'not_request_owner' });
});
