import type { Page } from '@naranhi/domain/api/page';
import { Refusal } from '@naranhi/domain/api/refusal';
import { requestsApi } from '@naranhi/domain/requests/api';
import type { BrowseQuery } from '@naranhi/domain/requests/browse';
import type { ListedRequest } from '@naranhi/domain/requests/request';

import { call } from '../api/client';

export function fetchListings(query: Partial<BrowseQuery>): Promise<Page<ListedRequest>> {
  return call(requestsApi.browse, { query });
}

export async function fetchListing(id: string): Promise<ListedRequest> {
  const request = await call(requestsApi.read, { id });
  if (request.isMine) throw new Refusal('own_request');
  return request;
}
