import { subjectOf } from '@naranhi/domain/notifications/notification';

import type { Dependencies } from '../dependencies';
import { repostExpired } from '../membership/autoRepost.actions';
import { transact, type Work } from '../work';
import { endRequest } from './ending.actions';

const EXPIRY_BATCH = 100;

export async function expireRequests(deps: Dependencies): Promise<void> {
  let expired: number;
  do expired = await transact(deps, expireBatch);
  while (expired === EXPIRY_BATCH);

  // Not in the batch: a repost locks the owner, and users are locked before requests.
  await repostExpired(deps);
}

async function expireBatch(work: Work): Promise<number> {
  const overdue = await work.requests.lockOverdue(work.now, EXPIRY_BATCH);
  for (const request of overdue) {
    await endRequest(work, request, { status: 'expired' });
    // Its owner is told how the repost went instead.
    if (request.autoRepost) continue;
    work.notify(request.ownerId, {
      kind: 'request_expired',
      link: { to: 'request', id: request.id },
      subject: subjectOf(request.terms),
    });
  }
  return overdue.length;
}
