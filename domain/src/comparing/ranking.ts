import type { Offer } from '../offers/offer';
import type { RequestTerms } from '../requests/request';
import { decidingFigure, honestFigure } from './honestFigure';

export const COMPARED = { min: 2, atFirst: 3, max: 4 };

export type Direction = 'lowest' | 'highest';

/** Which end of a price is best: the highest for someone selling or letting. */
export function bestPriceFor({ category }: RequestTerms): Direction {
  return category === 'apt_sell' ? 'highest' : 'lowest';
}

/** An agent only expects to get a seller that price, so it is never set against a real bid. */
export function isEstimate(request: RequestTerms, offer: Pick<Offer, 'offererRole'>): boolean {
  return request.category === 'apt_sell' && offer.offererRole === 'agent';
}

export function isStanding(offer: Offer): boolean {
  return offer.status !== 'withdrawn';
}

/** Ties go to the earlier offer, in either direction. */
export function orderBy<Item extends Offer>(
  offers: Item[],
  valueOf: (offer: Item) => number,
  first: Direction,
): Item[] {
  const sign = first === 'lowest' ? 1 : -1;
  return offers
    .map((offer) => ({ offer, value: sign * valueOf(offer) }))
    .sort((one, other) => one.value - other.value || earlierFirst(one.offer, other.offer))
    .map(({ offer }) => offer);
}

function earlierFirst(one: Offer, other: Offer): number {
  if (one.createdAt === other.createdAt) return one.id < other.id ? -1 : 1;
  return one.createdAt < other.createdAt ? -1 : 1;
}

/** Best first by the honest figure, with any estimates after the bids. */
export function rankOffers(request: RequestTerms, offers: Offer[]): Offer[] {
  const figureOf = (offer: Offer): number => honestFigure(request, offer).totalKrw;
  const ranked = orderBy(offers, figureOf, bestPriceFor(request));
  return [
    ...ranked.filter((offer) => !isEstimate(request, offer)),
    ...ranked.filter((offer) => isEstimate(request, offer)),
  ];
}

/**
 * What to compare when nothing is ticked. The best estimate and the cheapest phone over two years
 * are always among them, however low they rank.
 */
export function bestToCompare(request: RequestTerms, offers: Offer[]): Offer[] {
  const ranked = rankOffers(request, offers.filter(isStanding));
  const figureOf = (offer: Offer): number => decidingFigure(request, offer).totalKrw;
  const leaders = [
    ...orderBy(ranked, figureOf, bestPriceFor(request)).slice(0, 1),
    ...ranked.filter((offer) => isEstimate(request, offer)).slice(0, 1),
  ];
  return [...new Set([...leaders, ...ranked])].slice(0, COMPARED.atFirst);
}
