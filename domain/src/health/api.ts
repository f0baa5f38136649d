import { z } from 'zod';

import type { Endpoints } from '../api/endpoint';

export const healthApi = {
  check: {
    method: 'get',
    path: '/health',
    summary: 'Answer 200 when the database does',
    access: 'anyone',
    reply: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Endpoints;
