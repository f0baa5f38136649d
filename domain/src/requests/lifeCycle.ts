import { Refusal } from '../api/refusal';
import { DAY, type Day, type Instant, seoulDay } from '../common/time';
import { isApartment, type RequestStatus, type RequestTerms } from './request';

export const REQUEST_LIFETIME = 14 * DAY;

export interface RequestState {
  status: RequestStatus;
  expiresAt: Instant;
  offerCount: number;
}

/** A request past its time is expired, whether or not the expiry job has reached it. */
export function statusAt(request: RequestState, now: Instant): RequestStatus {
  return request.status === 'open' && request.expiresAt <= now ? 'expired' : request.status;
}

export function refusalUnlessOpen(request: RequestState, now: Instant): Refusal | null {
  const status = statusAt(request, now);
  return status === 'open' ? null : new Refusal(`request_${status}`);
}

export function refusalToEdit(request: RequestState, now: Instant): Refusal | null {
  const hasOffers = request.offerCount > 0;
  return refusalUnlessOpen(request, now) ?? (hasOffers ? new Refusal('request_has_offers') : null);
}

export function refusalToRepost(request: RequestState, now: Instant): Refusal | null {
  return statusAt(request, now) === 'open' ? new Refusal('request_still_open') : null;
}

/** Neither an edit nor a repost changes what kind of request it is. */
export function refusalOfNewCategory(before: RequestTerms, after: RequestTerms): Refusal | null {
  return before.category === after.category ? null : Refusal.ofField('category', 'category_fixed');
}

export function refusalOfPastDate(terms: RequestTerms, now: Instant): Refusal | null {
  if (terms.category === 'phone') return null;
  return isApartment(terms)
    ? refusalOfPastDay('aptFields.moveInDate', terms.aptFields.moveInDate, now)
    : refusalOfPastDay('serviceDate', terms.serviceDate, now);
}

export function refusalOfPastDay(field: string, day: Day, now: Instant): Refusal | null {
  return day < seoulDay(now) ? Refusal.ofField(field, 'date_in_past') : null;
}
