// SEAM
import type { MarketRole } from '@naranhi/domain/accounts/roles';
import type { OfferTerms } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';

export function OfferFigures(_props: {
  request: RequestTerms;
  offererRole: MarketRole;
  terms: OfferTerms;
}): null {
  return null;
}
