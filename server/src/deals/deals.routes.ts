import { dealsApi } from '@naranhi/domain/deals/api';

import { type Route, route } from '../http/route';
import { cancelDeal, completeDeal } from './ending.actions';
import { listMyDeals, readDeal } from './reading.actions';
import { selectOffer } from './selection.actions';

export const dealRoutes: Route[] = [
  route(dealsApi.select, (deps, { user, id }) => selectOffer(deps, user, id)),
  route(dealsApi.mine, (deps, { user, query }) => listMyDeals(deps, user, query)),
  route(dealsApi.read, (deps, { user, id }) => readDeal(deps, user, id)),
  route(dealsApi.complete, (deps, { user, id }) => completeDeal(deps, user, id)),
  route(dealsApi.cancel, (deps, { user, id, body }) => cancelDeal(deps, user, id, body.reason)),
];
