import { expect, test } from 'vitest';

import {
  refusalOfPastDate,
  refusalToEdit,
  refusalToRepost,
  statusAt,
} from '../../src/requests/lifeCycle';
import { findRequest, movingRequest } from '../builders';

const EXPIRY = '2027-01-21T03:00:00.000Z';
const JUST_BEFORE = '2027-01-21T02:59:59.999Z';

const request = (state = {}) => ({ status: 'open', expiresAt: EXPIRY, offerCount: 0, ...state });

test('a request is open until its last millisecond', () => {
  expect(statusAt(request(), JUST_BEFORE)).toBe('open');
});

test('a request is expired from the moment of its expiry', () => {
  expect(statusAt(request(), EXPIRY)).toBe('expired');
});

test.each(['selected', 'closed'])('a %s request does not expire', (status) => {
  expect(statusAt(request({ status }), EXPIRY)).toBe(status);
});

test('an open request with no offers can be edited', () => {
  expect(refusalToEdit(request(), JUST_BEFORE)).toBeNull();
});

test('the first offer ends editing', () => {
  expect(refusalToEdit(request({ offerCount: 1 }), JUST_BEFORE).code).toBe('request_has_offers');
});

test.each(['selected', 'closed', 'expired'])('a request that is %s cannot be edited', (status) => {
  expect(refusalToEdit(request({ status }), JUST_BEFORE).code).toBe(`request_${status}`);
});

test('an open request cannot be reposted', () => {
  expect(refusalToRepost(request(), JUST_BEFORE).code).toBe('request_still_open');
});

test('a request can be reposted from the moment of its expiry', () => {
  expect(refusalToRepost(request(), EXPIRY)).toBeNull();
});

test('a day is not past until midnight in Seoul', () => {
  const moving = movingRequest({ serviceDate: '2027-01-07' });

  expect(refusalOfPastDate(moving, '2027-01-07T14:59:59.999Z')).toBeNull();
});

test.each([
  ['serviceDate', movingRequest({ serviceDate: '2027-01-07' })],
  ['aptFields.moveInDate', findRequest({ moveInDate: '2027-01-07' })],
])('%s is past from midnight in Seoul, though the day goes on in UTC', (field, terms) => {
  const refusal = refusalOfPastDate(terms, '2027-01-07T15:00:00.000Z');

  expect(refusal.fields).toMatchObject({ [field]: { code: 'date_in_past' } });
});
