import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { LIGHTEST_CHROMIUM } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: LIGHTEST_CHROMIUM },
  },
});
