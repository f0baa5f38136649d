import { dealsApi } from '@naranhi/domain/deals/api';

import { readPage } from '../database/paging';
import { type Route, route } from '../http/route';
import { dealView } from './deals.views';
import { cancelDeal, completeDeal } from './ending.actions';
import { selectOffer } from './selection.actions';

export const dealRoutes: Route[] = [
  route(dealsApi.select, (deps, { user, id }) => selectOffer(deps, user, id)),
  route(dealsApi.mine, ({ database }, { user, query }) =>
    readPage(
      query,
      (slice) => database.deals.listOf(user.id, slice),
      (deal) => dealView(deal, user),
    ),
  ),
  route(dealsApi.read, async ({ database }, { user, id }) =>
    dealView(await database.deals.find(id), user),
  ),
  route(dealsApi.complete, (deps, { user, id }) => completeDeal(deps, user, id)),
  route(dealsApi.cancel, (deps, { user, id, body }) => cancelDeal(deps, user, id, body.reason)),
];
