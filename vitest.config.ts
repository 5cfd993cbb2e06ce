import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Components (*.test.tsx) belong to Jest, and e2e/*.spec.ts to Playwright.
    include: ['{app,bench,packages,scripts}/**/*.test.ts'],
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
