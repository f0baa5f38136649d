import { enforce, found } from '@naranhi/domain/api/refusal';
import { nextTask } from '@naranhi/domain/brokerage/agenda';
import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import type { CaseEvent, NoteInput } from '@naranhi/domain/brokerage/history';
import { type CaseAction, refusalTo } from '@naranhi/domain/brokerage/lifeCycle';
import { placeInQueue } from '@naranhi/domain/brokerage/queue';
import { pendingReminders } from '@naranhi/domain/brokerage/reminders';

import type { User } from '../accounts/users.repository';
import type { DealRecord } from '../deals/deals.repository';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import type { CaseRecord } from './caseRecord';
import { readCase } from './reading.actions';
import { aliasOf, seatOf } from './seats';
import { refreshScreens } from './telling';

/** Runs a change with the case locked, and gives the case as the user then sees it. */
export function changeCase(
  core: Core,
  user: User,
  id: string,
  change: (work: Work, record: CaseRecord) => Promise<unknown>,
): Promise<BrokerageCase> {
  return transact(core, async (work) => {
    await change(work, found(await work.cases.lock(id)));
    return readCase(work, user, id);
  });
}

export function enforceLifeCycle(action: CaseAction, record: CaseRecord, user: User): void {
  enforce(refusalTo(action, { stage: record.stage, seat: seatOf(record, user) }));
}

/** The one way to store a case, so that its place in the queue and its reminders keep up. */
export function saveCase(work: Work, record: CaseRecord): Promise<void> {
  const dueOn = nextTask(record)?.dueOn ?? null;
  const [reminder] = pendingReminders(record, record.sentReminders);
  return work.cases.save({
    ...record,
    dueOn,
    queueAt: placeInQueue(dueOn, record.waitingSince),
    remindAt: reminder?.sendAt ?? null,
  });
}

/** The parties hear nothing of an internal entry, not even that something changed. */
export async function addToHistory(
  work: Work,
  record: CaseRecord,
  byId: string,
  event: CaseEvent,
  { text = '', isInternal = false }: Partial<NoteInput> = {},
): Promise<void> {
  const byAlias = await aliasOf(work, record, byId);
  await work.caseHistory.add(record.id, { event, byAlias, text, isInternal, createdAt: work.now });
  refreshScreens(work, isInternal ? [] : record.parties);
}

/** Copies the case's stage to its locked deal, and announces it. Gives the deal as it then is. */
export async function publishStage(
  work: Work,
  deal: DealRecord,
  { id, stage, parties }: CaseRecord,
): Promise<DealRecord> {
  const linked = { ...deal, brokerage: stage !== 'cancelled', brokerageCase: { id, stage } };
  await work.deals.save(linked);

  const news = { caseId: id, dealId: deal.id, stage };
  work.announce({ role: 'staff' }, 'brokerage:stage', news);
  for (const { userId } of parties) work.announce({ userId }, 'brokerage:stage', news);
  return linked;
}
