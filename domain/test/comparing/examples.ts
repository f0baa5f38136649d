// The worked examples that the unit, screen and journey suites all compare.
import { after, MINUTE } from '../../src/common/time';
import { agentOffer, findRequest, monthly, phoneOffer } from '../builders';

/** Total 1,800,000. */
export const PLAIN_PHONE = phoneOffer({ priceKrw: 600_000, monthlyFeeKrw: 50_000 });
/** Total 1,860,000. */
export const CHEAP_DEVICE = phoneOffer({ priceKrw: 300_000, monthlyFeeKrw: 65_000 });
/** Total 1,470,000, but 1,839,000 over 24 months. */
export const PHONE_WITH_CONDITIONS = phoneOffer({
  priceKrw: 150_000,
  monthlyFeeKrw: 55_000,
  requiredPlan: { feeKrw: 109_000, months: 6 },
  addOns: { feeKrw: 15_000, months: 3 },
});

export const rent = (priceKrw, monthlyRentKrw) =>
  agentOffer({ priceKrw, monthlyRentKrw, commissionPct: 0.3 });
export const SMALL_DEPOSIT = rent(50_000_000, 1_500_000);
export const LARGE_DEPOSIT = rent(200_000_000, 1_000_000);
export const rentSearch = () => findRequest(monthly(200_000_000, 1_500_000));

/** Offers A, B, C… with these terms, as their owner receives them, sent a minute apart. */
export function received(...terms) {
  return terms.map((offer, index) => ({
    id: String.fromCharCode('A'.charCodeAt(0) + index),
    status: 'sent',
    offererRole: offer.commissionPct === undefined ? 'consumer' : 'agent',
    createdAt: after('2027-01-07T00:00:00.000Z', index * MINUTE),
    ...offer,
  }));
}

export const idsOf = (offers) => offers.map(({ id }) => id);
