import { findChromium } from '@guzhi/dev/prerequisites.js';
import { defineConfig } from '@playwright/test';

// Workers load this file again and inherit the value, so concurrent runs share no directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  reporter: 'list',
  fullyParallel: true,
  // Each worker loads the sample content into its own server.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    // Without a GPU, Chromium otherwise emulates one, which costs more than drawing directly.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    // A renderer that has already compiled the bundle starts the app in half the time.
    reuseContext: true,
    viewport: { width: Number(process.env.E2E_VIEWPORT_WIDTH ?? 390), height: 844 },
    deviceScaleFactor: Number(process.env.E2E_SCALE_FACTOR ?? 1),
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
