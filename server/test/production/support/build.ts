import { execSync } from 'node:child_process';

/** Vitest runs this once, before the tests that start the built server. */
export function setup() {
  execSync('npm run -s build', { stdio: 'inherit' });
}
