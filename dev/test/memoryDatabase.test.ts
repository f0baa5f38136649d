// The repositories are checked by the server's own tests. These check what holds them together.
import { setImmediate as nextTurn } from 'node:timers/promises';

import { beforeEach, expect, test } from 'vitest';

import { memoryDatabase } from '../src/memory/database';

let database;

const upload = (id) => ({ id, isPublic: false });

async function failAfter(work) {
  const failing = database.transaction(async (repositories) => {
    await work(repositories);
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
}

beforeEach(async () => {
  database = memoryDatabase();
  await database.uploads.add(upload('first'));
});

test.each([
  ['added', ({ uploads }) => uploads.add(upload('second'))],
  ['changed', ({ uploads }) => uploads.setPublic(['first'], true)],
  ['removed', ({ uploads }) => uploads.removeAll(['first'])],
])('a transaction that throws takes back what it %s', async (_, work) => {
  await failAfter(work);

  expect(await database.uploads.lockAll(['first', 'second'])).toEqual([upload('first')]);
});

test('a rollback keeps what was written outside the transaction meanwhile', async () => {
  const outside = nextTurn().then(() => database.uploads.add(upload('second')));

  await failAfter(() => outside);

  expect(await database.uploads.find('second')).toEqual(upload('second'));
});

test('a transaction waits for the one before it', async () => {
  const [, found] = await Promise.all([
    database.transaction(({ uploads }) => nextTurn().then(() => uploads.add(upload('second')))),
    database.transaction(({ uploads }) => uploads.find('second')),
  ]);

  expect(found).toEqual(upload('second'));
});

test('a transaction runs after one that threw', async () => {
  await failAfter(() => {});

  expect(await database.transaction(({ uploads }) => uploads.find('first'))).toBeDefined();
});

test('changing a row that was read does not change what is stored', async () => {
  const row = await database.uploads.find('first');

  row.isPublic = true;

  expect(await database.uploads.find('first')).toEqual(upload('first'));
});
