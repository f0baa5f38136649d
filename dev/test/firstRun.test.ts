import { MINUTE } from '@naranhi/domain/common/time';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { addDemoDataOnce } from '../src/demo/demoData';
import { memoryFileStore } from '../src/standIns/memoryFileStore';
import { openThrowawayPostgres } from '../src/throwawayStore';

vi.setConfig({ testTimeout: 2 * MINUTE });

let store;
const fileStore = memoryFileStore(new Map());
const consumerIds = () => store.database.users.idsWithRole('consumer');

beforeAll(async () => {
  store = await openThrowawayPostgres();
});
beforeEach(() => store.empty());
afterAll(() => store.close());

test('a second start adds no more demo data', async () => {
  await addDemoDataOnce(store.database, fileStore);
  const before = await consumerIds();

  await addDemoDataOnce(store.database, fileStore);

  expect(await consumerIds()).toHaveLength(before.length);
});

test('a first run that breaks off leaves the database empty', async () => {
  const fullDisk = { ...fileStore, write: () => Promise.reject(new Error('The disk is full')) };

  await expect(addDemoDataOnce(store.database, fullDisk)).rejects.toThrow();

  expect(await consumerIds()).toEqual([]);
});
