import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/support/chromium';

export default defineConfig({
  outputDir: 'output/test-results',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM_LAUNCH_OPTIONS },
  projects: [
    { name: 'sheet', testDir: 'test/sheet' },
    { name: 'hosts', testDir: 'test/hosts' },
    {
      name: 'app',
      testDir: 'test/app',
      use: {
        viewport: { width: 360, height: 640 },
        locale: 'mr-IN',
        hasTouch: true,
        serviceWorkers: 'block',
        actionTimeout: 60_000,
      },
    },
    { name: 'readers', testDir: 'test/readers' },
  ],
});
