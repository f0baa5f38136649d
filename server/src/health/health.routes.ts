import { healthApi } from '@naranhi/domain/health/api';

import { type Route, route } from '../http/route';

export const healthRoutes: Route[] = [
  route(healthApi.check, async ({ database }) => {
    await database.ping();
    return { status: 'ok' as const };
  }),
];
