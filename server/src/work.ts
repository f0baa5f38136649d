import { randomUUID } from 'node:crypto';

import type { ServerEvents } from '@naranhi/domain/api/events';
import type { Instant } from '@naranhi/domain/common/time';
import type { Notice } from '@naranhi/domain/notifications/notification';

import type { Repositories } from './database/repositories';
import type { Core } from './dependencies';
import type { Audience } from './events/events';
import type { NotificationRecord } from './notifications/notifications.repository';
import { notificationView } from './notifications/notifications.views';

/** One transaction's repositories, and ways to tell people that wait for its commit. */
export interface Work extends Repositories {
  now: Instant;
  /** Stores a notification with the transaction, and sends it after the commit. */
  notify(userId: string, notice: Notice): void;
  announce<Name extends keyof ServerEvents>(
    audience: Audience,
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  /** Has their open screens read again, for a change that is not worth a notification. */
  refresh(audience: Audience): void;
  disconnect(audience: Audience): void;
}

/** Runs an action in one transaction. If it throws, nothing is stored and nobody is told. */
export async function transact<Result>(
  { database, clock, events }: Core,
  action: (work: Work) => Promise<Result>,
): Promise<Result> {
  const { result, afterCommit } = await database.transaction(async (repositories) => {
    const afterCommit: (() => void)[] = [];
    const notifications: NotificationRecord[] = [];
    const work: Work = {
      ...repositories,
      now: clock.now(),
      announce: (...event) => afterCommit.push(() => events.emit(...event)),
      refresh: (audience) => work.announce(audience, 'mine:changed', {}),
      disconnect: (audience) => afterCommit.push(() => events.disconnect(audience)),
      notify(userId, notice) {
        const record = { id: randomUUID(), userId, notice, isRead: false, createdAt: work.now };
        notifications.push(record);
        work.announce({ userId }, 'notification:new', notificationView(record));
      },
    };

    const result = await action(work);
    if (notifications.length > 0) await repositories.notifications.addAll(notifications);
    return { result, afterCommit };
  });

  for (const tell of afterCommit) tell();
  return result;
}
