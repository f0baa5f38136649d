import { Refusal } from '@naranhi/domain/api/refusal';

import type { User } from '../accounts/users.repository';
import type { RequestRecord } from '../requests/requests.repository';
import type { OfferRecord } from './offers.repository';

/** Offers are sealed: to anyone but its sender and its receiver, an offer does not exist. */
export function enforceSeal(viewer: User, offer: OfferRecord, request: RequestRecord): void {
  if (![offer.offererId, request.ownerId].includes(viewer.id)) throw new Refusal('not_found');
}
