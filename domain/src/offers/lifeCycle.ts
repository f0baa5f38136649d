import { Refusal } from '../api/refusal';
import type { Instant } from '../common/time';
import { refusalUnlessOpen, type RequestState, statusAt } from '../requests/lifeCycle';
import type { OfferStatus } from './status';

/** An offer on an expired request is declined, whether or not the expiry job has reached it. */
export function offerStatusAt(
  offer: { status: OfferStatus },
  request: RequestState,
  now: Instant,
): OfferStatus {
  return offer.status === 'sent' && statusAt(request, now) !== 'open' ? 'declined' : offer.status;
}

/** Only a live offer can be selected or withdrawn. */
export function refusalUnlessLive(
  offer: { status: OfferStatus },
  request: RequestState,
  now: Instant,
): Refusal | null {
  if (offer.status === 'withdrawn') return new Refusal('offer_withdrawn');
  return refusalUnlessOpen(request, now);
}
