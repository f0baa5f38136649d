import { verificationApi } from '@naranhi/domain/verification/api';

import { type Route, route } from '../http/route';
import { apply, readLatest } from './applying.actions';
import { decide, listQueue } from './deciding.actions';

export const verificationRoutes: Route[] = [
  route(verificationApi.apply, (deps, { user, body, attempt }) => apply(deps, user, body, attempt)),
  route(verificationApi.mine, async (deps, { user }) => ({ latest: await readLatest(deps, user) })),
  route(verificationApi.queue, (deps, { query }) => listQueue(deps, query)),
  route(verificationApi.approve, (deps, { id }) =>
    decide(deps, id, { status: 'approved', reason: null }),
  ),
  route(verificationApi.reject, (deps, { id, body }) =>
    decide(deps, id, { status: 'rejected', reason: body.reason }),
  ),
];
