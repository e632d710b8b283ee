import { defineConfig } from 'vitest/config';

// The backend's tests start real databases and servers, which is slow on two busy cores.
const PATIENCE_MS = 180_000;

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/tests/**/*.test.ts'], testTimeout: PATIENCE_MS } },
      {
        test: {
          name: 'backend',
          include: ['backend/tests/**/*.test.ts'],
          testTimeout: PATIENCE_MS,
          hookTimeout: PATIENCE_MS,
        },
      },
    ],
  },
});
