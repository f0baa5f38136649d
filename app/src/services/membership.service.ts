import type { Page } from '@naranhi/domain/api/page';
import { membershipApi } from '@naranhi/domain/membership/api';
import type {
  HistoryEntry,
  Membership,
  PlusRequest,
  QueuedPlusRequest,
} from '@naranhi/domain/membership/membership';
import type { PlusTerm } from '@naranhi/domain/membership/plus';

import { call } from '../api/client';

export function fetchMembership(): Promise<Membership> {
  return call(membershipApi.mine);
}

export function fetchMembershipHistory(cursor?: string): Promise<Page<HistoryEntry>> {
  return call(membershipApi.history, { query: { cursor } });
}

export function requestPlus(months: PlusTerm, idempotencyKey: string): Promise<PlusRequest> {
  return call(membershipApi.request, { body: { months }, idempotencyKey });
}

export function withdrawPlusRequest(id: string): Promise<void> {
  return call(membershipApi.withdraw, { id });
}

export function leavePlus(): Promise<void> {
  return call(membershipApi.leave);
}

export function fetchPlusQueue(cursor?: string): Promise<Page<QueuedPlusRequest>> {
  return call(membershipApi.queue, { query: { cursor } });
}

export function grantPlus(id: string, months: PlusTerm): Promise<void> {
  return call(membershipApi.grant, { id, body: { months } });
}

export function declinePlus(id: string, reason: string): Promise<void> {
  return call(membershipApi.decline, { id, body: { reason } });
}
