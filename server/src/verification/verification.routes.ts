import { verificationApi } from '@naranhi/domain/verification/api';

import { type Route, route } from '../http/route';
import { apply, decide, listQueue, readLatest } from './verification.actions';

export const verificationRoutes: Route[] = [
  route(verificationApi.apply, (core, { user, body, attempt }) => apply(core, user, body, attempt)),
  route(verificationApi.mine, async (core, { user }) => ({ latest: await readLatest(core, user) })),
  route(verificationApi.queue, (core, { query }) => listQueue(core, query)),
  route(verificationApi.approve, (core, { id }) =>
    decide(core, id, { status: 'approved', reason: null }),
  ),
  route(verificationApi.reject, (core, { id, body }) =>
    decide(core, id, { status: 'rejected', reason: body.reason }),
  ),
];
