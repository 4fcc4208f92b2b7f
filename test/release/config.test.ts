import { existsSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';

import { PALETTES } from '@/constants/palette';
import { DICTIONARIES } from '@/locales/translate';
import { version } from '@/package.json';

import { runExpo } from './expoCli';

let config, infoPlist, manifest, application;

beforeAll(async () => {
  config = JSON.parse((await runExpo(['config', '--type', 'introspect', '--json'])).stdout);
  ({ infoPlist } = config.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

test('the stores see one identifier and the version of package.json', () => {
  expect(config.android.package).toBe(config.ios.bundleIdentifier);
  expect(config.android.package).not.toMatch(/placeholder|anonymous/);
  expect([config.version, infoPlist.CFBundleShortVersionString]).toEqual([version, version]);
});

test.each(Object.keys(DICTIONARIES))('the home screen has the app’s name in %s', (language) => {
  const name = DICTIONARIES[language]['app.name'];
  expect(config.locales[language]).toEqual({
    ios: { CFBundleDisplayName: name },
    android: { app_name: name },
  });
  expect(infoPlist.CFBundleLocalizations).toContain(language);
});

test('every icon exists, and the splash has the app’s own background in both themes', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const images = [
    config.icon,
    foregroundImage,
    monochromeImage,
    config.web.favicon,
    splash.image,
    splash.dark.image,
  ];
  expect(images.filter((image) => !existsSync(image))).toEqual([]);
  expect(splash.backgroundColor).toBe(PALETTES.light.background);
  expect(splash.dark.backgroundColor).toBe(PALETTES.dark.background);
});

test('Android is asked for the network and for haptics, and nothing else', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS is asked for no permission, entitlement or background mode, and refuses plain HTTP', () => {
  expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
  expect(config.ios.entitlements).toEqual({});
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('stored data is left out of backups and of the move to a new phone', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the app starts upright, and an iPad honours its orientation locks', () => {
  expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(infoPlist.UIRequiresFullScreen).toBe(true);
});
