import type { Page } from '@playwright/test';
import { createDriver } from './driver';
import { test as base } from './fixtures';

/**
 * Runs a worker's tests in one page, with storage cleared after each, so that Chromium keeps its compiled
 * scripts and loaded fonts. A test that uses `context`, `test.use`, an init script or a network override
 * must take `test` from fixtures.ts instead.
 */
export const test = base.extend<object, { sharedPage: Page }>({
  sharedPage: [
    async ({ browser }, provide, { project }) => provide(await browser.newPage(project.use)),
    { scope: 'worker' },
  ],
  page: async ({ sharedPage, origin }, provide) => {
    await provide(sharedPage);
    await createDriver(sharedPage, origin).clearStorage();
  },
});

export { expect } from './fixtures';
