import { readPdf } from '../support/readPdf';
import { expect, test } from './sharedPage';

const OLD_BIODATA = '*नाव* :- सुमेध कांबळे\nजन्म तारीख :- ३१/०२/१९९५\nउंची :- 5 फूट 8 इंच\nमोबाईल :- +91 9000000101';

async function pasteText(app, text) {
  await app.openApp('/paste');
  await app.getElement('paste-input').fill(text);
  await app.pressButtons('paste-read');
}

test('a copied biodata reaches a saved PDF in five taps', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openApp();
  await page.evaluate((text) => navigator.clipboard.writeText(text), OLD_BIODATA);
  const { bytes } = await app.downloadFile('paste', 'paste-clipboard', 'paste-create', 'preview', 'save-pdf');
  expect((await readPdf(bytes)).text).toMatch(/सुमेध कांबळे.*५ फूट ८ इंच.*90000 00101/);
});

test('a correction survives Back and reaches the form', async ({ app, page }) => {
  await pasteText(app, OLD_BIODATA);
  await app.getElement('field-name').fill('सुमेध अशोक कांबळे');
  await page.goBack();
  await app.pressButtons('paste-read', 'paste-create');
  await expect(app.getElement('row-name').getByRole('textbox')).toHaveValue('सुमेध अशोक कांबळे');
});

test('text that was not understood is kept in a hidden row', async ({ app }) => {
  await pasteText(app, OLD_BIODATA);
  await app.pressButtons('paste-create');
  await expect(app.getElement('row-custom')).toContainText('छापली जाणार नाही');
  await expect(app.getElement('field-custom')).toHaveValue(/३१\/०२\/१९९५/);
});

test('text that is no biodata gets an explanation', async ({ app, page }) => {
  await pasteText(app, 'उद्या सकाळी विहारात भेटू.');
  await expect(page.getByRole('alert')).toContainText('बायोडाटासारखा दिसत नाही');
});
