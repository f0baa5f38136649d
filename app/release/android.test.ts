import { existsSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';

import { colors } from '../src/theme/colors';
import { inPackage, NATIVE_LIBRARIES, read, readJson } from './support';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => tag === 'uses-permission',
});
const readXml = (...path) => parser.parse(read(...path));
const namesOf = (elements = []) => elements.map(({ name }) => name);

const { manifest } = readXml(MAIN, 'AndroidManifest.xml');

test('the app holds only the permissions that it uses', () => {
  const kept = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

  expect(namesOf(kept)).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test("each permission in a library's manifest is either kept or removed on purpose", () => {
  const merged = NATIVE_LIBRARIES.map((name) =>
    inPackage(name, 'android/src/main/AndroidManifest.xml'),
  )
    .filter((path) => existsSync(path))
    .flatMap((path) => namesOf(readXml(path).manifest['uses-permission']));

  expect(namesOf(manifest['uses-permission'])).toEqual(expect.arrayContaining(merged));
});

test('a phone with no camera can install the app', () => {
  expect(manifest['uses-feature']).toContainEqual({
    name: 'android.hardware.camera',
    required: 'false',
  });
});

test('a release refuses plain HTTP', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('false');
});

test('nothing is backed up', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('the activity starts the component that index.js registers', () => {
  const activity = read(MAIN, 'java/kr/naranhi/app/MainActivity.kt');

  expect(activity).toContain(`getMainComponentName(): String = "${readJson('app.json').name}"`);
});

test('the icon that notifications ask for exists', () => {
  const [, icon] = read('src/device/notifications.ts').match(/smallIcon: '(\w+)'/);

  expect(readXml(MAIN, `res/drawable/${icon}.xml`)).toHaveProperty('vector');
});

test("the icon and the launch screen have the theme's colours", () => {
  const { resources } = readXml(MAIN, 'res/values/colors.xml');

  const native = Object.fromEntries(resources.color.map((color) => [color.name, color['#text']]));

  expect(colors).toMatchObject(native);
});

test('crash reports carry no breadcrumbs', () => {
  const source = read(MAIN, 'java/kr/naranhi/app/CrashReports.kt');

  expect(source).toContain('enabledBreadcrumbTypes = emptySet()');
});
