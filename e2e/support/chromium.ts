import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath() {
  const onPath = process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);
  const path = process.env.CHROMIUM_PATH ?? onPath;
  if (!path) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to its program.');
  return path;
}
