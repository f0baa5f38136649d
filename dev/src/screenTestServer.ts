// The app's screen tests run under Jest's own module system, so their server is a process apart.
import { startSandbox } from './sandbox';
import { openThrowawayPostgres } from './throwawayStore';

const store = await openThrowawayPostgres();
const sandbox = await startSandbox({ database: store.database });
process.send?.(sandbox.url);

process.once('disconnect', async () => {
  await sandbox.stop();
  await store.close();
});
