import { defineConfig } from 'vitest/config';

// The backend's tests start real databases and servers, which is slow on two busy cores.
const PATIENCE_MS = 420_000;

const backendTests = (...names: string[]) => names.map((name) => `backend/tests/${name}.test.ts`);

const WITH_MOCKS = backendTests('sign-in', 'runtime/full-disk', 'runtime/embedded');
// Long, and about the server's own logic, so the run on PostgreSQL leaves them out.
const NOT_ABOUT_THE_ENGINE = backendTests(
  ...['simulation/*', 'mail/quarter', 'imports/reading', 'imports/limits', 'statements/pdf', 'runtime/demo', 'http'],
);
const backend = {
  setupFiles: 'backend/tests/support/each-file.ts',
  unstubEnvs: true,
  testTimeout: PATIENCE_MS,
  hookTimeout: PATIENCE_MS,
};

export default defineConfig({
  test: {
    // The default would leave one of two cores idle.
    maxWorkers: '100%',
    globalSetup: 'backend/tests/support/once.ts',
    projects: [
      { test: { name: 'core', include: ['core/tests/**/*.test.ts'], testTimeout: PATIENCE_MS, isolate: false } },
      // Files share a worker's modules and embedded database, which take longer to start than most files take to run.
      {
        test: {
          ...backend,
          name: 'backend',
          include: ['backend/tests/**/*.test.ts'],
          exclude: [...WITH_MOCKS, ...(process.env.TEST_DATABASE_URL ? NOT_ABOUT_THE_ENGINE : [])],
          isolate: false,
        },
      },
      { test: { ...backend, name: 'backend-mocked', include: WITH_MOCKS } },
    ],
  },
});
