import { subjectOf } from '@naranhi/domain/notifications/notification';

import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { endRequest } from './ending.actions';

const EXPIRY_BATCH = 100;

export async function expireRequests(core: Core): Promise<void> {
  let expired: number;
  do expired = await transact(core, expireBatch);
  while (expired === EXPIRY_BATCH);
}

async function expireBatch(work: Work): Promise<number> {
  const overdue = await work.requests.lockOverdue(work.now, EXPIRY_BATCH);
  for (const request of overdue) {
    await endRequest(work, request, 'expired');
    work.notify(request.ownerId, {
      kind: 'request_expired',
      link: { to: 'request', id: request.id },
      subject: subjectOf(request.terms),
    });
  }
  return overdue.length;
}
