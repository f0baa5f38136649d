import {
  findRequest,
  internetRequest,
  monthly,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';

import { termsFrom, valuesOf } from '../../src/utils/requestValues';

/** What is sent after opening `terms` in the form and making `changes` there. */
const sentAfter = (terms, changes = {}) =>
  termsFrom(terms.category, { ...valuesOf(terms), ...changes });

test.each([
  ['a flat for sale', sellRequest({ areaM2: 84.97, floor: -1, address: '올림픽로 99' })],
  ['a flat to let', sellRequest(monthly(), { directVisible: false })],
  ['a wanted flat', findRequest({ radiusKm: 2.5 })],
  ['a wanted rental', findRequest({ ...monthly(50_000_000), priceMin: 10_000_000 })],
  ['a phone', phoneRequest({ preferredCarrier: 'SKT' })],
  ['internet', internetRequest()],
])('a request for %s comes through the form unchanged', (_, terms) => {
  expect(sentAfter(terms)).toEqual(terms);
});

test('changing from monthly rent to jeonse leaves the rent and its deposit behind', () => {
  const { aptFields } = sentAfter(findRequest(monthly()), { method: 'jeonse' });

  expect(aptFields).toMatchObject({ depositKrw: undefined, monthlyRentKrw: undefined });
});

test('changing to a new sign-up leaves the current carrier behind', () => {
  const { phoneFields } = sentAfter(phoneRequest(), { subscription: 'new' });

  expect(phoneFields.currentCarrier).toBeUndefined();
});

test('a preferred carrier that is no longer on offer is left behind', () => {
  const porting = phoneRequest({ currentCarrier: 'KT', preferredCarrier: 'SKT' });

  const { phoneFields } = sentAfter(porting, { currentCarrier: 'SKT' });

  expect(phoneFields.preferredCarrier).toBeUndefined();
});
