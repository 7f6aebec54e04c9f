import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/global-setup.ts',
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
