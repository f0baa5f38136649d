import { membershipApi } from '@naranhi/domain/membership/api';

import { type Route, route } from '../http/route';
import { declineRequest, grantRequest } from './deciding.actions';
import { leavePlus } from './ending.actions';
import { listHistory, listQueue, readMembership } from './reading.actions';
import { requestPlus, withdrawPlusRequest } from './requesting.actions';

export const membershipRoutes: Route[] = [
  route(membershipApi.mine, (deps, { user }) => readMembership(deps, user)),
  route(membershipApi.history, (deps, { user, query }) => listHistory(deps, user, query)),
  route(membershipApi.leave, (deps, { user }) => leavePlus(deps, user)),
  route(membershipApi.request, (deps, { user, body, attempt }) =>
    requestPlus(deps, user, body.months, attempt),
  ),
  route(membershipApi.withdraw, (deps, { user, id }) => withdrawPlusRequest(deps, user, id)),
  route(membershipApi.queue, (deps, { query }) => listQueue(deps, query)),
  route(membershipApi.grant, (deps, { user, id, body }) =>
    grantRequest(deps, user, id, body.months),
  ),
  route(membershipApi.decline, (deps, { user, id, body }) =>
    declineRequest(deps, user, id, body.reason),
  ),
];
