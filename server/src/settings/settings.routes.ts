import { settingsApi } from '@naranhi/domain/settings/api';

import { type Route, route } from '../http/route';
import { readSettings } from './settings.actions';

export const settingsRoutes: Route[] = [route(settingsApi.read, (deps) => readSettings(deps))];
