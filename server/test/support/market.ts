// Importing this gives each test an empty market: the real server, on its own port.
import { startSandbox } from '@naranhi/dev/sandbox';
import { openThrowawayPostgres } from '@naranhi/dev/throwawayStore';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

export let market;
let store;

beforeAll(async () => {
  store = await openThrowawayPostgres();
});

beforeEach(async () => {
  await store.empty();
  market = await startSandbox({ database: store.database });
});

afterEach(() => market.stop());
afterAll(() => store.close());
