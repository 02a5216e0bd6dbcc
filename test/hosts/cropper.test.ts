import { expect, type Page } from '@playwright/test';
import { createQuadrantJpeg, CROP_LABELS, readCornerColors, readMetadata } from '../contract/pictures';
import { test } from './fixtures';

/** Opens the cropper on a 1200x400 picture: red and green above blue and white. */
async function openCropper(page: Page) {
  const input = { jpeg: await createQuadrantJpeg(1200, 400), labels: CROP_LABELS };
  const pending = await page.evaluateHandle(
    ({ jpeg, labels }) => ({ crop: window.host.imagePicker.cropImage(jpeg, labels) }),
    input,
  );
  await expect(page.getByTestId('crop-done')).toBeEnabled();
  const getCrop = () => pending.evaluate(({ crop }) => crop);
  return { getCrop, confirmCrop: () => page.getByTestId('crop-done').click().then(getCrop) };
}

test('a small selection is 3:4 and not enlarged', async ({ page }) => {
  const { confirmCrop } = await openCropper(page);
  expect(await readMetadata(await confirmCrop())).toMatchObject({ width: 300, height: 400 });
});

test('rotate turns the picture clockwise', async ({ page }) => {
  const { confirmCrop } = await openCropper(page);
  await page.getByRole('button', { name: CROP_LABELS.rotate }).tap();
  expect(await readCornerColors(await confirmCrop())).toEqual(['blue', 'red', 'white', 'green']);
});

test('a touch drag moves the selection', async ({ page, context }) => {
  const { confirmCrop } = await openCropper(page);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 20, y: 250 }] });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 340, y: 250 }] });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await readCornerColors(await confirmCrop())).toEqual(['red', 'red', 'blue', 'blue']);
});

test('the keyboard alone zooms, moves and confirms', async ({ page }) => {
  const { getCrop } = await openCropper(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('slider', { name: CROP_LABELS.zoom })).toBeFocused();
  await page.keyboard.press('End');
  await page.keyboard.press('Shift+Tab');
  for (let pressCount = 0; pressCount < 20; pressCount += 1) await page.keyboard.press('ArrowLeft');
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

  const crop = await getCrop();
  expect(await readMetadata(crop)).toMatchObject({ width: 60, height: 80 });
  expect(await readCornerColors(crop)).toEqual(['green', 'green', 'white', 'white']);
});

test('Escape cancels', async ({ page }) => {
  const { getCrop } = await openCropper(page);
  await page.keyboard.press('Escape');
  expect(await getCrop()).toBeNull();
});

test("the browser's Back cancels and stays on the screen below", async ({ page }) => {
  await page.evaluate(() => history.pushState(null, '', '/photo'));
  const { getCrop } = await openCropper(page);
  await page.goBack();
  expect(await getCrop()).toBeNull();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/\/photo$/);
});

test('a double tap on Done removes exactly its own history entry', async ({ page, hostOrigin }) => {
  await page.evaluate(() => history.pushState(null, '', '/photo'));
  const { getCrop } = await openCropper(page);
  await page.getByTestId('crop-done').dblclick();
  await getCrop();
  await page.goBack();
  await expect(page).toHaveURL(hostOrigin);
});

for (const viewport of [
  { width: 320, height: 480 },
  { width: 640, height: 320 },
]) {
  test(`every control is in view at ${viewport.width}x${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openCropper(page);
    const controls = await page.locator('button, input, [role=application]').all();
    expect(controls).toHaveLength(5);
    for (const control of controls) await expect(control).toBeInViewport({ ratio: 0.99 });
  });
}
