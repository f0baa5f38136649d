import type { Database } from '@naranhi/server/database/repositories';
import type { FileStore } from '@naranhi/server/gateways/fileStore';
import { startJobs } from '@naranhi/server/jobs';

import { CAST } from './demo/cast';
import { addDemoDataOnce } from './demo/demoData';
import { startPreview } from './previewServer';
import { startSandbox } from './sandbox';
import { codeInbox } from './standIns/codeInbox';

/** Starts the API with demo data, and the browser preview, and says where they are. */
export async function develop(database: Database, fileStore: FileStore): Promise<void> {
  await addDemoDataOnce(database, fileStore);

  const api = await startSandbox({
    database,
    fileStore,
    port: Number(process.env.PORT ?? 4000),
    codes: codeInbox(({ to, code }) => console.log(`Code for ${to}: ${code}`)),
  });
  startJobs(api.deps);
  console.log(`The API is at ${api.url}. Bundling the app, which takes a minute the first time…`);

  const preview = await startPreview({
    port: Number(process.env.PREVIEW_PORT ?? 4001),
    isLive: true,
    panel: { apiUrl: api.url, accounts: Object.values(CAST) },
  });
  console.log(`Open ${preview.url}`);
}
