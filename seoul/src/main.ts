import { resolve } from 'node:path';

import { buildSeoul } from './build';
import { DataError } from './dataFiles';
import { chooseDataFolder, ROOT } from './dataFolder';

try {
  await buildSeoul({
    dataFolder: chooseDataFolder(process.env.SEOUL_DATA_DIR),
    outputFolder: resolve(ROOT, 'app/generated/seoul'),
    report: console.log,
  });
} catch (error) {
  if (!(error instanceof DataError)) throw error;
  console.error(`${error.message}\ndocs/map.md describes the data folder.`);
  process.exitCode = 1;
}
