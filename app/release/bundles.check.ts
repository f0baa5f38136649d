import { statSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { inPackage, outputFolder, reactNative, readJson, ROOT, run } from './support';

const HERMESC_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = inPackage('hermes-compiler/hermesc', HERMESC_FOLDERS[process.platform], 'hermesc');

/** The project's own files that went into a build, by its source map. */
function sourcesOf(build) {
  return readJson(`${build}.map`)
    .sources.map((source) => relative(ROOT, resolve(dirname(build), source)).replaceAll('\\', '/'))
    .filter((source) => !source.includes('node_modules/'));
}

const isForDevelopment = (source) => /^(dev|e2e|bench)\/|\/test\//.test(source);

describe.each(['android', 'ios'])('the release bundle for %s', (platform) => {
  const bundle = join(outputFolder(platform), 'index.bundle');
  const bytecode = `${bundle}.hbc`;

  // With the options that Gradle and Xcode use.
  beforeAll(async () => {
    await reactNative(
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
    await run(HERMESC, [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecode,
      bundle,
    ]);
  });

  test('compiles to at most 7.5 MB of Hermes bytecode', async ({ annotate }) => {
    const megabytes = statSync(bytecode).size / 1_000_000;

    await annotate(`${megabytes.toFixed(2)} MB`);
    expect(megabytes).toBeLessThanOrEqual(7.5);
  });

  test("holds the phone's real device services", () => {
    expect(sourcesOf(bundle)).toContain('app/src/device/phoneDevice.ts');
  });

  test('holds nothing from dev/ or from tests', () => {
    expect(sourcesOf(bundle).filter(isForDevelopment)).toEqual([]);
  });
});

test.each(['main', 'migrate', 'operator'])(
  "the server's %s.js holds nothing from dev/ or from tests",
  (name) => {
    const sources = sourcesOf(join(ROOT, `server/dist/${name}.js`));

    expect(sources).toContain(`server/src/${name}.ts`);
    expect(sources.filter(isForDevelopment)).toEqual([]);
  },
);
