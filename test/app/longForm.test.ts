import { createSampleBiodata } from '../support/sampleBiodata';
import { expect, test } from './sharedPage';

/** The last of the personal section's 55 rows. */
const DISTANT_LABEL = 'नातेवाईक 196';

test.beforeEach(({ app }) => app.openApp('/edit/sample/form', createSampleBiodata({ rowCount: 200 })));

test('a distant row is rendered only once it is scrolled to', async ({ app, page }) => {
  const distantInput = page.getByLabel(DISTANT_LABEL, { exact: true });
  await app.getElement('field-name').waitFor();
  await expect(distantInput).toHaveCount(0);
  await app.getElement('add-field-personal').scrollIntoViewIfNeeded();
  await expect(distantInput).toBeVisible();
});

test('a proofreading row focuses a distant field', async ({ app, page }) => {
  const distantInput = page.getByLabel(DISTANT_LABEL, { exact: true });
  await app.pressButtons('preview', 'proofread');
  await app.getElement('proofread-row').filter({ hasText: DISTANT_LABEL }).click();
  await expect(distantInput).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('abc', { delay: 100 });
  await expect(distantInput).toHaveValue(/abc/);
});
