import { rm } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { copyProject, RELEASE_ENV, runCommand } from './expoProject.js';

const runJsonCommand = async (command, { env, hasFirebaseFiles }) => {
  const cwd = await copyProject({ hasFirebaseFiles });
  onTestFinished(() => rm(cwd, { recursive: true }));
  return JSON.parse(await runCommand([...command, '--json'], { cwd, env }));
};

const readAppConfig = (options) => runJsonCommand(['expo', 'config'], options);

test('a release without settings fails and names each of them', async () => {
  const expectedNames = [
    'EXPO_PUBLIC_API_URL',
    'MAPBOX_ACCESS_TOKEN',
    'GOOGLE_WEB_CLIENT_ID',
    'GOOGLE_IOS_CLIENT_ID',
    'APP_STORE_URL',
    'PLAY_STORE_URL',
    'GoogleService-Info.plist',
    'google-services.json',
  ];

  const configPromise = readAppConfig({ env: { APP_VARIANT: 'release' }, hasFirebaseFiles: false });

  await expect(configPromise).rejects.toThrow(new RegExp(expectedNames.join('.*'), 's'));
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'http://guzhi.example'],
  ['MAPBOX_ACCESS_TOKEN', 'sk.example'],
  ['APP_VARIANT', 'production'],
])('a release with %s=%s fails and names the variable', async (name, value) => {
  const env = { ...RELEASE_ENV, [name]: value };

  await expect(readAppConfig({ env, hasFirebaseFiles: true })).rejects.toThrow(name);
});

test('a build without settings is a development build with its own identifiers', async () => {
  expect(await readAppConfig({ hasFirebaseFiles: false })).toMatchObject({
    ios: { bundleIdentifier: 'com.guzhi.app.dev' },
    android: { package: 'com.guzhi.app.dev' },
    extra: { isCrashReportingEnabled: false },
  });
});

test.each([true, false])(
  'Crashlytics is linked only with the Firebase files (%s)',
  async (hasFirebaseFiles) => {
    const { dependencies } = await runJsonCommand(
      ['expo-modules-autolinking', 'react-native-config', '--platform', 'ios'],
      { hasFirebaseFiles },
    );

    expect('@react-native-firebase/crashlytics' in dependencies).toBe(hasFirebaseFiles);
  },
);
