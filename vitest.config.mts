import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Each worker holds up to ten connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    projects: ['unit', 'api', 'release', 'faults'].map((name) => ({
      extends: true,
      test: { name, include: [`test/${name}/**/*.test.ts`] },
    })),
  },
});
