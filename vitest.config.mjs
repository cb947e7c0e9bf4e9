import { defineConfig } from 'vitest/config';

const project = (name, testTimeout, options = {}) => ({
  test: { name, include: [`test/${name}/**/*.test.ts`], testTimeout, hookTimeout: testTimeout, ...options },
});

export default defineConfig({
  test: {
    // Much of the time goes on waiting for the emulator, so even two cores keep three workers busy.
    maxWorkers: 3,
    projects: [
      project('domain', 120_000, { isolate: false }),
      project('frontend', 180_000),
      project('rules', 180_000, { isolate: false }),
      project('backend', 240_000, { isolate: false, setupFiles: ['test/backend/checkIndexes.ts'] }),
      project('release', 1_800_000),
    ],
  },
});
