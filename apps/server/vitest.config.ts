import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['src/**/__tests__/*.test.ts'],
    globalSetup: 'src/__tests__/template.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
