import { Refusal } from '@naranhi/domain/api/refusal';
import { isStaffSeat, type Seat } from '@naranhi/domain/brokerage/lifeCycle';
import { writeAlias } from '@naranhi/domain/offers/alias';

import type { User } from '../accounts/users.repository';
import type { Work } from '../work';
import type { CaseParty, CaseRecord } from './caseRecord';

export function partyOf({ parties }: CaseRecord, userId: string): CaseParty | undefined {
  return parties.find((party) => party.userId === userId);
}

/** To anyone but its parties and staff, a case does not exist. */
export function seatOf(record: CaseRecord, user: User): Seat {
  const party = partyOf(record, user.id);
  if (party?.side === record.clientSide) return 'client';
  if (party) return party.part === 'agent' ? 'agent' : 'otherParty';

  if (user.role !== 'staff') throw new Refusal('not_found');
  if (record.staffId === null) return 'anyStaff';
  return record.staffId === user.id ? 'assignee' : 'colleague';
}

/** Only live cases go back to the queue, so an ended one can name someone who is no longer staff. */
export async function hasAssigneeLeft(work: Work, { staffId }: CaseRecord): Promise<boolean> {
  return staffId !== null && (await work.users.find(staffId))?.role !== 'staff';
}

export async function aliasOf(work: Work, record: CaseRecord, userId: string): Promise<string> {
  const party = partyOf(record, userId);
  return party ? party.alias : writeAlias('Staff', await work.cases.staffNumberOf(userId));
}

/** The parties who take part. An agent whose place the platform took only looks on. */
export function consumersOf({ parties }: CaseRecord): CaseParty[] {
  return parties.filter(({ part }) => part !== 'agent');
}

/** The parties whose threads this user may read. */
export function threadsOpenTo(record: CaseRecord, user: User): CaseParty[] {
  const isStaff = isStaffSeat(seatOf(record, user));
  return consumersOf(record).filter(({ userId }) => isStaff || userId === user.id);
}
