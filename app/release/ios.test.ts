import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import plist from 'plist';
import { expect, test } from 'vitest';

import { APP, inPackage, read, readJson } from './support';

const info = plist.parse(read('ios/Naranhi/Info.plist'));
const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

function buildWithExampleSettings(configuration) {
  const xcode = { CONFIGURATION: configuration, SRCROOT: join(APP, 'ios') };
  const env = { ...process.env, ...xcode, ENVFILE: '.env.example' };
  return spawnSync(join(APP, 'ios/scripts/require-https.sh'), { env, encoding: 'utf8' });
}

test('the app can ask only for the camera, the location while in use, and photos', () => {
  expect(purposes).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(purposes)('%s is explained in English', (purpose) => {
  expect(info[purpose]).toMatch(/^Naranhi uses .+\.$/);
});

test.each(purposes)('%s is explained in Korean', (purpose) => {
  const texts = read('ios/Naranhi/ko.lproj/InfoPlist.strings');

  expect(texts).toMatch(new RegExp(`^"${purpose}" = "[가-힣 ]+\\.";$`, 'm'));
});

test('plain HTTP is never allowed beyond the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('a debug build accepts the development server', () => {
  expect(buildWithExampleSettings('Debug').status).toBe(0);
});

test('a release build stops at a server that is not HTTPS', () => {
  expect(buildWithExampleSettings('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('A release needs an https:// API_URL'),
  });
});

test('the cache and drafts are not backed up', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the icon font is registered', () => {
  const fonts = readdirSync(inPackage('@react-native-vector-icons/material-design-icons', 'fonts'));

  expect(info.UIAppFonts).toEqual(fonts);
});

test('the app delegate starts the component that index.js registers', () => {
  const delegate = read('ios/Naranhi/AppDelegate.swift');

  expect(delegate).toContain(`reactNativeFactoryModuleName = "${readJson('app.json').name}"`);
});

test('the privacy manifest declares no tracking', () => {
  const privacy = plist.parse(read('ios/Naranhi/PrivacyInfo.xcprivacy'));

  expect(privacy.NSPrivacyTracking).toBe(false);
});

test('crash reports carry no breadcrumbs', () => {
  expect(read('ios/Naranhi/CrashReports.swift')).toContain('enabledBreadcrumbTypes = []');
});
