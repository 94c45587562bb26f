import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;

export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: MINUTE_MS,
    // An export with a cold Metro cache takes several minutes.
    hookTimeout: 15 * MINUTE_MS,
  },
});
