import type { Page } from '@naranhi/domain/api/page';
import { found } from '@naranhi/domain/api/refusal';
import type { BrokerageCase, CaseSummary } from '@naranhi/domain/brokerage/case';
import type { QueueCounts, QueueQuery } from '@naranhi/domain/brokerage/queue';
import { isLive } from '@naranhi/domain/brokerage/stages';
import { addDays, seoulDay } from '@naranhi/domain/common/time';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Repositories } from '../database/repositories';
import type { Core } from '../dependencies';
import type { CaseFilter } from './cases.repository';
import { caseSummaryView, caseView } from './cases.views';

export async function readCase(
  { cases, caseHistory }: Repositories,
  viewer: User,
  id: string,
): Promise<BrokerageCase> {
  return caseView(found(await cases.find(id)), await caseHistory.listOf(id), viewer);
}

export function listQueue(
  { database: { cases }, clock }: Core,
  staff: User,
  query: QueueQuery,
): Promise<Page<CaseSummary>> {
  const filter: CaseFilter = {
    stage: query.stage,
    isUnclaimed: query.filter === 'unclaimed',
    staffId: query.filter === 'mine' ? staff.id : undefined,
    dueBefore: query.filter === 'overdue' ? seoulDay(clock.now()) : undefined,
  };
  if (query.stage && !isLive(query.stage)) {
    return readPage(
      query,
      (slice) => cases.listEnded(filter, slice),
      (record) => caseSummaryView(record, staff),
    );
  }
  return readPage(
    query,
    async (slice) => {
      const records = await cases.listLive(filter, slice);
      // A cursor is made of the time that its list is ordered by, which here is not the creation's.
      return records.map((record) => ({ id: record.id, createdAt: record.queueAt, record }));
    },
    ({ record }) => caseSummaryView(record, staff),
  );
}

export function countQueue({ database, clock }: Core): Promise<QueueCounts> {
  const today = seoulDay(clock.now());
  return database.cases.count({ first: today, last: addDays(today, 6) });
}
