import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type {
  HistoryEntry,
  Membership,
  QueuedPlusRequest,
} from '@naranhi/domain/membership/membership';
import { slotsOf } from '@naranhi/domain/membership/slots';
import { allowances } from '@naranhi/domain/membership/tiers';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { historyView, plusRequestView, queuedView, standingView } from './membership.views';

export async function readMembership({ database, clock }: Core, member: User): Promise<Membership> {
  const now = clock.now();
  const [settings, expiries, pending] = await Promise.all([
    database.settings.read(),
    database.requests.listOpenExpiries(member.id, now),
    database.memberships.findPendingOf(member.id),
  ]);
  const standing = standingView(member.plusUntil, now);
  const allowed = allowances(settings);
  return {
    ...standing,
    slots: slotsOf(allowed[standing.tier].openRequestLimit, expiries),
    allowances: allowed,
    pendingRequest: pending ? plusRequestView(pending) : null,
  };
}

export function listHistory(
  { database }: Core,
  member: User,
  query: PageQuery,
): Promise<Page<HistoryEntry>> {
  return readPage(
    query,
    (slice) => database.memberships.listHistory(member.id, slice),
    historyView,
  );
}

export function listQueue(
  { database, clock }: Core,
  query: PageQuery,
): Promise<Page<QueuedPlusRequest>> {
  const now = clock.now();
  return readPage(
    query,
    (slice) => database.memberships.listPending(now, slice),
    (request) => queuedView(request, now),
  );
}
