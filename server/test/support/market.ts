// Importing this gives each test an empty market: the real server, on its own port.
import { memoryDatabase } from '@naranhi/dev/memory/database';
import { startSandbox } from '@naranhi/dev/sandbox';
import { openThrowawayPostgres } from '@naranhi/dev/throwawayStore';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';

export let market;
let postgres;

beforeAll(async () => {
  if (inject('store') === 'postgres') postgres = await openThrowawayPostgres();
});

beforeEach(async () => {
  await postgres?.empty();
  market = await startSandbox({ database: postgres?.database ?? memoryDatabase() });
});

afterEach(() => market.stop());
afterAll(() => postgres?.close());
