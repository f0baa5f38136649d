import { expect, test } from 'vitest';

import { partOf } from '../../src/brokerage/handOver';
import { findRequest, sellRequest } from '../builders';

test.each([
  ['seller', 'owner', sellRequest()],
  ['buyer', 'offerer', sellRequest()],
  ['tenant', 'owner', findRequest({ method: 'jeonse' })],
  ['landlord', 'offerer', findRequest({ method: 'jeonse' })],
])('the %s can be the request’s %s', (part, side, request) => {
  expect(partOf(side, 'consumer', request)).toBe(part);
});
