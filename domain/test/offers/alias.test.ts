import fc from 'fast-check';
import { expect, test } from 'vitest';

import { drawAlias, offererWord, ownerWord, readAlias } from '../../src/offers/alias';
import { findRequest, movingRequest, phoneRequest, sellRequest } from '../builders';

const drawing = (draws) => () => draws.shift();
const anyDraw = fc.integer({ min: 0, max: 8999 });

test('an alias is its word and four digits', () => {
  fc.assert(
    fc.property(anyDraw, (draw) => {
      expect(drawAlias('Agent', [], () => draw)).toMatch(/^Agent #[1-9]\d{3}$/);
    }),
  );
});

test('no two people in a request share a number, whatever their words', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyDraw, { minLength: 2 }), ([free, ...used]) => {
      const taken = used.map((draw) => drawAlias('Buyer', [], () => draw));

      const alias = drawAlias('Agent', taken, drawing([...used, free]));

      expect(taken.map((it) => readAlias(it).number)).not.toContain(readAlias(alias).number);
    }),
  );
});

test('an alias reads back as its word and number', () => {
  expect(readAlias('Agent #4821')).toEqual({ word: 'Agent', number: 4821 });
});

test.each([
  ['sells a flat', 'Owner', sellRequest()],
  ['wants to buy a flat', 'Buyer', findRequest()],
  ['wants a jeonse', 'Tenant', findRequest({ method: 'jeonse' })],
  ['wants a phone', 'Customer', phoneRequest()],
])('someone who %s goes by %s', (_, word, request) => {
  expect(ownerWord(request)).toBe(word);
});

test.each([
  ['an agent', 'Agent', 'agent', sellRequest()],
  ['a phone seller', 'Seller', 'phone_seller', phoneRequest()],
  ['a mover', 'Provider', 'provider', movingRequest()],
  ['a consumer who bids on a sale', 'Buyer', 'consumer', sellRequest()],
  ['a consumer who bids on a jeonse', 'Tenant', 'consumer', sellRequest({ method: 'jeonse' })],
  ['a consumer who answers a seeker', 'Owner', 'consumer', findRequest()],
])('%s goes by %s', (_, word, role, request) => {
  expect(offererWord(role, request)).toBe(word);
});
