import type { Page } from '@naranhi/domain/api/page';
import { dealsApi } from '@naranhi/domain/deals/api';
import type { Deal } from '@naranhi/domain/deals/deal';

import { call } from '../api/client';

export function fetchDeal(id: string): Promise<Deal> {
  return call(dealsApi.read, { id });
}

export function fetchMyDeals(cursor?: string): Promise<Page<Deal>> {
  return call(dealsApi.mine, { query: { cursor } });
}

export function selectOffer(offerId: string): Promise<Deal> {
  return call(dealsApi.select, { id: offerId });
}

export function completeDeal(id: string): Promise<Deal> {
  return call(dealsApi.complete, { id });
}

export function cancelDeal(id: string, reason: string): Promise<Deal> {
  return call(dealsApi.cancel, { id, body: { reason } });
}
