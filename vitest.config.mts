import { defineConfig } from 'vitest/config';

const project = (name: string, testTimeout: number) => ({
  test: { name, include: [`test/${name}/**/*.test.ts`], testTimeout, hookTimeout: testTimeout },
});

export default defineConfig({
  test: {
    projects: [
      project('domain', 60_000),
      project('frontend', 120_000),
      project('rules', 120_000),
      project('backend', 180_000),
      project('release', 1_800_000),
    ],
  },
});
