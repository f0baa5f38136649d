import { after, DAY } from '@naranhi/domain/common/time';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  findRequest,
  inDays,
  internetRequest,
  monthly,
  movingRequest,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { openRequest, post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { read, requestsOf } from './steps';

const postWithKey = (owner, body = phoneRequest()) =>
  owner.call(requestsApi.post, { body, idempotencyKey: 'one-tap' });

test.each([
  ['a flat for sale', sellRequest({ price: 4_500_000_000, areaM2: 84.97 })],
  ['a flat to let', sellRequest(monthly(), { directVisible: false })],
  ['a wanted flat', findRequest()],
  ['a phone', phoneRequest({ preferredCarrier: 'SKT' })],
  ['internet', internetRequest()],
  ['moving', movingRequest({ notes: '피아노 🎹 <b>1대</b>' })],
])('a request for %s is kept as it was posted', async (_, terms) => {
  const { owner, request } = await openRequest(market, terms);

  expect(await read(owner, request)).toMatchObject(terms);
});

test('a new request is open for 14 days', async () => {
  const { request } = await openRequest(market);

  expect(request).toMatchObject({ status: 'open', expiresAt: after(request.createdAt, 14 * DAY) });
});

test('the owner cannot set the status or the count of offers', async () => {
  const { request } = await openRequest(
    market,
    movingRequest({ status: 'selected', offerCount: 9 }),
  );

  expect(request).toMatchObject({ status: 'open', offerCount: 0 });
});

test('a visitor cannot post', async () => {
  expect((await refusalOf(post(market.visitor))).status).toBe(401);
});

test.each(['agent', 'phone_seller', 'staff', 'moderator'])(
  'the %s role cannot post',
  async (role) => {
    const refusal = await refusalOf(post(await market.person(role)));

    expect(refusal).toMatchObject({ status: 403, code: 'wrong_role' });
  },
);

test.each([
  ['aptFields.priceMin', 'price_order', findRequest({ priceMin: 2, priceMax: 1 })],
  ['aptFields.moveInDate', 'date_in_past', sellRequest({ moveInDate: inDays(-1) })],
  ['serviceDate', 'date_in_past', movingRequest({ serviceDate: inDays(-1) })],
  ['aptFields', 'required', { category: 'apt_sell' }],
  ['phoneFields', 'invalid_value', { category: 'phone', phoneFields: 'Galaxy' }],
])('a refusal names the field %s, with the reason %s', async (field, code, terms) => {
  const refusal = await refusalOf(openRequest(market, terms));

  expect(refusal).toMatchObject({ status: 422, fields: { [field]: { code } } });
});

test('a refused request is not saved', async () => {
  const owner = await market.person('consumer');

  await refusalOf(post(owner, movingRequest({ serviceDate: inDays(-1) })));

  expect(await requestsOf(owner)).toEqual([]);
});

test('repeating an idempotency key gives the first request', async () => {
  const owner = await market.person('consumer');
  const first = await postWithKey(owner);

  expect(await postWithKey(owner)).toEqual(first);
});

test('simultaneous posts with one key make one request', async () => {
  const owner = await market.person('consumer');

  await Promise.all([postWithKey(owner), postWithKey(owner), postWithKey(owner)]);

  expect(await requestsOf(owner)).toHaveLength(1);
});

test('a key cannot be used again for different terms', async () => {
  const owner = await market.person('consumer');
  await postWithKey(owner);

  const refusal = await refusalOf(postWithKey(owner, phoneRequest({ capacityGb: 512 })));

  expect(refusal).toMatchObject({ status: 409, code: 'already_sent' });
});

test('a refused post leaves its key free for the mended one', async () => {
  const owner = await market.person('consumer');
  await refusalOf(postWithKey(owner, movingRequest({ serviceDate: inDays(-1) })));

  expect(await postWithKey(owner, movingRequest())).toMatchObject({ status: 'open' });
});

test('two people may use the same key', async () => {
  const one = await postWithKey(await market.person('consumer'));
  const other = await postWithKey(await market.person('consumer'));

  expect(other.id).not.toBe(one.id);
});
