import { createSampleBiodata, updateField } from '../support/sampleBiodata';
import { expect, test } from './fixtures';

/** Each stop: the buttons that lead to it, and the last entry an element that shows it has loaded. */
const TOUR = [
  ['card'],
  ['card-menu', 'card-rename'],
  ['card-rename', 'rename-input'],
  ['dialog-close', 'card-menu', 'card-delete', 'confirm-keep'],
  ['confirm-keep', 'card-menu', 'card-english', 'english-save'],
  ['back', 'help', 'topic-typing', 'feedback'],
  ['back', 'paste', 'paste-read', 'paste-input'],
  ['paste-clipboard', 'paste-create'],
  ['back', 'back', 'card', 'section-education', 'hide-income', 'field-income'],
  ['picker-complexion', 'option-fair'],
  ['option-fair', 'menu-name', 'move-down'],
  ['dialog-close', 'add-field-personal', 'label-save', 'label-input'],
  ['dialog-close', 'next', 'problem'],
  ['problem', 'field-phone'],
  ['hide-phone', 'next', 'studio-start'],
  ['studio-start', 'consent-agree'],
  ['consent-decline', 'recrop', 'crop-done'],
  ['crop-done', 'next', 'line-custom', 'custom-line'],
  ['next', 'thumbnail'],
  ['next', 'page-shown'],
  ['save-word', 'save-docx'],
  ['save-docx', 'toast'],
  ['toast-close', 'share', 'share-jpg'],
  ['dialog-close', 'proofread', 'proofread-row'],
  ['home', 'backup-suggestion'],
];

/** Runs in the page: lists controls that are under 48 px, or stick out of the viewport's sides. */
function listBadTargets() {
  const controls = document.querySelectorAll(
    'button, input:not([type=file]), textarea, [role=radio], [role=checkbox], [role=tab]',
  );
  return [...controls]
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      return width > 0 && (Math.min(width, height) < 47.5 || left < 0 || right > innerWidth + 0.5);
    })
    .map((control) => control.outerHTML.slice(0, 200));
}

test.use({ viewport: { width: 320, height: 568 }, permissions: ['clipboard-read', 'clipboard-write'] });

for (const [locale, colorScheme] of [
  ['mr-IN', 'light'],
  ['hi-IN', 'dark'],
  ['en-IN', 'light'],
]) {
  test.describe(() => {
    test.use({ locale, colorScheme });

    test(`every screen and dialog is accessible at 320 px in ${locale}, ${colorScheme}`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.addInitScript({ path: 'node_modules/axe-core/axe.min.js' });
      await app.openApp('/', updateField(createSampleBiodata({ rowCount: 10 }), 'phone', { value: '90000' }));
      await app.setOnline(true);
      await page.evaluate(() =>
        navigator.clipboard.writeText('नाव : सुमेध\nउंची : ५ फूट\nजन्म तारीख : ३१/२/१९९५'),
      );
      for (const stop of TOUR) {
        await app.pressButtons(...stop.slice(0, -1));
        await app.getElement(stop.at(-1)).first().waitFor();
        const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            stop.join(),
          )
          .toEqual([]);
        expect.soft(await page.evaluate(listBadTargets), stop.join()).toEqual([]);
      }
      await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2));
    });
  });
}

test('the whole job works by keyboard', async ({ app, page }) => {
  async function tabTo(testId, key = 'Tab') {
    const element = app.getElement(testId);
    for (let pressCount = 0; pressCount < 150; pressCount++) {
      if (await element.evaluate((candidate) => candidate === document.activeElement)) return;
      await page.keyboard.press(key);
    }
    throw new Error(`${testId} is not reachable with ${key}`);
  }
  async function activateControl(testId, activationKey = 'Enter', key = 'Tab') {
    await tabTo(testId, key);
    await page.keyboard.press(activationKey);
  }

  await app.openApp();
  await activateControl('create');
  await tabTo('field-name');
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
