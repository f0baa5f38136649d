import type { Offer, OfferTerms } from '../offers/offer';
import { isApartment, type RequestTerms } from '../requests/request';
import { feeOn } from './apartmentCost';
import { honestFigure } from './honestFigure';
import { bestPriceFor, type Direction, orderBy } from './ranking';

type SortKey = 'price' | 'commission' | 'date';

export interface Sort {
  by: SortKey;
  first: Direction;
}

export function sortKeysFor(request: RequestTerms): SortKey[] {
  return isApartment(request) ? ['price', 'commission', 'date'] : ['price', 'date'];
}

/** The best price for the owner's side of the deal, the lowest commission, or the newest. */
export function bestFirst(request: RequestTerms, by: SortKey): Sort {
  const best = { price: bestPriceFor(request), commission: 'lowest', date: 'highest' } as const;
  return { by, first: best[by] };
}

export function reversed({ by, first }: Sort): Sort {
  return { by, first: first === 'lowest' ? 'highest' : 'lowest' };
}

/** In any order, the selected offer leads and withdrawn ones come last. */
export function sortOffers<Item extends Offer>(
  request: RequestTerms,
  offers: Item[],
  { by, first }: Sort,
): Item[] {
  const sorted = orderBy(offers, (offer) => sortValue(request, offer, by), first);
  return [
    ...sorted.filter(({ status }) => status === 'selected'),
    ...sorted.filter(({ status }) => status === 'sent' || status === 'declined'),
    ...sorted.filter(({ status }) => status === 'withdrawn'),
  ];
}

function sortValue(request: RequestTerms, offer: Offer, by: SortKey): number {
  switch (by) {
    case 'price':
      return listedPrice(request, offer);
    case 'commission':
      return isApartment(request) ? (feeOn(request, offer)?.totalKrw ?? 0) : 0;
    case 'date':
      return Date.parse(offer.createdAt);
  }
}

/** Where something is paid monthly the price alone says little, so the honest figure stands in. */
export function listedPrice(request: RequestTerms, terms: OfferTerms): number {
  const isPaidMonthly = (terms.monthlyRentKrw ?? terms.monthlyFeeKrw) !== undefined;
  return isPaidMonthly ? honestFigure(request, terms).totalKrw : terms.priceKrw;
}
