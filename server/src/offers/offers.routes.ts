import { offersApi } from '@naranhi/domain/offers/api';

import { type Route, route } from '../http/route';
import {
  countMyOffers,
  listMyOffers,
  listReceivedOffers,
  markOffersSeen,
  readOffer,
} from './reading.actions';
import { sendOffer } from './sending.actions';
import { withdrawOffer } from './withdrawal.actions';

export const offerRoutes: Route[] = [
  route(offersApi.send, (deps, { user, id, body, attempt }) =>
    sendOffer(deps, user, id, body, attempt),
  ),
  route(offersApi.received, (deps, { user, id }) => listReceivedOffers(deps, user, id)),
  route(offersApi.markSeen, (deps, { user, id, body }) =>
    markOffersSeen(deps, user, id, body.upTo),
  ),
  route(offersApi.mine, (deps, { user, query }) => listMyOffers(deps, user, query)),
  route(offersApi.counts, (deps, { user }) => countMyOffers(deps, user)),
  route(offersApi.read, (deps, { user, id }) => readOffer(deps, user, id)),
  route(offersApi.withdraw, (deps, { user, id }) => withdrawOffer(deps, user, id)),
];
