import { enforce, found } from '@naranhi/domain/api/refusal';
import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import type { CaseEvent } from '@naranhi/domain/brokerage/history';
import {
  changesOfMove,
  kindOfMove,
  type Move,
  refusalOfMove,
} from '@naranhi/domain/brokerage/moves';
import { isSigned } from '@naranhi/domain/brokerage/progress';
import { quoteFor } from '@naranhi/domain/brokerage/quote';
import { shownStage } from '@naranhi/domain/brokerage/stages';
import { type Day, seoulDay } from '@naranhi/domain/common/time';

import type { User } from '../accounts/users.repository';
import type { DealRecord } from '../deals/deals.repository';
import { markCancelled, markCompleted } from '../deals/outcomes';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import type { CaseRecord } from './caseRecord';
import { addToHistory, publishStage, saveCase } from './changing';
import { assign } from './holding.actions';
import { readCase } from './reading.actions';
import { seatOf } from './seats';
import { type CaseNotice, tell } from './telling';

export function moveCase(core: Core, user: User, id: string, move: Move): Promise<BrokerageCase> {
  return transact(core, async (work) => {
    const { dealId } = found(await work.cases.find(id));
    const lockedDeal = found(await work.deals.lock(dealId));
    const record = found(await work.cases.lock(id));
    const seat = seatOf(record, user);
    enforce(refusalOfMove({ ...record, seat }, move, seoulDay(work.now)));

    const held = seat === 'anyStaff' ? await assign(work, record, user) : record;
    const moved = await makeMove(work, held, user, move);
    const deal = await publishStage(work, lockedDeal, moved);

    if (moved.stage === 'done') await markCompleted(work, deal);
    // Before the contract, cancelling only hands the deal back to its parties.
    if (moved.stage === 'cancelled' && isSigned(moved)) {
      await markCancelled(work, deal, { by: 'staff', reason: move.reason ?? '' });
    }
    return readCase(work, user, id);
  });
}

/** For a party who cancels the deal. Their reason was written for the other party, not for staff. */
export async function cancelCaseOf(work: Work, deal: DealRecord, party: User): Promise<DealRecord> {
  const record = found(deal.brokerageCase && (await work.cases.lock(deal.brokerageCase.id)));
  const cancelled = await makeMove(work, record, party, { from: record.stage, to: 'cancelled' });
  return publishStage(work, deal, cancelled);
}

async function makeMove(
  work: Work,
  record: CaseRecord,
  mover: User,
  move: Move,
): Promise<CaseRecord> {
  const moved = { ...record, ...changesOfMove(record, move, work.now) };
  // The share stays as it was quoted, whatever has happened to the setting since.
  if (isSigned(moved) !== isSigned(record)) {
    moved.quote = quoteFor(moved.transaction, record.quote.sharePct);
  }
  await saveCase(work, moved);

  const date = found(moved.stageDates[moved.stage]);
  const text = kindOfMove(move) === 'advance' ? move.note : move.reason;
  await addToHistory(work, moved, mover.id, eventOf(move, moved, date), { text });

  const involved = [...moved.parties.map(({ userId }) => userId), moved.staffId];
  const others = involved.filter((id) => id !== null).filter((id) => id !== mover.id);
  tell(work, moved, others, noticeOf(move, moved, date));
  return moved;
}

function eventOf(move: Move, { stage, transaction }: CaseRecord, date: Day): CaseEvent {
  if (kindOfMove(move) === 'stepBack') return { kind: 'stepped_back', stage };
  return { kind: 'reached', stage, date, signed: stage === 'contract' ? transaction : undefined };
}

function noticeOf(move: Move, moved: CaseRecord, date: Day): CaseNotice {
  if (move.to === 'done' || move.to === 'cancelled') return { kind: `case_${move.to}` };
  const stage = shownStage(moved.stage, moved.transaction.method);
  return kindOfMove(move) === 'stepBack'
    ? { kind: 'case_stepped_back', values: { stage } }
    : { kind: 'case_advanced', values: { stage, date } };
}
