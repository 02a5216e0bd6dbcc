import { expect, test as base, type Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';
import { openSheet, type SheetHarness } from '../support/sheetHarness';
import { createInputWithValue, createSampleInput, MARKUP_TEXT } from '../support/sheetHarnessInputs';

const test = base.extend<{ sheet: SheetHarness }>({
  sheet: [
    async ({ page }, provide) => {
      const sheet = await openSheet(page);
      await sheet.showPages(await createSampleInput({ rowCount: 60 }));
      await provide(sheet);
    },
    { auto: true },
  ],
});
test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

/** The width of a page at zoom 1 in this viewport. */
const FITTED_WIDTH_PX = 343;

function locateFirstPage(page: Page) {
  return page.frameLocator('iframe').locator('.page').first();
}

async function measureZoom(page: Page) {
  return (await locateFirstPage(page).boundingBox())!.width / FITTED_WIDTH_PX;
}

test('the pages refit when the frame is resized', async ({ page }) => {
  await page.setViewportSize({ width: 720, height: 360 });

  await expect.poll(() => measureZoom(page)).toBeCloseTo(2, 1);
});

test('a tall, wide frame shows a whole page', async ({ page }) => {
  await page.setViewportSize({ width: 900, height: 640 });

  await expect(locateFirstPage(page)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => measureZoom(page)).toBeCloseTo(1.27, 1);
});

for (const { factor, expectedZoom } of [
  { factor: 0.5, expectedZoom: 1 },
  { factor: 1.5, expectedZoom: 1.5 },
  { factor: 9, expectedZoom: 4 },
]) {
  test(`zoomBy(${factor}) gives zoom ${expectedZoom}`, async ({ page, sheet }) => {
    await sheet.zoomBy(factor);

    expect(await measureZoom(page)).toBeCloseTo(expectedZoom, 1);
  });
}

test('a pinch zooms the pages', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset: number) => [
    { x: 180 - offset, y: 20 },
    { x: 180 + offset, y: 20 },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(40) });
  for (const offset of [60, 90, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }

  await expect.poll(() => measureZoom(page)).toBeCloseTo(3, 1);
});

test('zooming in replaces the raster frame with a vector one', async ({ page, sheet }) => {
  await sheet.zoomBy(2);

  await expect(locateFirstPage(page).locator('.frame')).toHaveAttribute('src', /^data:image\/svg/);
});

test('pages shown after clearPages start at zoom 1', async ({ page, sheet }) => {
  await sheet.zoomBy(2);
  await sheet.clearPages();

  await sheet.showPages(await createSampleInput({ rowCount: 60 }));

  expect(await measureZoom(page)).toBeCloseTo(1, 1);
});

test('the keyboard scrolls to the last page', async ({ page }) => {
  await page.keyboard.press('Tab');
  await page.keyboard.press('End');

  await expect(page.frameLocator('iframe').locator('.page').last()).toBeInViewport({ ratio: 0.99 });
});

test('axe finds no violation inside the iframe', async ({ page }) => {
  for (const frame of page.frames()) await frame.evaluate(axe.source);

  const { violations, passes } = await page.evaluate<AxeResults>('axe.run()');

  expect(violations).toEqual([]);
  expect(passes.map(({ id }) => id)).toContain('scrollable-region-focusable');
});

test('markup shows as typed', async ({ page, sheet }) => {
  await sheet.showPages(await createInputWithValue(MARKUP_TEXT));

  await expect(locateFirstPage(page)).toContainText(MARKUP_TEXT);
});

test('the page cannot fetch a URL that the app can', async ({ page }) => {
  const fetchIndex = () =>
    fetch('http://localhost/').then(
      ({ ok }) => ok,
      () => false,
    );

  expect(await Promise.all(page.frames().map((frame) => frame.evaluate(fetchIndex)))).toEqual([true, false]);
});
