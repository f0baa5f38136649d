import { mapApi } from '@naranhi/domain/map/api';

import { type Route, route } from '../http/route';
import { placePins } from './map.actions';

export const mapRoutes: Route[] = [
  route(mapApi.pins, (deps, { user, query }) => placePins(deps, user, query)),
];
