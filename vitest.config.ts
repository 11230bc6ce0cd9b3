import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/*/src/**/__tests__/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      'apps/server/vitest.config.ts',
      'e2e/vitest.config.ts',
    ],
  },
});
