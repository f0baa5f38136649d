import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { readBytes } from './dataFiles';
import { ROOT } from './dataFolder';
import { dataFilesIn } from './seoulData';

const CODE_FOLDERS = ['seoul/src', 'domain/src/places', 'domain/src/map'];

/** Changes whenever the data does, or the code that turns it into the output. */
export function fingerprintOf(dataFolder: string): string {
  const code = CODE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder)).map((name) => join(ROOT, folder, name)),
  );
  const data = Object.values(dataFilesIn(dataFolder));

  const hash = createHash('sha256').update(dataFolder);
  for (const file of [...data, ...code, join(ROOT, 'seoul/package.json')]) {
    hash.update(readBytes(file));
  }
  return hash.digest('hex');
}
