import { found, Refusal } from '@naranhi/domain/api/refusal';
import { tierAt } from '@naranhi/domain/membership/tiers';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact } from '../work';
import { recordChange } from './history.actions';
import { withdrawPending } from './requesting.actions';

export function leavePlus(core: Core, caller: User): Promise<void> {
  return transact(core, async (work) => {
    const member = await lockActor(work, caller);
    // Leaving again is a retry after a lost reply.
    if (tierAt(member.plusUntil, work.now) === 'free') return;
    await withdrawPending(work, member);
    await work.users.save({ ...member, plusUntil: null });
    await recordChange(work, member.id, { kind: 'left' });
  });
}

export function revokePlus(core: Core, userId: string): Promise<void> {
  return transact(core, async (work) => {
    const member = found(await work.users.lock(userId));
    if (tierAt(member.plusUntil, work.now) === 'free') throw new Refusal('not_on_plus');
    await work.users.save({ ...member, plusUntil: null });
    await recordChange(work, userId, { kind: 'revoked' });
    work.notify(userId, { kind: 'plus_ended', link: { to: 'membership' } });
  });
}
