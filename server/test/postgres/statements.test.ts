// These make the benchmark's reads of a small seeded market, and count the statements.
import { createThrowawayDatabase } from '@naranhi/dev/localDatabase';
import { MINUTE } from '@naranhi/domain/common/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { READS } from '../../../bench/src/scenarios/all';
import { seed } from '../../../bench/src/seeding';
import { MOST_STATEMENTS, startCounting } from '../../../bench/src/statementCounter';
import { ROUTES } from '../../src/routes';

let throwaway, counter;

beforeAll(async () => {
  throwaway = await createThrowawayDatabase();
  await seed(throwaway.url, 5000);
  counter = await startCounting(throwaway.url);
}, 3 * MINUTE);

afterAll(async () => {
  await counter.stop();
  await throwaway.drop();
});

test('every signed-in route that reads JSON is counted', () => {
  const uncounted = ROUTES.map(({ endpoint }) => endpoint)
    .filter(({ method, access, reply }) => method === 'get' && access !== 'anyone' && reply)
    .filter((endpoint) => !READS.some((read) => read.endpoint === endpoint));

  expect(uncounted.map(({ path }) => path)).toEqual([]);
});

describe.for(READS)('$name', (read) => {
  test('takes only a few statements', async () => {
    expect(await counter.mostStatements(read, 100)).toBeLessThanOrEqual(MOST_STATEMENTS);
  });

  test('takes as many for a long page as for a short one', async () => {
    expect(await counter.mostStatements(read, 100)).toBe(await counter.mostStatements(read, 1));
  });
});
