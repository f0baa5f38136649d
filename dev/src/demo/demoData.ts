import { notificationsApi } from '@naranhi/domain/notifications/api';
import type { Database } from '@naranhi/server/database/repositories';
import type { FileStore } from '@naranhi/server/gateways/fileStore';

import { type Sandbox, startSandbox } from '../sandbox';
import { CAST } from './cast';
import { brokerageQueue } from './stories/brokerageQueue';
import { cityFlats } from './stories/cityFlats';
import { community } from './stories/community';
import { consumerDeals } from './stories/consumerDeals';
import { consumerRequests } from './stories/consumerRequests';
import { plusMembers } from './stories/plusMembers';
import { reports } from './stories/reports';
import { seekerSearch } from './stories/seekerSearch';
import { serviceRequests } from './stories/serviceRequests';
import { trackRecords } from './stories/trackRecords';
import { foundTown, type Town } from './town';

const STORIES = [
  trackRecords,
  brokerageQueue,
  plusMembers,
  cityFlats,
  serviceRequests,
  consumerDeals,
  consumerRequests,
  seekerSearch,
  community,
  reports,
];

const DAYS_OF_TIMED_WORK = 14;

/** Expires requests and sends reminders on the days when that would have happened. */
async function runTimedWork(sandbox: Sandbox, { daysAgo }: Town): Promise<void> {
  for (let days = DAYS_OF_TIMED_WORK; days > 0; days--) {
    daysAgo(days, '09:30');
    await sandbox.runJobs();
  }
}

async function readOldNotifications({ clock }: Sandbox, town: Town): Promise<void> {
  town.daysAgo(2, '09:00');
  for (const part of Object.keys(CAST) as (keyof typeof CAST)[]) {
    await town[part].call(notificationsApi.markRead, { body: { upTo: clock.now() } });
  }
}

async function addDemoData(database: Database, fileStore: FileStore): Promise<void> {
  const sandbox = await startSandbox({ database, fileStore });
  try {
    const town = await foundTown(sandbox);
    for (const story of STORIES) await story(town);
    await runTimedWork(sandbox, town);
    await readOldNotifications(sandbox, town);
  } finally {
    await sandbox.stop();
  }
}

/** Fills an empty database through the API itself, so that the data obeys every rule. */
export async function addDemoDataOnce(database: Database, fileStore: FileStore): Promise<void> {
  // Any of the cast will do, since some may have been deleted from within the app.
  for (const { phone } of Object.values(CAST)) {
    if (await database.users.findByContact(phone)) return;
  }

  // Every call joins this one transaction, so a run that is interrupted stores nothing.
  await database.transaction((repositories) =>
    addDemoData(
      { ...database, ...repositories, transaction: (work) => work(repositories) },
      fileStore,
    ),
  );
}
