import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceFromBest } from '../../src/comparing/bestValue';
import { bestPriceFor, bestToCompare, rankOffers } from '../../src/comparing/ranking';
import { readOffers } from '../../src/comparing/reading';
import { bestFirst, reversed, sortOffers } from '../../src/comparing/sorting';
import {
  agentOffer,
  findRequest,
  internetOffer,
  internetRequest,
  movingRequest,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '../builders';
import { anyRequest, offersInTwoOrders } from './arbitraries';
import {
  CHEAP_DEVICE,
  idsOf,
  LARGE_DEPOSIT,
  PLAIN_PHONE,
  received,
  rent,
  rentSearch,
} from './examples';

const priced = (...prices) => prices.map((priceKrw) => ({ priceKrw }));
const sortedBy = (key) => (request, offers) => sortOffers(request, offers, bestFirst(request, key));

test('a phone at 600,000 + 50,000 × 24 is listed before one at 300,000 + 65,000 × 24', () => {
  const ranked = rankOffers(phoneRequest(), received(CHEAP_DEVICE, PLAIN_PHONE));

  expect(ranked).toMatchObject([PLAIN_PHONE, CHEAP_DEVICE]);
});

test('higher is better for someone selling', () => {
  expect(idsOf(rankOffers(sellRequest(), received(...priced(1, 3, 2))))).toEqual(['B', 'C', 'A']);
});

test('lower is better for a seeker', () => {
  expect(idsOf(rankOffers(findRequest(), received(...priced(1, 3, 2))))).toEqual(['A', 'C', 'B']);
});

test.each([sellRequest(), findRequest()])(
  'a tie goes to the earlier offer on $category',
  (request) => {
    const [earlier, later] = received({ priceKrw: 5, id: 'Z' }, { priceKrw: 5 });

    expect(rankOffers(request, [later, earlier])).toEqual([earlier, later]);
  },
);

test('an estimate ranks after every bid, however high it is', () => {
  const offers = received(agentOffer({ priceKrw: 9_000_000_000 }), ...priced(1));

  expect(idsOf(rankOffers(sellRequest(), offers))).toEqual(['B', 'A']);
});

test('a short internet contract does not win by its lower total', () => {
  const offers = received(
    internetOffer({ contractMonths: 12 }),
    internetOffer({ contractMonths: 36 }),
  );

  expect(idsOf(rankOffers(internetRequest(), offers))).toEqual(['B', 'A']);
});

test.each([
  ['ranking', rankOffers],
  ['the choice of the best offers', bestToCompare],
  ['the reading', readOffers],
  ['sorting by price', sortedBy('price')],
  ['sorting by commission', sortedBy('commission')],
  ['sorting by date', sortedBy('date')],
])('%s does not depend on the order in which offers are given', (_name, rule) => {
  fc.assert(
    fc.property(anyRequest, offersInTwoOrders, (request, [offers, shuffled]) => {
      expect(rule(request, shuffled)).toEqual(rule(request, offers));
    }),
  );
});

test('with nothing ticked, the best three offers that still stand are compared', () => {
  const offers = received({ priceKrw: 1, status: 'withdrawn' }, ...priced(5, 4, 3, 2));

  expect(idsOf(bestToCompare(movingRequest(), offers))).toEqual(['E', 'D', 'C']);
});

test('the best estimate is compared beside the best bids', () => {
  const offers = received(...priced(5, 4, 3), agentOffer({ priceKrw: 1 }));

  expect(idsOf(bestToCompare(sellRequest(), offers))).toContain('D');
});

test('the cheapest phone over 24 months is compared even if its total is the highest', () => {
  const short = phoneOffer({ priceKrw: 900_000, contractMonths: 12 });

  expect(
    idsOf(bestToCompare(phoneRequest(), received(short, short, short, PLAIN_PHONE))),
  ).toContain('D');
});

test.each([
  ['price', ['A', 'C', 'B']],
  ['commission', ['B', 'C', 'A']],
  ['date', ['C', 'B', 'A']],
])('a seller’s list sorts by %s, best first', (key, order) => {
  const offers = received(
    agentOffer({ priceKrw: 1_250_000_000, commissionPct: 0.6 }),
    ...priced(1_100_000_000),
    agentOffer({ priceKrw: 1_200_000_000, commissionPct: 0.3 }),
  );

  expect(idsOf(sortedBy(key)(sellRequest(), offers))).toEqual(order);
});

test('a sort can be turned round', () => {
  const dearestFirst = reversed(bestFirst(movingRequest(), 'price'));

  const sorted = sortOffers(movingRequest(), received(...priced(1, 3, 2)), dearestFirst);

  expect(idsOf(sorted)).toEqual(['B', 'C', 'A']);
});

test('monthly rents sort by rent and deposit together', () => {
  const offers = received(rent(10_000_000, 2_000_000), LARGE_DEPOSIT, rent(900_000_000, 100_000));

  expect(idsOf(sortedBy('price')(rentSearch(), offers))).toEqual(['B', 'A', 'C']);
});

test('the selected offer leads the list, and a withdrawn one ends it', () => {
  const offers = received(
    { priceKrw: 1, status: 'withdrawn' },
    { priceKrw: 2, status: 'declined' },
    { priceKrw: 3, status: 'selected' },
  );

  expect(idsOf(sortedBy('price')(movingRequest(), offers))).toEqual(['C', 'B', 'A']);
});

function priceDistances(request, ...terms) {
  const row = received(...terms).map((offer) => ({ offer, amountKrw: offer.priceKrw }));
  return row.map((entry) => distanceFromBest(request, entry, row, bestPriceFor(request)));
}

test('each value in a row is given its distance from the best', () => {
  expect(priceDistances(movingRequest(), ...priced(150, 100, 120))).toEqual([50, 0, 20]);
});

test('no value is best in a row where all are the same', () => {
  expect(priceDistances(movingRequest(), ...priced(100, 100))).toEqual([null, null]);
});

test('a best value is marked only among offers of one kind', () => {
  const estimate = agentOffer({ priceKrw: 900 });

  expect(priceDistances(sellRequest(), estimate, ...priced(100, 120))).toEqual([null, -20, 0]);
});

test('a withdrawn offer is never the best value', () => {
  const withdrawn = { priceKrw: 1, status: 'withdrawn' };

  expect(priceDistances(movingRequest(), withdrawn, ...priced(100, 120))).toEqual([null, 0, 20]);
});
