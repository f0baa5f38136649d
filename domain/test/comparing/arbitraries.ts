import fc from 'fast-check';

import {
  findRequest,
  internetRequest,
  monthly,
  movingRequest,
  phoneRequest,
  sellRequest,
} from '../builders';
import { received } from './examples';

export const anyRequest = fc.constantFrom(
  sellRequest(),
  sellRequest(monthly()),
  findRequest({ method: 'jeonse' }),
  findRequest(monthly()),
  phoneRequest(),
  internetRequest(),
  movingRequest(),
);

// Few values for each term, so that ties are common.
export const anyTerms = fc.record({
  priceKrw: fc.constantFrom(300_001, 50_000_000, 1_199_990_000),
  monthlyRentKrw: fc.constantFrom(1_000_000, 1_500_000),
  monthlyFeeKrw: fc.constantFrom(33_000, 55_000),
  contractMonths: fc.constantFrom(7, 24),
  commissionPct: fc.constantFrom(undefined, 0.33, 0.9),
  status: fc.constantFrom('sent', 'sent', 'withdrawn'),
  createdAt: fc.constantFrom('2027-01-07T00:00:00.000Z', '2027-01-08T00:00:00.000Z'),
});

/** The same offers twice, the second time shuffled. */
export const offersInTwoOrders = fc.array(anyTerms, { maxLength: 10 }).chain((terms) => {
  const offers = received(...terms);
  return fc.tuple(fc.constant(offers), fc.shuffledSubarray(offers, { minLength: offers.length }));
});
