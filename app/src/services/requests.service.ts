import type { Page } from '@naranhi/domain/api/page';
import { Refusal } from '@naranhi/domain/api/refusal';
import { type MyRequestsQuery, requestsApi } from '@naranhi/domain/requests/api';
import type { OwnRequest, RequestInput } from '@naranhi/domain/requests/request';

import { call } from '../api/client';

export function fetchMyRequests(query: Partial<MyRequestsQuery>): Promise<Page<OwnRequest>> {
  return call(requestsApi.mine, { query });
}

export async function fetchOwnRequest(id: string): Promise<OwnRequest> {
  const request = await call(requestsApi.read, { id });
  if (!request.isMine) throw new Refusal('not_request_owner');
  return request;
}

export function postRequest(body: RequestInput, idempotencyKey: string): Promise<OwnRequest> {
  return call(requestsApi.post, { body, idempotencyKey });
}

export function editRequest(id: string, body: RequestInput): Promise<OwnRequest> {
  return call(requestsApi.edit, { id, body });
}

export function closeRequest(id: string): Promise<OwnRequest> {
  return call(requestsApi.close, { id });
}
