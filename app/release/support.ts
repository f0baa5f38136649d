import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const APP = resolve(import.meta.dirname, '..');
export const ROOT = resolve(APP, '..');

export const read = (...path) => readFileSync(resolve(APP, ...path), 'utf8');
export const readJson = (...path) => JSON.parse(read(...path));
export const inPackage = (name, ...path) => join(ROOT, 'node_modules', name, ...path);

/** The app's dependencies that have code for the phone's own compilers. */
export const NATIVE_LIBRARIES = Object.keys(readJson('package.json').dependencies).filter((name) =>
  existsSync(inPackage(name, 'android')),
);

/** An empty folder, whose contents stay afterwards to be looked at. */
export function outputFolder(name) {
  const folder = join(ROOT, '.cache/release', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Runs a program in app/, as the native builds do, and gives what it printed. */
export async function run(program, args) {
  // Vitest sets NODE_ENV to "test", which would change what Babel does.
  const env = { ...process.env, NODE_ENV: undefined };
  const { stdout } = await promisify(execFile)(program, args, { cwd: APP, env });
  return stdout;
}

export const reactNative = (...args) =>
  run(process.execPath, [inPackage('react-native', 'cli.js'), ...args]);
