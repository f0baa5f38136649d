import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { SAMPLE_FOLDER } from '../src/dataFolder';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'naranhi-seoul-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function copyOfSample() {
  const folder = scratchFolder();
  cpSync(SAMPLE_FOLDER, folder, { recursive: true });
  return folder;
}

export function rewrite(folder, file, change) {
  writeFileSync(join(folder, file), change(readFileSync(join(folder, file), 'utf8')));
  return folder;
}
