import { forbidden, invalid, stale } from '../api/refusalKinds';

export const requestRefusals = {
  not_request_owner: forbidden('Only the owner of the request can do this.'),

  request_selected: stale('An offer has already been selected for this request.'),
  request_closed: stale('This request has been closed.'),
  request_expired: stale('This request has expired.'),
  request_has_offers: stale('A request with offers cannot be edited, only closed.'),
  request_still_open: stale('This request is still open, so it cannot be reposted.'),

  category_fixed: invalid('The category of a request cannot change.'),
  outside_seoul: invalid('Choose a place in Seoul.'),
  incomplete_circle: invalid('Give the latitude, longitude and radius together.'),
  price_order: invalid('The lowest price cannot be above the highest.'),
  one_asking_price: invalid('A seller names one price, as both bounds.'),
  deposit_outside_range: invalid('The deposit must be within the price range.'),
  carrier_does_not_fit: invalid('A device change keeps the carrier, and porting changes it.'),
};
