import { randomInt } from 'node:crypto';

import { found, Refusal } from '@naranhi/domain/api/refusal';
import type { PlusRequest } from '@naranhi/domain/membership/membership';
import type { PlusTerm } from '@naranhi/domain/membership/plus';
import { drawAlias } from '@naranhi/domain/offers/alias';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { recordChange } from './history.actions';
import { plusRequestView } from './membership.views';

export function requestPlus(
  core: Core,
  caller: User,
  months: PlusTerm,
  attempt?: Attempt,
): Promise<PlusRequest> {
  return transact(core, async (work) => {
    const { id: userId } = await lockActor(work, caller);
    const id = await createOnce(work, attempt, async (id) => {
      if (await work.memberships.findPendingOf(userId)) throw new Refusal('plus_request_pending');
      await work.memberships.addRequest({
        id,
        userId,
        alias: drawAlias('Customer', [], randomInt),
        months,
        status: 'pending',
        createdAt: work.now,
      });
      await recordChange(work, userId, { kind: 'requested', months });
    });
    return plusRequestView(found(await work.memberships.findRequest(id)));
  });
}

export function withdrawPlusRequest(core: Core, caller: User, id: string): Promise<void> {
  return transact(core, async (work) => {
    const member = await lockActor(work, caller);
    const request = await work.memberships.findRequest(id);
    if (request?.userId !== member.id) throw new Refusal('not_found');
    // Withdrawing again is a retry after a lost reply.
    if (request.status === 'withdrawn') return;
    if (request.status !== 'pending') throw new Refusal(`plus_request_${request.status}`);
    await withdrawPending(work, member);
  });
}

/** Takes a locked member's request out of the queue, if they have one there. */
export async function withdrawPending(work: Work, member: User): Promise<void> {
  const hadOne = await work.memberships.settlePendingOf(member.id, 'withdrawn');
  if (hadOne) await recordChange(work, member.id, { kind: 'withdrawn' });
}
