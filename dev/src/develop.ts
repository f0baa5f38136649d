import type { Database } from '@naranhi/server/database/repositories';
import type { FileStore } from '@naranhi/server/gateways/fileStore';
import { startJobs } from '@naranhi/server/jobs';

import { CAST } from './demo/cast';
import { addDemoDataOnce } from './demo/demoData';
import { startPreview } from './previewServer';
import { startSandbox } from './sandbox';
import { onPortFrom } from './setUpProblems';
import { codeInbox } from './standIns/codeInbox';

/** Starts the API with demo data, and the browser preview, and says where they are. */
export async function develop(database: Database, fileStore: FileStore): Promise<void> {
  await addDemoDataOnce(database, fileStore);

  const codes = codeInbox(({ to, code }) => console.log(`Code for ${to}: ${code}`));
  const api = await onPortFrom('PORT', 4000, (port) =>
    startSandbox({ database, fileStore, port, codes }),
  );
  startJobs(api.deps);
  console.log(`The API is at ${api.url}. Bundling the app, which takes a minute the first time…`);

  const panel = { apiUrl: api.url, accounts: Object.values(CAST) };
  const preview = await onPortFrom('PREVIEW_PORT', 4001, (port) =>
    startPreview({ port, isLive: true, panel }),
  );
  console.log(`Open ${preview.url}`);
}
