import { randomUUID } from 'node:crypto';

import { type NoticeKind, subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalOfPastDate } from '@naranhi/domain/requests/lifeCycle';

import type { User } from '../accounts/users.repository';
import type { Dependencies } from '../dependencies';
import { openRequest } from '../requests/posting.actions';
import type { RequestRecord } from '../requests/requests.repository';
import { transact, type Work } from '../work';
import { allowanceOf } from './allowance';

/**
 * Reposts the expired requests that are set to. Each has a transaction of its own, which clears
 * the setting, so one that fails holds up no other and is tried again in the next round.
 */
export async function repostExpired(deps: Dependencies): Promise<void> {
  for (const { id, ownerId } of await deps.database.requests.listAwaitingRepost()) {
    await transact(deps, (work) => repostOnce(work, ownerId, id)).catch((err: unknown) =>
      deps.log.error({ err, requestId: id }, 'repost failed'),
    );
  }
}

async function repostOnce(work: Work, ownerId: string, requestId: string): Promise<void> {
  const owner = await work.users.lock(ownerId);
  const request = await work.requests.lock(requestId);
  if (!request?.autoRepost) return;
  await work.requests.save({ ...request, autoRepost: false });

  const mayPost = owner?.role === 'consumer' && !owner.suspendedAt;
  // A request is expired from the moment its time is up, so its owner may have been quicker.
  if (mayPost && !(await work.requests.isReposted(requestId))) {
    await repostOrSayWhyNot(work, owner, request);
  }
}

async function repostOrSayWhyNot(work: Work, owner: User, original: RequestRecord): Promise<void> {
  const { terms } = original;
  const tell = (kind: NoticeKind, id: string): void =>
    work.notify(owner.id, { kind, link: { to: 'request', id }, subject: subjectOf(terms) });

  const allowance = await allowanceOf(work, owner);
  if (!allowance.autoRepost) return tell('auto_repost_plus_ended', original.id);
  if (refusalOfPastDate(terms, work.now)) return tell('auto_repost_date_passed', original.id);

  const copyId = randomUUID();
  await openRequest(work, owner, copyId, { ...terms, autoRepost: false, repostOf: original.id });
  tell('auto_reposted', copyId);
}
