import { requestsApi } from '@naranhi/domain/requests/api';

import { type Route, route } from '../http/route';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { closeRequest } from './ending.actions';
import { editRequest, postRequest } from './posting.actions';
import { browseRequests, listMyRequests, readRequest } from './reading.actions';

export const requestRoutes: Route[] = [
  route(requestsApi.post, async (deps, { user, body, attempt }) => {
    await countCall(deps, ACCOUNT_LIMITS.requests, user.id);
    return postRequest(deps, user, body, attempt);
  }),
  route(requestsApi.browse, (deps, { user, query }) => browseRequests(deps, user, query)),
  route(requestsApi.mine, (deps, { user, query }) => listMyRequests(deps, user, query)),
  route(requestsApi.read, (deps, { user, id }) => readRequest(deps, user, id)),
  route(requestsApi.edit, async (deps, { user, id, body }) => {
    await countCall(deps, ACCOUNT_LIMITS.requests, user.id);
    return editRequest(deps, user, id, body);
  }),
  route(requestsApi.close, (deps, { user, id }) => closeRequest(deps, user, id)),
];
