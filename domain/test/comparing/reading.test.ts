import { expect, test } from 'vitest';

import { readOffers } from '../../src/comparing/reading';
import { agentOffer, directOffer, findRequest, phoneRequest, sellRequest } from '../builders';
import {
  CHEAP_DEVICE,
  LARGE_DEPOSIT,
  PHONE_WITH_CONDITIONS,
  PLAIN_PHONE,
  received,
  rentSearch,
  SMALL_DEPOSIT,
} from './examples';

test('the reading says by how much the best offer beats the next', () => {
  const [other, best] = received(CHEAP_DEVICE, PLAIN_PHONE);

  expect(readOffers(phoneRequest(), [other, best])).toMatchObject({
    kind: 'ahead',
    best,
    other,
    gapKrw: 60_000,
  });
});

test.each([
  ['total', phoneRequest(), [PHONE_WITH_CONDITIONS, PLAIN_PHONE], 39_000],
  ['rent', rentSearch(), [LARGE_DEPOSIT, SMALL_DEPOSIT], 125_000],
  ['price', findRequest(), [agentOffer(), directOffer({ priceKrw: 1_212_000_000 })], 3_324_000],
])(
  'the reading says when the lowest %s is not the cheapest offer',
  (_name, request, terms, gapKrw) => {
    const [other, best] = received(...terms);

    expect(readOffers(request, [other, best])).toMatchObject({
      kind: 'overtakes',
      best,
      other,
      gapKrw,
    });
  },
);

test('a total that only looks lowest is pointed out even when the cheapest two are level', () => {
  const offers = received(PHONE_WITH_CONDITIONS, PLAIN_PHONE, PLAIN_PHONE);

  expect(readOffers(phoneRequest(), offers)).toMatchObject({ kind: 'overtakes', other: offers[0] });
});

test('the reading sets a bid beside an estimate, and never lets the estimate win', () => {
  const [estimate, bid] = received(agentOffer(), directOffer());

  expect(readOffers(sellRequest(), [estimate, bid])).toMatchObject({
    kind: 'bidAndEstimate',
    best: bid,
    other: estimate,
  });
});

test('the reading says when there are only estimates', () => {
  const offers = received(agentOffer(), agentOffer({ commissionPct: 0.3 }));

  expect(readOffers(sellRequest(), offers)).toMatchObject({
    kind: 'estimatesOnly',
    best: offers[1],
  });
});

test('two rents read as level at the rate where they tie', () => {
  expect(readOffers(rentSearch(), received(SMALL_DEPOSIT, LARGE_DEPOSIT), 4).kind).toBe('level');
});

test('there is no reading once only one offer stands', () => {
  const offers = received(PLAIN_PHONE, { ...CHEAP_DEVICE, status: 'withdrawn' });

  expect(readOffers(phoneRequest(), offers)).toBeNull();
});
