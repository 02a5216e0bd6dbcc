import { expect, test } from './sharedPage';

test('a biodata is created and saved by keyboard alone', async ({ app, page }) => {
  async function moveFocusTo(testId, key = 'Tab') {
    const element = app.getElement(testId);
    for (let pressCount = 0; pressCount < 150; pressCount++) {
      if (await element.evaluate((candidate) => candidate === document.activeElement)) return;
      await page.keyboard.press(key);
    }
    throw new Error(`${testId} is not reachable with ${key}`);
  }
  async function activateControl(testId, activationKey = 'Enter', key = 'Tab') {
    await moveFocusTo(testId, key);
    await page.keyboard.press(activationKey);
  }

  await app.openApp();
  await activateControl('create');
  await moveFocusTo('field-name');
  await page.keyboard.insertText('सुमेध');
  await activateControl('picker-bloodGroup');
  await activateControl('option-B+', 'Space');
  await activateControl('next');
  await activateControl('next');
  await activateControl('line-bhavatu', 'Space', 'Shift+Tab');
  await activateControl('next');
  await activateControl('next');
  await expect(app.sheetPages).toContainText(/भवतु सब्ब मंगलं.*सुमेध.*B\+/s);
  const [download] = await Promise.all([page.waitForEvent('download'), activateControl('save-pdf')]);
  expect(download.suggestedFilename()).toBe('सुमेध बायोडाटा.pdf');
});
