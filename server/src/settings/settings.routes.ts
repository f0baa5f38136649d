import { settingsApi } from '@naranhi/domain/settings/api';

import { type Route, route } from '../http/route';

export const settingsRoutes: Route[] = [
  route(settingsApi.read, ({ database }) => database.settings.read()),
];
