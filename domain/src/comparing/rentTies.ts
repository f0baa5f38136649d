import type { Offer } from '../offers/offer';
import type { RequestTerms } from '../requests/request';
import { DEPOSIT_RATE_PCT } from './apartmentCost';
import { areRivals, bestOf } from './bestValue';
import { honestFigure } from './honestFigure';
import { bestPriceFor } from './ranking';

/** The rate at which two monthly rents come to the same, and which is better on each side of it. */
interface RentTie {
  ratePct: number;
  betterBelow: Offer;
  betterAbove: Offer;
}

/** The rates at which the best offer changes, among those that the user can choose, lowest first. */
export function rentTies(request: RequestTerms, offers: Offer[]): RentTie[] {
  return offers
    .flatMap((smaller) => {
      const rivals = offers.filter((offer) => areRivals(request, smaller, offer));
      return rivals
        .filter((larger) => larger.priceKrw > smaller.priceKrw)
        .map((larger) => tieOf(request, smaller, larger))
        .filter((tie) => isForBest(request, tie, rivals));
    })
    .filter(({ ratePct }) => ratePct >= DEPOSIT_RATE_PCT.min && ratePct <= DEPOSIT_RATE_PCT.max)
    .map((tie) => ({ ...tie, ratePct: Number(tie.ratePct.toFixed(2)) }))
    .sort((one, other) => one.ratePct - other.ratePct);
}

function isForBest(request: RequestTerms, tie: RentTie, rivals: Offer[]): boolean {
  const figureOf = (offer: Offer): number => honestFigure(request, offer, tie.ratePct).totalKrw;
  const bestKrw = bestOf(rivals.map(figureOf), bestPriceFor(request));
  return [tie.betterBelow, tie.betterAbove].map(figureOf).includes(bestKrw);
}

function tieOf(request: RequestTerms, smallerDeposit: Offer, largerDeposit: Offer): RentTie {
  const rentSaved = (smallerDeposit.monthlyRentKrw ?? 0) - (largerDeposit.monthlyRentKrw ?? 0);
  const depositAdded = largerDeposit.priceKrw - smallerDeposit.priceKrw;
  const ratePct = (rentSaved * 12 * 100) / depositAdded;
  // The higher the rate, the more a deposit earns a landlord and costs a tenant.
  return bestPriceFor(request) === 'highest'
    ? { ratePct, betterBelow: smallerDeposit, betterAbove: largerDeposit }
    : { ratePct, betterBelow: largerDeposit, betterAbove: smallerDeposit };
}
