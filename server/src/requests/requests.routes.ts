import { requestsApi } from '@naranhi/domain/requests/api';

import { type Route, route } from '../http/route';
import { closeRequest } from './ending.actions';
import { editRequest, postRequest } from './posting.actions';
import { browseRequests, listMyRequests, readRequest } from './reading.actions';

export const requestRoutes: Route[] = [
  route(requestsApi.post, (deps, { user, body, attempt }) =>
    postRequest(deps, user, body, attempt),
  ),
  route(requestsApi.browse, (deps, { user, query }) => browseRequests(deps, user, query)),
  route(requestsApi.mine, (deps, { user, query }) => listMyRequests(deps, user, query)),
  route(requestsApi.read, (deps, { user, id }) => readRequest(deps, user, id)),
  route(requestsApi.edit, (deps, { user, id, body }) => editRequest(deps, user, id, body)),
  route(requestsApi.close, (deps, { user, id }) => closeRequest(deps, user, id)),
];
