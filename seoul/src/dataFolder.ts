import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const SAMPLE_FOLDER = resolve(ROOT, 'seoul/sample');
const USUAL_FOLDER = resolve(ROOT, '../shared/seoul');

/** The folder that was asked for, or else the usual one where it exists, or else the sample. */
export function chooseDataFolder(askedFor: string | undefined, usual = USUAL_FOLDER): string {
  if (askedFor) return resolve(ROOT, askedFor);
  return existsSync(usual) ? usual : SAMPLE_FOLDER;
}

export function describeFolder(dataFolder: string): string {
  return dataFolder === SAMPLE_FOLDER ? 'the sample (model-written and approximate)' : dataFolder;
}
