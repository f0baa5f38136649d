import type { Offer } from '../offers/offer';
import type { RequestTerms } from '../requests/request';
import { type Direction, isEstimate, isStanding } from './ranking';

/** One offer's amount in one row of a comparison. */
interface Entry {
  offer: Offer;
  amountKrw: number;
}

/**
 * How far an offer's amount is from the best among offers of its kind: zero for the best itself.
 * Null where there is no contest, because the offer is withdrawn, alone or level with all the rest.
 */
export function distanceFromBest(
  request: RequestTerms,
  { offer, amountKrw }: Entry,
  row: Entry[],
  best: Direction,
): number | null {
  const amounts = row
    .filter((entry) => areRivals(request, offer, entry.offer))
    .map((entry) => entry.amountKrw);
  if (new Set(amounts).size < 2) return null;
  return amountKrw - bestOf(amounts, best);
}

export function bestOf(amounts: number[], best: Direction): number {
  return best === 'lowest' ? Math.min(...amounts) : Math.max(...amounts);
}

export function areRivals(request: RequestTerms, one: Offer, other: Offer): boolean {
  const areOfOneKind = isEstimate(request, one) === isEstimate(request, other);
  return areOfOneKind && isStanding(one) && isStanding(other);
}
