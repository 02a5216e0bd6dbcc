// Drives the production web build that `npm run build:test-web` writes.
import { test as base, expect } from '@playwright/test';
import { serveDirectory } from '../support/serveDirectory';
import { createDriver, type Driver } from './driver';

const TEST_BUILD_DIRECTORY = 'web/dist-test';
const CACHE_MAX_AGE_SECONDS = 3600;

export const test = base.extend<{ app: Driver }, { origin: string }>({
  origin: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await serveDirectory(TEST_BUILD_DIRECTORY, { maxAge: CACHE_MAX_AGE_SECONDS });
      await provide(server.origin);
      server.stop();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, origin }, provide) => {
    await provide(createDriver(page, origin));
    if (!page.isClosed()) expect(await page.pageErrors()).toEqual([]);
  },
});

export { expect };
