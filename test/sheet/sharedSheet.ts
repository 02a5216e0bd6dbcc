import { test as base, type Page } from '@playwright/test';
import { openSheet, type SheetHarness } from '../support/sheetHarness';
import { COMPARISON_VIEWPORT } from '../support/sheetHarnessPixels';

/** Provides one sheet a worker, for tests that do not depend on its history. */
export const test = base.extend<object, { sheetPage: Page; sheet: SheetHarness }>({
  sheetPage: [
    async ({ browser }, provide) => provide(await browser.newPage({ viewport: COMPARISON_VIEWPORT })),
    { scope: 'worker' },
  ],
  sheet: [async ({ sheetPage }, provide) => provide(await openSheet(sheetPage)), { scope: 'worker' }],
});
