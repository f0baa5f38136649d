import { resolve } from 'node:path';

import { buildSeoul } from './build';
import { runOnDataFolder } from './command';
import { ROOT } from './dataFolder';

const outputFolder = resolve(ROOT, 'app/generated/seoul');

await runOnDataFolder((dataFolder) =>
  buildSeoul({ dataFolder, outputFolder, report: console.log }),
);
