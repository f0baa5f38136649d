import type { Database } from '@naranhi/server/database/repositories';
import type { FileStore } from '@naranhi/server/gateways/fileStore';

import { startSandbox } from '../sandbox';
import { CAST } from './cast';

/** Fills an empty database through the API itself, so that the data obeys every rule. */
export async function addDemoDataOnce(database: Database, fileStore: FileStore): Promise<void> {
  if (await database.users.findByContact(CAST.minji.phone)) return;

  const sandbox = await startSandbox({ database, fileStore });
  for (const { role, part: _, ...details } of Object.values(CAST)) {
    await sandbox.person(role, details);
  }
  await sandbox.stop();
}
