import { readdirSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { inPackage, NATIVE_LIBRARIES, outputFolder, reactNative, read, run } from './support';

async function linkedByReactNative(platform) {
  const { dependencies } = JSON.parse(await reactNative('config'));
  return Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
}

async function linkedByExpo(platform) {
  const args = [inPackage('expo', 'bin/autolinking'), 'resolve', '--json', '--platform', platform];
  const { modules } = JSON.parse(await run(process.execPath, args));
  return modules.map(({ packageName }) => packageName);
}

test.each(['android', 'ios'])('every native library is linked on %s', async (platform) => {
  const linked = [...(await linkedByReactNative(platform)), ...(await linkedByExpo(platform))];

  expect(linked).toEqual(expect.arrayContaining(NATIVE_LIBRARIES));
});

// Expo's package offers itself to React Native only once the project has been set up for it.
test.each(['android', 'ios'])("the %s project loads Expo's modules", async (platform) => {
  expect(await linkedByReactNative(platform)).toContain('expo');
});

describe('codegen', () => {
  const folder = outputFolder('codegen');
  beforeAll(() => reactNative('codegen', '--platform', 'all', '--outputPath', folder));

  function generated(name) {
    const paths = readdirSync(folder, { recursive: true });
    const path = paths.find((candidate) => candidate.endsWith(name));
    return read(folder, path);
  }

  test('the date picker is registered as a view', () => {
    expect(generated('RCTThirdPartyComponentsProvider.mm')).toContain('RNDatePicker');
  });

  test('the date picker is not listed as a module provider, which would stop iOS at launch', () => {
    expect(generated('RCTModuleProviders.mm')).not.toContain('RNDatePicker');
  });
});
