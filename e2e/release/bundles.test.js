import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDirectory, MOBILE_DIRECTORY, runCommand } from './expoProject.js';

const IONICONS_PATH = createRequire(import.meta.url).resolve(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
);

// Hermes publishes its Linux compiler for x64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const BYTECODE_FLAGS = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];

const MAX_BYTECODE_BYTES = 6_500_000;

let outputDirectory;

const readJson = (filePath) =>
  JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

// Settings reach the app through its manifest, so the bundles are the same in every variant.
beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  await runCommand(
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...BYTECODE_FLAGS],
    {
      cwd: MOBILE_DIRECTORY,
    },
  );
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('%s bundle', (platform) => {
  let assets;
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    const metadata = readJson('metadata.json').fileMetadata[platform];
    assets = metadata.assets;
    bundlePath = path.join(outputDirectory, metadata.bundle);
    sourcePaths = readJson(`${metadata.bundle}.map`).sources;
  });

  const findSources = (pattern) => sourcePaths.filter((sourcePath) => pattern.test(sourcePath));

  const findSourceNames = (pattern) =>
    findSources(pattern)
      .map((sourcePath) => path.parse(sourcePath).name)
      .sort();

  test('contains the native adapters', () => {
    expect(sourcePaths).toContain('/mobile/adapters/nativeAdapters.js');
  });

  test('contains no development, test or server code', () => {
    expect(findSources(/^\/(dev|e2e|bench|server|mobile\/test)\/|\.test\.js$/)).toEqual([]);
  });

  test('contains no browser renderer', () => {
    expect(findSources(/\/node_modules\/(react-native-web|react-dom)\//)).toEqual([]);
  });

  test.runIf(HAS_HERMES_COMPILER)('is under 6.5 MB of Hermes bytecode', () => {
    expect(path.extname(bundlePath)).toBe('.hbc');
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  test('contains only the date-fns locales of the interface languages', () => {
    expect(findSourceNames(/\/date-fns\/locale\/[^/]+$/)).toEqual(['en-US', 'zh-CN', 'zh-TW']);
  });

  test('contains Ionicons and no other font', () => {
    // An exported asset is named by the MD5 digest of its bytes.
    const expectedName = createHash('md5').update(readFileSync(IONICONS_PATH)).digest('hex');

    const fonts = assets.filter(({ ext }) => ['ttf', 'otf'].includes(ext));

    expect(fonts.map((font) => path.basename(font.path))).toEqual([expectedName]);
  });
});
