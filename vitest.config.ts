import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Components (*.test.tsx) belong to Jest, and e2e/*.spec.ts to Playwright.
    include: ['{app,bench,packages,scripts}/**/*.test.ts'],
    // Each test builds its own app, so files can share a worker's modules instead of loading them anew.
    isolate: false,
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
