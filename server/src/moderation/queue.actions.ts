import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type { QueueItem, Suspension } from '@naranhi/domain/moderation/report';
import { tallyReasons } from '@naranhi/domain/moderation/rules';

import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import type { Work } from '../work';
import type { QueueRecord } from './moderationQueue.repository';

function itemView({ id, content, author, reasons, createdAt }: QueueRecord): QueueItem {
  const reportCount = reasons.length;
  return { id, content, author, reportCount, reasons: tallyReasons(reasons), createdAt };
}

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

export function refreshQueue(work: Work): void {
  work.announce({ role: 'moderator' }, 'mine:changed', {});
}
