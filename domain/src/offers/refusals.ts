import { forbidden, invalid, stale } from '../api/refusalKinds';

export const offerRefusals = {
  verification_pending: forbidden('Verification pending.'),
  verification_rejected: forbidden('Your verification was rejected. Apply again to send offers.'),
  category_not_yours: forbidden('Your kind of account does not answer this kind of request.'),
  no_direct_offers: forbidden('This request takes offers from agents only.'),
  own_request: forbidden('You cannot send an offer on your own request.'),
  not_offer_sender: forbidden('Only its sender can withdraw an offer.'),
  request_full: forbidden('This request cannot take any more offers.'),
  replaced_too_often: forbidden('You can send at most {{max}} offers on one request.'),

  offer_exists: stale('You already have an offer on this request. Withdraw it to send another.'),
  offer_withdrawn: stale('This offer has been withdrawn.'),
  request_changed: stale('The request was edited while you wrote. Check its new terms.'),

  over_commission_cap: invalid('Commission is capped at {{cap}}%.'),
  listed_twice: invalid('This is listed twice.'),
  too_many_decimals: invalid('Use at most two decimal places.'),
};
