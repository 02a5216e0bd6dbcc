import { createSampleBiodata, updateField } from '../support/sampleBiodata';
import type { Driver } from './driver';
import { expect, test } from './fixtures';

/** Each step lists the testIDs to press, then the testID that shows that the result has loaded. */
const NAVIGATION_STEPS = [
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

/** Runs in the page: lists controls that are under 48 px, or overflow the viewport horizontally. */
function listInvalidTouchTargets() {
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

/** Runs in the page. */
async function listAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], selectors: false });
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Opens every screen and dialog, and calls `checkScreen` on each. */
async function visitScreens(app: Driver, checkScreen: (stepName: string) => Promise<void>) {
  await app.openApp('/', updateField(createSampleBiodata({ rowCount: 10 }), 'phone', { value: '90000' }));
  await app.setOnline(true);
  await app.page.evaluate(() =>
    navigator.clipboard.writeText('नाव : सुमेध\nउंची : ५ फूट\nजन्म तारीख : ३१/२/१९९५'),
  );
  for (const step of NAVIGATION_STEPS) {
    await app.pressButtons(...step.slice(0, -1));
    await app.getElement(step.at(-1)).first().waitFor();
    await checkScreen(step.join());
  }
}

test.use({ viewport: { width: 320, height: 568 }, permissions: ['clipboard-read', 'clipboard-write'] });
test.slow();

for (const [language, colorScheme] of [
  ['mr', 'light'],
  ['hi', 'dark'],
  ['en', 'light'],
] as const) {
  test.describe(`in ${language}, ${colorScheme}`, () => {
    test.use({ locale: `${language}-IN`, colorScheme });

    test('every screen and dialog is accessible at 320 px', async ({ app, page }) => {
      await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
      await visitScreens(app, async (stepName) => {
        // A toast has low contrast while it fades in.
        await expect.poll(() => page.evaluate(listAxeViolations), stepName).toEqual([]);
        expect.soft(await page.evaluate(listInvalidTouchTargets), stepName).toEqual([]);
      });
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    });
  });
}
