import type { Offer } from '../offers/offer';
import type { RequestTerms } from '../requests/request';
import type { DecidingName } from './figure';
import { decidingFigure } from './honestFigure';
import { totalOverContract } from './phoneCost';
import { bestPriceFor, isEstimate, isStanding, orderBy } from './ranking';

/** What a comparison comes to, as the facts of one sentence. */
interface Reading {
  /**
   * - `ahead`: the best offer beats the next one.
   * - `overtakes`: it beats another that looks better at first sight.
   * - `level`: the best two come to the same.
   * - `bidAndEstimate`: the best bid and the best estimate, which cannot beat each other.
   * - `estimatesOnly`: the best two estimates, with no bid among the offers.
   */
  kind: 'ahead' | 'overtakes' | 'level' | 'bidAndEstimate' | 'estimatesOnly';
  figure: DecidingName;
  best: Offer;
  other: Offer;
  gapKrw: number;
}

/** Null when fewer than two of the offers still stand. */
export function readOffers(
  request: RequestTerms,
  offers: Offer[],
  ratePct?: number,
): Reading | null {
  const direction = bestPriceFor(request);
  const figureOf = (offer: Offer): number => decidingFigure(request, offer, ratePct).totalKrw;
  const ranked = orderBy(offers.filter(isStanding), figureOf, direction);
  const [first, second] = ranked;
  if (!first || !second) return null;

  const reading = (kind: Reading['kind'], best: Offer, other: Offer): Reading => ({
    kind,
    figure: decidingFigure(request, best).name,
    best,
    other,
    gapKrw: Math.abs(figureOf(best) - figureOf(other)),
  });

  const estimate = ranked.find((offer) => isEstimate(request, offer));
  const bid = ranked.find((offer) => !isEstimate(request, offer));
  if (bid && estimate) return reading('bidAndEstimate', bid, estimate);

  const [tempting = first] = orderBy(ranked, faceValue, direction);
  const onlyLooksBest =
    faceValue(tempting) !== faceValue(first) && figureOf(tempting) !== figureOf(first);
  if (onlyLooksBest && !estimate) return reading('overtakes', first, tempting);
  if (figureOf(first) === figureOf(second)) return reading('level', first, second);
  return reading(estimate ? 'estimatesOnly' : 'ahead', first, second);
}

/** What catches the eye: the rent, a contract's total, or else the price. */
function faceValue(offer: Offer): number {
  return offer.monthlyRentKrw ?? totalOverContract(offer);
}
