import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkInput, parseInput } from '../../src/api/validation';
import { MAX_WON } from '../../src/common/money';
import { requestInput } from '../../src/requests/request';
import {
  findRequest,
  internetRequest,
  monthly,
  movingRequest,
  phoneRequest,
  sellRequest,
} from '../builders';

/** The code of each refused field, by its path. */
function problemsOf(input) {
  const reasons = Object.entries(checkInput(requestInput, input));
  return Object.fromEntries(reasons.map(([path, { code }]) => [path, code]));
}

describe('any request', () => {
  test.each([sellRequest(), findRequest(), phoneRequest(), internetRequest(), movingRequest()])(
    'a complete $category request is accepted',
    (request) => {
      expect(problemsOf(request)).toEqual({});
    },
  );

  test('an unknown category is refused', () => {
    expect(problemsOf({ category: 'car' })).toEqual({ category: 'invalid_value' });
  });

  test('notes may be left out', () => {
    expect(parseInput(requestInput, movingRequest({ notes: undefined })).notes).toBe('');
  });

  test('notes hold at most 1,000 characters', () => {
    expect(problemsOf(movingRequest({ notes: '가'.repeat(1001) }))).toEqual({ notes: 'too_long' });
  });

  test.each([
    ['notes', movingRequest({ notes: '010 1234 5678로 연락 주세요' })],
    ['aptFields.complexName', sellRequest({ complexName: '잠실엘스 카톡 abc123' })],
    ['aptFields.address', sellRequest({ address: 'open.kakao.com/o/abc' })],
    ['phoneFields.model', phoneRequest({ model: 'S26 me@example.com' })],
  ])('contact details are refused in %s', (path, request) => {
    expect(problemsOf(request)).toEqual({ [path]: 'contact_in_text' });
  });

  test("another category's fields are dropped", () => {
    const mixed = movingRequest({ phoneFields: phoneRequest().phoneFields });

    expect(parseInput(requestInput, mixed)).not.toHaveProperty('phoneFields');
  });

  test('a rule across fields is reported while another field is still missing', () => {
    const request = findRequest({ priceMin: 2, priceMax: 1, areaM2: undefined });

    expect(problemsOf(request)).toEqual({
      'aptFields.areaM2': 'required',
      'aptFields.priceMin': 'price_order',
    });
  });
});

