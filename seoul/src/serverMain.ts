import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { readBorders } from './borders';
import { runOnDataFolder } from './command';
import { describeFolder, ROOT } from './dataFolder';

const outputFile = resolve(ROOT, 'server/dist/borders.json');

await runOnDataFolder(async (dataFolder) => {
  console.log(`District borders: ${describeFolder(dataFolder)}`);
  await writeFile(outputFile, JSON.stringify(readBorders(dataFolder)));
});
