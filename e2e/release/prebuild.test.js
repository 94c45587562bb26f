import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { copyProject, RELEASE_ENV, runCommand } from './expoProject.js';

const { Manifest } = configPlugins.AndroidConfig;

const IOS_PERMISSION_KEYS = [
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let projectDirectory;

const readText = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readPlist = (fileName) => plist.parse(readText(`ios/Guzhi/${fileName}`));

beforeAll(async () => {
  projectDirectory = await copyProject({ hasFirebaseFiles: true });
  await runCommand(['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: RELEASE_ENV,
  });
});

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('iOS project', () => {
  test('has the release bundle identifier', () => {
    expect(readText('ios/Guzhi.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.guzhi\.app"?;/,
    );
  });

  test("registers the app's and Google sign-in's URL schemes", () => {
    const schemes = readPlist('Info.plist').CFBundleURLTypes.flatMap(
      (urlType) => urlType.CFBundleURLSchemes,
    );

    expect(schemes).toEqual(['guzhi', 'com.guzhi.app', 'com.googleusercontent.apps.1-ios']);
  });

  test("claims links to the server's host", () => {
    expect(readPlist('Guzhi.entitlements')).toMatchObject({
      'com.apple.developer.associated-domains': ['applinks:guzhi.example'],
    });
  });

  test('has the Apple sign-in entitlement', () => {
    expect(readPlist('Guzhi.entitlements')['com.apple.developer.applesignin']).toEqual(['Default']);
  });

  test('declares no unused permission', () => {
    // expo-dev-launcher's build phase removes its own key from release builds.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = readPlist('Info.plist');

    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(IOS_PERMISSION_KEYS);
  });

  describe.each([
    ['en', 'Guzhi'],
    ['zh-Hans', '用于'],
    ['zh-Hant', '用於'],
  ])('locale %s', (locale, expectedPrefix) => {
    test.each(IOS_PERMISSION_KEYS)('translates %s', (key) => {
      const strings = readText(`ios/Guzhi/Supporting/${locale}.lproj/InfoPlist.strings`);

      expect(strings).toContain(`${key} = "${expectedPrefix}`);
    });
  });

  test('has a privacy manifest with collected data, API reasons and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCoarseLocation',
        }),
      ]),
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        }),
      ]),
    });
  });

  test('initializes Firebase', () => {
    expect(readText('ios/Guzhi/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  });
});

describe('Android project', () => {
  let androidManifest;

  beforeAll(async () => {
    androidManifest = await Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  test('has the release application id', () => {
    expect(readText('android/app/build.gradle')).toContain("applicationId 'com.guzhi.app'");
  });

  test("claims only the server's /share/ links", () => {
    const verifiedFilters = Manifest.getMainActivityOrThrow(androidManifest)[
      'intent-filter'
    ].filter((filter) => filter.$?.['android:autoVerify'] === 'true');

    expect(verifiedFilters.flatMap((filter) => filter.data)).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'guzhi.example',
          'android:pathPrefix': '/share/',
        },
      },
    ]);
  });

  test('declares no unused permission', () => {
    const permissionNames = androidManifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissionNames).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('does not register with Firebase Messaging', () => {
    expect(
      Manifest.getMainApplicationMetaDataValue(
        androidManifest,
        'firebase_messaging_auto_init_enabled',
      ),
    ).toBe('false');
  });

  test('applies the Crashlytics Gradle plugin', () => {
    expect(readText('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  });
});
