import type { InputOf } from '@naranhi/domain/api/endpoint';
import { dealsApi } from '@naranhi/domain/deals/api';
import type { Deal } from '@naranhi/domain/deals/deal';
import { offersApi } from '@naranhi/domain/offers/api';
import type { Offer } from '@naranhi/domain/offers/offer';
import { requestsApi } from '@naranhi/domain/requests/api';
import type { OwnRequest } from '@naranhi/domain/requests/request';

import type { Person } from '../people';

export type RequestBody = InputOf<typeof requestsApi.post>['body'];
export type OfferBody = InputOf<typeof offersApi.send>['body'];

export function post(owner: Person, body: RequestBody): Promise<OwnRequest> {
  return owner.call(requestsApi.post, { body });
}

export function offer(sender: Person, { id }: OwnRequest, body: OfferBody): Promise<Offer> {
  return sender.call(offersApi.send, { id, body });
}

/** Offers that come after this one are new to the owner. */
export function seeOffersUpTo(owner: Person, { requestId, createdAt }: Offer): Promise<void> {
  return owner.call(offersApi.markSeen, { id: requestId, body: { upTo: createdAt } });
}

export function select(owner: Person, { id }: Offer): Promise<Deal> {
  return owner.call(dealsApi.select, { id });
}

export function complete(owner: Person, { id }: Deal): Promise<Deal> {
  return owner.call(dealsApi.complete, { id });
}
