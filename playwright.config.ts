import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/emulator/browser';
import { TEST_SITE } from './test/emulator/testSite';

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: '.cache/playwright',
  globalTeardown: './test/acceptance/checkIndexes.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  // A function's first call starts a process in the emulator, which takes seconds.
  expect: { timeout: 45_000 },
  use: {
    ...PHONE,
    baseURL: TEST_SITE.url,
    launchOptions: launchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
