import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type { QueueCounts } from '@naranhi/domain/moderation/api';
import type { QueueItem, Suspension } from '@naranhi/domain/moderation/report';

import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { itemView } from './moderation.views';

export function listReported(
  { database, clock }: Core,
  query: PageQuery,
): Promise<Page<QueueItem>> {
  const now = clock.now();
  return readPage(query, (slice) => database.moderationQueue.listReported(now, slice), itemView);
}

export function listHidden({ database, clock }: Core, query: PageQuery): Promise<Page<QueueItem>> {
  const now = clock.now();
  return readPage(query, (slice) => database.moderationQueue.listHidden(now, slice), itemView);
}

export function listSuspensions({ database }: Core, query: PageQuery): Promise<Page<Suspension>> {
  return readPage(query, database.suspensions.listInForce, (suspension) => suspension);
}

export function countQueues({ database }: Core): Promise<QueueCounts> {
  return database.moderationQueue.count();
}
