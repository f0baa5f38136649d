import { daysBetween } from '../common/time';
import type { OfferTerms } from '../offers/offer';
import type { AptFields } from '../requests/apartment';

export type ProposedFlat = NonNullable<OfferTerms['proposedFlat']>;

/** How far an offer is over a seller's asking price or a seeker's budget. Negative where under. */
export function priceAgainst(
  request: AptFields,
  terms: OfferTerms,
): { priceOverKrw: number; rentOverKrw: number } {
  return {
    priceOverKrw: terms.priceKrw - request.priceMax,
    rentOverKrw: (terms.monthlyRentKrw ?? 0) - (request.monthlyRentKrw ?? 0),
  };
}

/** How far a proposed flat falls short of what the seeker asked for. Zero where it does not. */
export function flatAgainst(
  request: AptFields,
  flat: ProposedFlat,
): { smallerByM2: number; daysLate: number } {
  return {
    smallerByM2: Math.max(0, Number((request.areaM2 - flat.areaM2).toFixed(2))),
    daysLate: Math.max(0, daysBetween(request.moveInDate, flat.availableDate)),
  };
}
