import { defaultExclude, defineConfig } from 'vitest/config';

const SERVER_TESTS = 'apps/server/src/**/*.test.ts';

export default defineConfig({
  test: {
    env: { ORT_DISABLE_TELEMETRY: '1' },
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'assay', include: ['packages/assay/**/*.test.ts'] } },
      {
        extends: true,
        // The embedded database has one connection, so nothing can race on it.
        test: { name: 'embedded', include: [SERVER_TESTS], exclude: [...defaultExclude, '**/*races.test.ts'] },
      },
      {
        extends: true,
        // `npm test` starts the server that TEST_POSTGRES_URL names. Left out: slow tests that are not about SQL.
        test: {
          name: 'postgres',
          include: [SERVER_TESTS],
          exclude: [...defaultExclude, '**/commands/**', '**/assay-process.test.ts'],
          env: { TEST_DATABASE: 'postgres' },
        },
      },
    ],
  },
});
