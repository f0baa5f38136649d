import { requestsApi } from '@naranhi/domain/requests/api';
import { findRequest, sellRequest } from '@naranhi/domain/test/builders';
import { noticesOf, post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { posted } from './support';

const overBudget = sellRequest({ price: 1_400_000_000 });

test('a seeker is told when a new listing matches, with a link to it', async () => {
  const { owner: seeker } = await posted(findRequest());

  const listing = await posted(sellRequest());

  expect(await noticesOf(seeker)).toMatchObject([
    {
      kind: 'listing_matched',
      link: { to: 'listing', id: listing.id },
      subject: { category: 'apt_sell', name: '잠실엘스' },
    },
  ]);
});

test.each([
  ['does not match', overBudget],
  ['takes no direct offers', sellRequest({}, { directVisible: false })],
])('a seeker is not told of a listing that %s', async (_why, terms) => {
  const { owner: seeker } = await posted(findRequest());

  await posted(terms);

  expect(await noticesOf(seeker)).toEqual([]);
});

test('a seeker who takes no direct offers is still told', async () => {
  const { owner: seeker } = await posted(findRequest({}, { directVisible: false }));

  await posted(sellRequest());

  expect(await noticesOf(seeker)).toHaveLength(1);
});

test('a seeker with two matching searches is told once', async () => {
  const { owner: seeker } = await posted(findRequest());
  await post(seeker, findRequest({ radiusKm: 5 }));

  await posted(sellRequest());

  expect(await noticesOf(seeker)).toHaveLength(1);
});

test('a seeker who has closed the search is not told', async () => {
  const { owner: seeker, id } = await posted(findRequest());
  await seeker.call(requestsApi.close, { id });

  await posted(sellRequest());

  expect(await noticesOf(seeker)).toEqual([]);
});

test('a seller is not told of a new seeker', async () => {
  const { owner: seller } = await posted(sellRequest());

  await posted(findRequest());

  expect(await noticesOf(seller)).toEqual([]);
});

test('a seeker is told when an edit brings a listing within budget', async () => {
  const { owner: seeker } = await posted(findRequest());
  const { owner: seller, id } = await posted(overBudget);

  await seller.call(requestsApi.edit, { id, body: sellRequest() });

  expect(await noticesOf(seeker)).toMatchObject([{ kind: 'listing_matched' }]);
});

test('a seeker is not told again when a matching listing is edited', async () => {
  const { owner: seeker } = await posted(findRequest());
  const { owner: seller, id } = await posted(sellRequest());

  await seller.call(requestsApi.edit, { id, body: sellRequest({ floor: 10 }) });

  expect(await noticesOf(seeker)).toHaveLength(1);
});
