import { z } from 'zod';

import { type Route, route } from '../http/route';

export const health = {
  method: 'get',
  path: '/health',
  summary: 'Answer 200 when the database does',
  access: 'anyone',
  reply: z.object({ status: z.literal('ok') }),
} as const;

export const healthRoutes: Route[] = [
  route(health, async ({ database }) => {
    await database.ping();
    return { status: 'ok' as const };
  }),
];
