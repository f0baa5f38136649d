import { expect, test } from 'vitest';

import { inBatches } from '../../src/database/batching';

test('items handed in during one turn are handled together', async () => {
  const join = inBatches((letters) => letters.join(''));

  expect(await Promise.all([join('a'), join('b')])).toEqual(['ab', 'ab']);
});

test('an item never joins a batch that is already being handled', async () => {
  let late;
  const join = inBatches(async (letters) => {
    late ??= join('b');
    return letters.join('');
  });

  expect([await join('a'), await late]).toEqual(['a', 'b']);
});

test('a batch that fails does not fail the next', async () => {
  const parse = inBatches((texts) => texts.map((text) => JSON.parse(text)));
  await expect(parse('{')).rejects.toThrow();

  expect(await parse('1')).toEqual([1]);
});
