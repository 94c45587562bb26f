import path from 'node:path';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { API_URL_KEY, TOKEN_KEY } from '@guzhi/dev/preview/storageKeys.js';
import { getMemberEmail } from '@guzhi/dev/sampleContent/memberProfiles.js';
import { test as baseTest, expect } from '@playwright/test';

import { createSession, getApiUrl } from '../../support/backend.js';
import { collectConsoleErrors } from './collectConsoleErrors.js';
import { createTranslator } from './createTranslator.js';
import {
  findAccessibilityViolations,
  findBrokenImages,
  findHorizontalOverflow,
  isPageSettled,
} from './pageChecks.js';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };

export const createSampleSession = (memberKey) =>
  createSession({ email: getMemberEmail(memberKey) });

export const test = baseTest.extend({
  language: ['en', { option: true }],
  chineseScript: ['simplified', { option: true }],
  areConsoleErrorsExpected: [false, { option: true }],

  selectWorkerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, { parallelIndex }) => {
      Object.assign(process.env, JSON.parse(process.env.E2E_WORKER_ENVS)[parallelIndex]);
      await provide();
    },
    { auto: true, scope: 'worker' },
  ],

  // `reuseContext` does not undo `setOffline`.
  restoreNetwork: [
    async ({ context }, provide) => {
      await provide();
      await context.setOffline(false);
    },
    { auto: true },
  ],

  // React's development build profiles every render if the console has these functions.
  disableReactProfiling: [
    async ({ page }, provide) => {
      await page.addInitScript(() => {
        delete console.timeStamp;
        delete console.createTask;
      });
      await provide();
    },
    { auto: true },
  ],

  t: async ({ language, chineseScript }, provide) =>
    provide(await createTranslator({ language, chineseScript })),

  failOnConsoleError: [
    async ({ page, areConsoleErrorsExpected }, provide) => {
      const errors = collectConsoleErrors(page);
      await provide();
      if (!areConsoleErrorsExpected) expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** `account` is a sample member's key, a user from backend.js, or null to start signed out. */
  openApp: ({ page, language, chineseScript }, provide) =>
    provide(async (account = 'member') => {
      const user = typeof account === 'string' ? await createSampleSession(account) : account;
      if (user) await requireSuccess(user.api.patch('/me', { language, chineseScript }));

      // A page of the preview's origin that does not start the app.
      await page.goto(`${process.env.E2E_PREVIEW_URL}/metadata.json`);
      await page.evaluate(
        (entries) => {
          localStorage.clear();
          Object.assign(localStorage, entries);
        },
        { [API_URL_KEY]: getApiUrl(), ...(user && { [TOKEN_KEY]: user.token }) },
      );
      await page.goto(process.env.E2E_PREVIEW_URL);
      return user;
    }),

  captureScreen: async ({ page, viewport }, provide, { project }) => {
    const pendingRequests = new Set();
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));
    page.on('domcontentloaded', () => pendingRequests.clear());

    await provide(async (name, { isLoading = false } = {}) => {
      // A loading screen has a pending request and a looping animation, so it never settles.
      const isSettled = async () =>
        ((await isPageSettled(page)) && pendingRequests.size === 0) || isLoading;

      const setViewport = async (size) => {
        await page.setViewportSize(size);
        await expect.poll(isSettled, { message: 'the page settles', intervals: [50] }).toBe(true);
      };

      const captureViewport = async (size, fileName) => {
        await setViewport(size);
        const filePath = path.join(SCREENSHOT_DIRECTORY, project.name, fileName);
        await page.screenshot({ path: filePath, animations: 'disabled' });
        expect.soft(await findHorizontalOverflow(page), `overflow in ${fileName}`).toEqual([]);
      };

      await captureViewport(viewport, `${name}.png`);
      expect.soft(await findBrokenImages(page), `broken images in ${name}`).toEqual([]);
      expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
      await captureViewport(NARROW_VIEWPORT, `narrow/${name}.png`);
      await setViewport(viewport);
    });
  },
});

export { expect };
