import type { Role } from '../accounts/roles';
import { Refusal } from '../api/refusal';
import type { Side } from '../deals/deal';
import { type DealState, hasLiveCase, refusalUnlessActive } from '../deals/lifeCycle';
import type { Transaction } from '../fees/fees';
import type { OfferTerms } from '../offers/offer';
import type { ApartmentTerms } from '../requests/request';
import type { Part } from './progress';

export function refusalToHandOver(deal: DealState, role: Role): Refusal | null {
  if (role !== 'consumer') return new Refusal('wrong_role');
  return hasLiveCase(deal) ? new Refusal('already_handed_over') : refusalUnlessActive(deal);
}

/** The terms as they were selected, which stand until a contract is signed. */
export function agreedTransaction(request: ApartmentTerms, offer: OfferTerms): Transaction {
  const { priceKrw, monthlyRentKrw } = offer;
  return { method: request.aptFields.method, priceKrw, monthlyRentKrw };
}

/** A seeker's request names only an area, so the flat that was proposed to them comes first. */
export function homeNameOf({ aptFields }: ApartmentTerms, offer: OfferTerms): string {
  return offer.proposedFlat?.complexName || aptFields.complexName || aptFields.district || '';
}

export function partOf(side: Side, role: Role, request: ApartmentTerms): Part {
  if (role === 'agent') return 'agent';
  const ownsTheHome = (side === 'owner') === (request.category === 'apt_sell');
  if (request.aptFields.method === 'sale') return ownsTheHome ? 'seller' : 'buyer';
  return ownsTheHome ? 'landlord' : 'tenant';
}
