import type { Actor } from '../accounts/account';
import { isProfessional, type Role } from '../accounts/roles';
import { Refusal } from '../api/refusal';
import type { Instant } from '../common/time';
import { refusalUnlessOpen, type RequestState } from '../requests/lifeCycle';
import { type Category, isApartment, type RequestTerms } from '../requests/request';

const MAX_OFFERS_ON_A_REQUEST = 2000;
const MAX_OFFERS_BY_ONE_SENDER = 10;

export function categoriesAnsweredBy(actor: Actor): Category[] {
  switch (actor.role) {
    case 'consumer':
    case 'agent':
      return ['apt_sell', 'apt_find'];
    case 'phone_seller':
      return ['phone'];
    case 'provider':
      return actor.providerCategory ? [actor.providerCategory] : [];
    case 'staff':
    case 'moderator':
      return [];
  }
}

/** An owner can close an apartment request to other consumers. */
export function isClosedTo(role: Role, request: RequestTerms): boolean {
  return role === 'consumer' && isApartment(request) && !request.directVisible;
}

/** Whether someone else's request is meant for this person at all. */
export function refusalToSee(actor: Actor, request: RequestTerms): Refusal | null {
  if (!categoriesAnsweredBy(actor).includes(request.category)) {
    return new Refusal('category_not_yours');
  }
  return isClosedTo(actor.role, request) ? new Refusal('no_direct_offers') : null;
}

function refusalUnlessVerified(actor: Actor): Refusal | null {
  if (!isProfessional(actor.role) || actor.verification === 'approved') return null;
  const isRejected = actor.verification === 'rejected';
  return new Refusal(isRejected ? 'verification_rejected' : 'verification_pending');
}

export function refusalToOffer(
  actor: Actor,
  request: RequestTerms & RequestState & { isMine: boolean; myOffer?: object | null },
  now: Instant,
): Refusal | null {
  if (request.isMine) return new Refusal('own_request');
  return (
    refusalToSee(actor, request) ??
    refusalUnlessVerified(actor) ??
    refusalUnlessOpen(request, now) ??
    (request.myOffer ? new Refusal('offer_exists') : null)
  );
}

/** Both counts include withdrawn offers, since the owner's list holds those too. */
export function refusalOfOneMore(sentByAll: number, sentBySender: number): Refusal | null {
  if (sentByAll >= MAX_OFFERS_ON_A_REQUEST) return new Refusal('request_full');
  if (sentBySender >= MAX_OFFERS_BY_ONE_SENDER) {
    return new Refusal('replaced_too_often', { max: MAX_OFFERS_BY_ONE_SENDER });
  }
  return null;
}
