import type { Offer } from '../offers/offer';
import type { RequestTerms } from '../requests/request';
import { DEPOSIT_RATE_PCT } from './apartmentCost';
import { areRivals } from './bestValue';
import { bestPriceFor } from './ranking';

/** The rate at which two monthly rents come to the same, and which is better on each side of it. */
export interface RentTie {
  ratePct: number;
  betterBelow: Offer;
  betterAbove: Offer;
}

/** The ties within the rates that the user can choose, lowest first. */
export function rentTies(request: RequestTerms, offers: Offer[]): RentTie[] {
  return offers
    .flatMap((smaller) =>
      offers
        .filter((larger) => larger.priceKrw > smaller.priceKrw)
        .filter((larger) => areRivals(request, smaller, larger))
        .map((larger) => tieOf(request, smaller, larger)),
    )
    .filter(({ ratePct }) => ratePct >= DEPOSIT_RATE_PCT.min && ratePct <= DEPOSIT_RATE_PCT.max)
    .sort((one, other) => one.ratePct - other.ratePct);
}

function tieOf(request: RequestTerms, smallerDeposit: Offer, largerDeposit: Offer): RentTie {
  const rentSaved = (smallerDeposit.monthlyRentKrw ?? 0) - (largerDeposit.monthlyRentKrw ?? 0);
  const depositAdded = largerDeposit.priceKrw - smallerDeposit.priceKrw;
  const ratePct = Number(((rentSaved * 12 * 100) / depositAdded).toFixed(2));
  // The higher the rate, the more a deposit earns a landlord and costs a tenant.
  return bestPriceFor(request) === 'highest'
    ? { ratePct, betterBelow: smallerDeposit, betterAbove: largerDeposit }
    : { ratePct, betterBelow: largerDeposit, betterAbove: smallerDeposit };
}
