import { createRequire } from 'node:module';
import path from 'node:path';

const mobileRequire = createRequire(new URL('mobile/package.json', import.meta.url));

// Name prefixes of the packages that publish JSX, Flow, TypeScript or ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  'marked',
  'standard-navigation',
];

const PLATFORM_SPECIFIC_TESTS = [
  '<rootDir>/mobile/adapters/**/*.test.js',
  '<rootDir>/mobile/index.test.js',
];

const TEST_SETUP = '<rootDir>/dev/jest/configureTests.js';
const ACCEPTANCE_SUPPORT = '<rootDir>/e2e/acceptance/support';

const createProject = (displayName, platform, options) => ({
  displayName,
  // Jest names its cache directory by `id`, so the projects of a platform share transformed files.
  id: `guzhi-${platform}`,
  preset: path.dirname(mobileRequire.resolve(`jest-expo/${platform}/jest-preset`)),
  roots: ['<rootDir>/mobile', '<rootDir>/dev', '<rootDir>/e2e/acceptance'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/dev/jest/transformer.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Metro also reads this entry. The worklets plugin does not recognize the CommonJS build.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/jest/mockNativeLibraries.js',
    '<rootDir>/dev/jest/removeBuiltIns.js',
  ],
  setupFilesAfterEnv: [TEST_SETUP, '<rootDir>/dev/jest/runTimersInAct.js'],
  ...options,
});

const createAcceptanceProject = (platform) =>
  createProject(`acceptance-${platform}`, platform, {
    testMatch: ['<rootDir>/e2e/acceptance/**/*.test.js'],
    testEnvironment: `${ACCEPTANCE_SUPPORT}/NetworkEnvironment.mjs`,
    // No runTimersInAct.js: a timer's act() would end a step's scope while responses still arrive.
    setupFilesAfterEnv: [TEST_SETUP, `${ACCEPTANCE_SUPPORT}/configureNetwork.js`],
    globalSetup: `${ACCEPTANCE_SUPPORT}/globalSetup.mjs`,
    globalTeardown: `${ACCEPTANCE_SUPPORT}/globalTeardown.mjs`,
  });

export default {
  // With a cold cache, a file's first test also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/jest/PlatformSequencer.js',
  projects: [
    createProject('ios', 'ios', {
      testMatch: ['<rootDir>/mobile/**/*.test.js', '<rootDir>/dev/{jest,fakeServer}/**/*.test.js'],
    }),
    createProject('android', 'android', { testMatch: PLATFORM_SPECIFIC_TESTS }),
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
  ],
};