describe('an apartment', () => {
  test('a price range is accepted exactly when it is in order', () => {
    const price = fc.integer({ min: 1, max: MAX_WON });
    fc.assert(
      fc.property(price, price, (priceMin, priceMax) => {
        const expected = priceMin > priceMax ? { 'aptFields.priceMin': 'price_order' } : {};
        expect(problemsOf(findRequest({ priceMin, priceMax }))).toEqual(expected);
      }),
    );
  });

  test.each([
    ['priceMin', 0, 'too_low'],
    ['priceMin', -1, 'too_low'],
    ['priceMin', 1000.5, 'not_whole'],
    ['priceMin', '10억', 'not_a_number'],
    ['priceMax', MAX_WON + 1, 'too_high'],
    ['areaM2', 9.99, 'too_low'],
    ['areaM2', 400.01, 'too_high'],
    ['radiusKm', undefined, 'required'],
    ['radiusKm', 0, 'too_low'],
    ['radiusKm', 31, 'too_high'],
    ['method', 'swap', 'invalid_value'],
    ['moveInDate', undefined, 'required'],
    ['moveInDate', '2031-02-30', 'invalid_value'],
  ])("a seeker's %s of %s is refused as %s", (field, value, code) => {
    expect(problemsOf(findRequest({ [field]: value }))).toEqual({ [`aptFields.${field}`]: code });
  });

  test.each([10, 84.97, 400])('an area of %d m² is accepted', (areaM2) => {
    expect(problemsOf(sellRequest({ areaM2 }))).toEqual({});
  });

  test('a floor is a whole number', () => {
    expect(problemsOf(sellRequest({ floor: 2.5 }))).toEqual({ 'aptFields.floor': 'not_whole' });
  });

  test('a place outside Seoul is refused', () => {
    const inBusan = sellRequest({ lat: 35.16, lng: 129.16 });

    expect(problemsOf(inBusan)).toEqual({ 'aptFields.lat': 'outside_seoul' });
  });

  test('a seller names the complex', () => {
    const unnamed = sellRequest({ complexName: '  ' });

    expect(problemsOf(unnamed)).toEqual({ 'aptFields.complexName': 'required' });
  });

  test('a seeker need not name a complex', () => {
    expect(problemsOf(findRequest({ complexName: undefined }))).toEqual({});
  });

  test("a seller's asking price is both bounds", () => {
    const range = sellRequest({ priceMin: 1_000_000_000, priceMax: 1_100_000_000 });

    expect(problemsOf(range)).toEqual({ 'aptFields.priceMax': 'one_asking_price' });
  });

  test.each(['depositKrw', 'monthlyRentKrw'])('monthly rent needs %s', (field) => {
    const request = sellRequest({ ...monthly(), [field]: undefined });

    expect(problemsOf(request)).toEqual({ [`aptFields.${field}`]: 'required' });
  });

  test('the preferred deposit lies within the range', () => {
    const request = findRequest({ ...monthly(50_000_000), depositKrw: 60_000_000 });

    expect(problemsOf(request)).toEqual({ 'aptFields.depositKrw': 'deposit_outside_range' });
  });

  test.each(['sale', 'jeonse'])('%s has no monthly rent', (method) => {
    const request = sellRequest({ method, monthlyRentKrw: 500_000 });

    expect(problemsOf(request)).toEqual({ 'aptFields.monthlyRentKrw': 'not_applicable' });
  });

  test('direct offers are on unless switched off', () => {
    const request = sellRequest({}, { directVisible: undefined });

    expect(parseInput(requestInput, request).directVisible).toBe(true);
  });
});

describe('a phone', () => {
  test.each([64, 128, 256, 512, 1024])('%i GB is a capacity', (capacityGb) => {
    expect(problemsOf(phoneRequest({ capacityGb }))).toEqual({});
  });

  test.each([
    ['capacityGb', 200, 'invalid_value'],
    ['capacityGb', undefined, 'required'],
    ['model', ' ', 'required'],
    ['subscription', 'lease', 'invalid_value'],
  ])('a %s of "%s" is refused as %s', (field, value, code) => {
    expect(problemsOf(phoneRequest({ [field]: value }))).toEqual({
      [`phoneFields.${field}`]: code,
    });
  });

  test.each(['device_change', 'port'])('%s needs the current carrier', (subscription) => {
    const request = phoneRequest({ subscription, currentCarrier: undefined });

    expect(problemsOf(request)).toEqual({ 'phoneFields.currentCarrier': 'required' });
  });

  test('a new sign-up has no current carrier', () => {
    const request = phoneRequest({ subscription: 'new', currentCarrier: 'KT' });

    expect(problemsOf(request)).toEqual({ 'phoneFields.currentCarrier': 'not_applicable' });
  });

  test.each([
    ['device_change', 'KT', 'KT'],
    ['port', 'KT', 'SKT'],
    ['port', 'budget', 'budget'],
    ['new', undefined, 'LG U+'],
  ])('%s may go from %s to %s', (subscription, currentCarrier, preferredCarrier) => {
    const request = phoneRequest({ subscription, currentCarrier, preferredCarrier });

    expect(problemsOf(request)).toEqual({});
  });

  test.each([
    ['device_change', 'KT', 'SKT'],
    ['port', 'KT', 'KT'],
  ])('%s may not go from %s to %s', (subscription, currentCarrier, preferredCarrier) => {
    const request = phoneRequest({ subscription, currentCarrier, preferredCarrier });

    expect(problemsOf(request)).toEqual({ 'phoneFields.preferredCarrier': 'carrier_does_not_fit' });
  });
});

test.each([internetRequest(), movingRequest()])('$category needs a date', (request) => {
  expect(problemsOf({ ...request, serviceDate: undefined })).toEqual({ serviceDate: 'required' });
});
