import { findChromium } from '@guzhi/dev/prerequisites.js';
import { defineConfig } from '@playwright/test';

// Workers load this file again and inherit the value, so concurrent runs share no directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  reporter: 'list',
  // An account stores its language, so two tests cannot use a sample member at the same time.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: Number(process.env.E2E_VIEWPORT_WIDTH ?? 390), height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    timezoneId: 'America/Toronto',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'zh', use: { language: 'zh', locale: 'zh-CN' }, grepInvert: /@english-only/ },
    // The layout is that of `zh`, so one file is enough.
    {
      name: 'zh-Hant',
      use: { language: 'zh', chineseScript: 'traditional', locale: 'zh-HK' },
      testMatch: 'session.spec.js',
    },
    { name: 'en', use: { language: 'en', locale: 'en-CA' } },
  ],
});
