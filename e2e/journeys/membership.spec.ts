import { requestsApi } from '@naranhi/domain/requests/api';
import { inDays } from '@naranhi/domain/test/builders';
import { consumerWithOpen } from '@naranhi/domain/test/membership/steps';
import { offerOn } from '@naranhi/domain/test/steps';
import { expect } from '@playwright/test';

import { test } from '../support/journey';

const DRAFT = '마포에서 송파로, 방 두 개 포장이사';

async function tryAFourth(phone) {
  await phone.sees('3 of 3 used');
  await phone.tap('Moving');
  await phone.pickDate('Moving date', inDays(30));
  await phone.type('Conditions', DRAFT);
  await phone.tap('Post request');
  await phone.sees('Close a request or upgrade membership.');
}

/** Newest first, each by its model or its conditions. */
async function openRequestsOf(owner) {
  const { items } = await owner.call(requestsApi.mine, { query: { state: 'open' } });
  return items.map(({ phoneFields, notes }) => phoneFields?.model ?? notes);
}

test('at the limit, closing a request posts the kept draft', async ({ market, openPhone }) => {
  const { owner, requests } = await consumerWithOpen(market, 3);
  await offerOn(requests[1], await market.person('phone_seller'));
  const phone = await openPhone(owner);
  await tryAFourth(phone);

  await phone.tap('Close Phone 2 · 256 GB');
  await phone.sees('Its offer will be declined.');
  await phone.tap('Close request');

  await expect.poll(() => openRequestsOf(owner)).toEqual([DRAFT, 'Phone 3', 'Phone 1']);
  await phone.doesNotSee('Post request');
  await phone.sees(DRAFT);
});

test('at the limit, Plus lets the kept draft through as a fourth', async ({
  market,
  openPhone,
}) => {
  const { owner } = await consumerWithOpen(market, 3);
  const phone = await openPhone(owner);
  await tryAFourth(phone);
  await phone.tap('See Plus');
  await phone.tap('Request Plus');
  await phone.tap('Send request');

  const staffPhone = await openPhone(await market.person('staff'));
  await staffPhone.tap('Membership', 'tab');
  await staffPhone.tap(/^Grant: Customer/);
  await staffPhone.tap('Grant Plus');

  await phone.sees('Renew Plus');
  await phone.tap('Back');
  await phone.tap('Post request');

  await expect.poll(() => openRequestsOf(owner)).toEqual([DRAFT, 'Phone 3', 'Phone 2', 'Phone 1']);
});
