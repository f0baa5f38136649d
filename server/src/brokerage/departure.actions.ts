import { isLive } from '@naranhi/domain/brokerage/stages';

import type { Work } from '../work';
import type { CaseParty, CaseRecord } from './caseRecord';
import { addToHistory, saveCase } from './changing';
import { unassign } from './holding.actions';
import { partyOf } from './seats';
import { staffIdsOf, tell } from './telling';

/** For an account that is being deleted. A staff member's cases go back to the queue. */
export async function leaveCasesOf(work: Work, userId: string): Promise<void> {
  for (const record of await work.cases.lockAllOf(userId)) {
    const party = partyOf(record, userId);
    if (party) await removeParty(work, record, party);
    else await unassign(work, record, userId);
  }
}

/** For a staff member who takes another role. */
export async function releaseCasesOf(work: Work, userId: string): Promise<void> {
  for (const record of await work.cases.lockAllOf(userId)) {
    if (record.staffId === userId) await unassign(work, record, userId);
  }
}

/** The case stays as it is: a signed contract outlives an account, so staff decide what follows. */
async function removeParty(
  work: Work,
  record: CaseRecord,
  { userId, side, alias }: CaseParty,
): Promise<void> {
  await work.caseMessages.removeAllIn({ caseId: record.id, side });
  const parties = record.parties.filter((party) => party.side !== side);
  await saveCase(work, { ...record, parties });
  if (!isLive(record.stage)) return;

  await addToHistory(work, record, userId, { kind: 'party_left' }, { isInternal: true });
  const staffIds = await staffIdsOf(work, record);
  tell(work, record, staffIds, { kind: 'case_party_left', values: { alias } });
}
