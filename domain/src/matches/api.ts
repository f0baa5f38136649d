import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { match } from './match';

export const matchesApi = {
  list: {
    method: 'get',
    path: '/requests/:id/matches',
    summary: 'List the listings or seekers that match my open apartment request, newest first',
    access: ['consumer'],
    query: pageQuery,
    reply: pageOf(match),
  },
  count: {
    method: 'get',
    path: '/requests/:id/matches/count',
    summary: 'Count the matches of my request',
    access: ['consumer'],
    reply: z.object({ count: z.int() }),
  },
} as const satisfies Endpoints;
