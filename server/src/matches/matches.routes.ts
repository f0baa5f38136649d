import { matchesApi } from '@naranhi/domain/matches/api';

import { type Route, route } from '../http/route';
import { countMatches, listMatches } from './matches.actions';

export const matchRoutes: Route[] = [
  route(matchesApi.list, (deps, { user, id, query }) => listMatches(deps, user, id, query)),
  route(matchesApi.count, (deps, { user, id }) => countMatches(deps, user, id)),
];
