import { found, Refusal } from '@naranhi/domain/api/refusal';
import type { Instant } from '@naranhi/domain/common/time';
import { endAfterGrant, type PlusTerm } from '@naranhi/domain/membership/plus';
import { tierAt } from '@naranhi/domain/membership/tiers';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { recordChange, recordLapse } from './history.actions';

export function grantRequest(core: Core, staff: User, id: string, months: PlusTerm): Promise<void> {
  return transact(core, async (work) => {
    await addTerm(work, await lockApplicant(work, id), months, staff.id);
  });
}

export function declineRequest(core: Core, staff: User, id: string, reason: string): Promise<void> {
  return transact(core, async (work) => {
    const member = await lockApplicant(work, id);
    await work.memberships.settlePendingOf(member.id, 'declined');
    await recordChange(work, member.id, { kind: 'declined', reason }, { staffId: staff.id });
    work.notify(member.id, {
      kind: 'plus_declined',
      link: { to: 'membership' },
      values: { reason },
    });
  });
}

/** An operator's grant, which needs no request. Gives the new end. */
export function grantPlus(core: Core, userId: string, months: PlusTerm): Promise<Instant> {
  return transact(core, async (work) =>
    addTerm(work, found(await work.users.lock(userId)), months),
  );
}

/** Locks the consumer whose request this is, provided that it still awaits a decision. */
async function lockApplicant({ memberships, users }: Work, requestId: string): Promise<User> {
  const { userId } = found(await memberships.findRequest(requestId));
  const member = found(await users.lock(userId));
  // Read again, since whoever held the lock may have settled it.
  const { status } = found(await memberships.findRequest(requestId));
  if (status !== 'pending') throw new Refusal(`plus_request_${status}`);
  return member;
}

async function addTerm(
  work: Work,
  member: User,
  months: PlusTerm,
  staffId?: string,
): Promise<Instant> {
  const kind = tierAt(member.plusUntil, work.now) === 'plus' ? 'renewed' : 'granted';
  const plusUntil = endAfterGrant(member.plusUntil, months, work.now);
  // The last term may have run out with no job to notice.
  if (kind === 'granted' && member.plusUntil) await recordLapse(work, member.id, member.plusUntil);

  await work.users.save({ ...member, plusUntil });
  await work.memberships.settlePendingOf(member.id, 'granted');
  await recordChange(work, member.id, { kind, months, plusUntil }, { staffId });
  work.notify(member.id, {
    kind: `plus_${kind}`,
    link: { to: 'membership' },
    values: { at: plusUntil },
  });
  return plusUntil;
}
