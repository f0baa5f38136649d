import { randomUUID } from 'node:crypto';

import { DAY } from '@naranhi/domain/common/time';
import {
  findRequest,
  inDays,
  movingRequest,
  phoneOffer,
  phoneRequest,
} from '@naranhi/domain/test/builders';
import {
  close,
  offerOn,
  openRequest,
  requestWithOffers,
  withdraw,
} from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { SEVERAL_TIMES } from '../support/races';
import { outcomesOf, refusalOf } from '../support/refusals';
import { edit, read } from './steps';

const largerPhone = phoneRequest({ capacityGb: 512 });

test('a seller sees the edited terms, as a new version', async () => {
  const { owner, request } = await openRequest(market);

  await edit(owner, request, largerPhone);

  const seen = await read(await market.person('phone_seller'), request);
  expect(seen).toMatchObject({ ...largerPhone, version: 2 });
});

test('saving the same terms again makes no new version', async () => {
  const terms = findRequest({ areaM2: 59.98 });
  const { owner, request } = await openRequest(market, terms);

  expect((await edit(owner, request, terms)).version).toBe(1);
});

test('editing does not put off the expiry', async () => {
  const { owner, request } = await openRequest(market);
  market.clock.advance(5 * DAY);

  expect((await edit(owner, request, largerPhone)).expiresAt).toBe(request.expiresAt);
});

test('a buyer who now wants to rent becomes a tenant with the same number', async () => {
  const { owner, request } = await openRequest(market, findRequest());

  const edited = await edit(owner, request, findRequest({ method: 'jeonse' }));

  expect(edited.ownerAlias).toBe(request.ownerAlias.replace(/^\w+/, 'Tenant'));
});

test('a request with an offer cannot be edited', async () => {
  const { owner, request } = await requestWithOffers(market);

  const refusal = await refusalOf(edit(owner, request, largerPhone));

  expect(refusal).toMatchObject({ status: 409, code: 'request_has_offers' });
});

test('a withdrawn offer does not lock editing', async () => {
  const { owner, request, sender, offer } = await requestWithOffers(market);
  await withdraw(sender, offer);

  expect(await edit(owner, request, largerPhone)).toMatchObject(largerPhone);
});

test('a closed request cannot be edited', async () => {
  const { owner, request } = await openRequest(market);
  await close(owner, request);

  const refusal = await refusalOf(edit(owner, request, largerPhone));

  expect(refusal).toMatchObject({ status: 409, code: 'request_closed' });
});

test('an edit cannot change the category', async () => {
  const { owner, request } = await openRequest(market);

  const refusal = await refusalOf(edit(owner, request, movingRequest()));

  expect(refusal).toMatchObject({ status: 422, code: 'category_fixed' });
});

test('an edit cannot move the date into the past', async () => {
  const { owner, request } = await openRequest(market, movingRequest());

  const refusal = await refusalOf(edit(owner, request, movingRequest({ serviceDate: inDays(-1) })));

  expect(refusal).toMatchObject({ status: 422, code: 'date_in_past' });
});

test('only the owner edits', async () => {
  const { request } = await openRequest(market);

  const refusal = await refusalOf(edit(await market.person('consumer'), request, largerPhone));

  expect(refusal).toMatchObject({ status: 403, code: 'not_request_owner' });
});

test('a request that does not exist cannot be edited', async () => {
  const owner = await market.person('consumer');

  const refusal = await refusalOf(edit(owner, { id: randomUUID() }, largerPhone));

  expect(refusal.status).toBe(404);
});

test('of an edit and a first offer at once, exactly one lands', SEVERAL_TIMES, async () => {
  const { owner, request } = await openRequest(market);
  const seller = await market.person('phone_seller');

  const outcomes = await outcomesOf([
    offerOn(request, seller, phoneOffer({ requestVersion: request.version })),
    edit(owner, request, largerPhone),
  ]);

  expect(outcomes).toBeOneOf([
    ['ok', 'request_has_offers'],
    ['request_changed', 'ok'],
  ]);
});
