import { expect, onTestFinished, test } from 'vitest';

import { memoryDatabase } from '../src/memory/database';
import { startSandbox } from '../src/sandbox';
import { onPortFrom } from '../src/setUpProblems';

test('a port that is taken is named, with the setting that changes it', async () => {
  const start = (port) => startSandbox({ database: memoryDatabase(), port });
  const first = await start(0);
  onTestFinished(() => first.stop());
  const { port } = new URL(first.url);

  await expect(onPortFrom('SECOND_PORT', Number(port), start)).rejects.toThrow(
    `Port ${port} is taken: stop what uses it, or set SECOND_PORT to another`,
  );
});
