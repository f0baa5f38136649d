import type { BrokerageCase } from '@naranhi/domain/brokerage/case';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import type { Work } from '../work';
import type { CaseRecord } from './caseRecord';
import { addToHistory, changeCase, enforceLifeCycle, saveCase } from './changing';
import { aliasOf } from './seats';
import { consumerIdsOf, staffIdsOf, tell } from './telling';

export function claimCase(core: Core, staff: User, id: string): Promise<BrokerageCase> {
  return changeCase(core, staff, id, async (work, record) => {
    if (record.staffId === staff.id) return;
    enforceLifeCycle('claim', record, staff);
    await assign(work, record, staff);
  });
}

export function takeOverCase(
  core: Core,
  staff: User,
  id: string,
  reason: string,
): Promise<BrokerageCase> {
  return changeCase(core, staff, id, async (work, record) => {
    enforceLifeCycle('takeOver', record, staff);
    await assign(work, record, staff);
    await addToHistory(
      work,
      record,
      staff.id,
      { kind: 'note' },
      { text: reason, isInternal: true },
    );
  });
}

export function releaseCase(core: Core, staff: User, id: string): Promise<BrokerageCase> {
  return changeCase(core, staff, id, async (work, record) => {
    enforceLifeCycle('release', record, staff);
    await unassign(work, record, staff.id);
  });
}

export async function assign(work: Work, record: CaseRecord, staff: User): Promise<CaseRecord> {
  const formerId = record.staffId;
  const alias = await aliasOf(work, record, staff.id);
  const held = { ...record, staffId: staff.id, staffAlias: alias, waitingSince: null };
  await saveCase(work, held);
  await addToHistory(work, held, staff.id, { kind: formerId ? 'taken_over' : 'claimed' });

  tell(work, held, consumerIdsOf(held), { kind: 'case_assigned', values: { alias } });
  if (formerId) tell(work, held, [formerId], { kind: 'case_taken_over', values: { alias } });
  return held;
}

export async function unassign(work: Work, record: CaseRecord, staffId: string): Promise<void> {
  const waiting = { ...record, staffId: null, staffAlias: null, waitingSince: work.now };
  await saveCase(work, waiting);
  await addToHistory(work, waiting, staffId, { kind: 'released' });

  const colleagues = (await staffIdsOf(work, waiting)).filter((id) => id !== staffId);
  tell(work, waiting, colleagues, { kind: 'case_waiting' });
}
