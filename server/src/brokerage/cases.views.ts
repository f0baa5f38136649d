import type { BrokerageCase, CaseSummary } from '@naranhi/domain/brokerage/case';
import type { HistoryEntry } from '@naranhi/domain/brokerage/history';
import { isStaffSeat } from '@naranhi/domain/brokerage/lifeCycle';

import type { User } from '../accounts/users.repository';
import type { CaseRecord } from './caseRecord';
import { partyOf, seatOf, threadsOpenTo } from './seats';

export function caseSummaryView(record: CaseRecord, viewer: User): CaseSummary {
  return {
    id: record.id,
    dealId: record.dealId,
    homeName: record.subject.name,
    seat: seatOf(record, viewer),
    staffId: record.staffId,
    staffAlias: record.staffAlias,
    waitingSince: record.waitingSince,
    stage: record.stage,
    transaction: record.transaction,
    stageDates: record.stageDates,
    plannedDates: record.plannedDates,
    visits: record.visits,
    ticked: record.ticked,
    threads: threadsOpenTo(record, viewer).map(({ userId, side, alias, part, unread }) => ({
      side,
      alias,
      part,
      isClient: side === record.clientSide,
      unreadCount: userId === viewer.id ? unread.byParty : unread.byStaff,
    })),
    createdAt: record.createdAt,
  };
}

export function caseView(record: CaseRecord, entries: HistoryEntry[], viewer: User): BrokerageCase {
  const summary = caseSummaryView(record, viewer);
  const isStaff = isStaffSeat(summary.seat);
  const seesFee = isStaff || summary.seat === 'client';
  const shared = entries.filter(({ isInternal }) => !isInternal);
  return {
    ...summary,
    ...(seesFee && { feeKrw: record.quote.feeKrw, quote: record.quote }),
    myPart: partyOf(record, viewer.id)?.part ?? null,
    notes: shared.find(({ text }) => text !== '')?.text ?? '',
    history: isStaff ? entries : shared,
  };
}
