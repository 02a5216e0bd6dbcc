import { expect } from '@playwright/test';
import { readPdf } from '../support/readPdf';
import { SAMPLE_NAME } from '../support/sampleBiodata';
import { openSheet } from '../support/sheetHarness';
import {
  createInputWithValue,
  createNoisyContent,
  createSampleInput,
  listValues,
  MARKUP_TEXT,
} from '../support/sheetHarnessInputs';
import { MAX_PDF_BYTES } from '../support/sheetHarnessPixels';
import { test } from './sharedSheet';

test('a long biodata has every value as text, on A4 pages', async ({ sheet }) => {
  const input = await createSampleInput({ rowCount: 60 });

  const pdf = await readPdf(await sheet.createPdf(input));

  expect(pdf.pageSizesMm).toEqual(Array(2).fill([210, 297]));
  for (const value of listValues(input)) expect(pdf.text).toContain(value);
});

test('the emblem and the photo have 300 dpi', async ({ sheet }) => {
  const { images } = await readPdf(await sheet.createPdf(await createSampleInput()));

  expect(images.map(({ dpi }) => dpi)).toEqual([expect.closeTo(300, -1), expect.closeTo(300, -1)]);
});

test('the title is the only metadata', async ({ sheet }) => {
  const { metadata } = await readPdf(await sheet.createPdf(await createSampleInput()));

  expect(metadata).toEqual({ Title: `${SAMPLE_NAME} – बौद्ध विवाह बायोडाटा` });
});

test('a noisy photo and two emblems stay within the size limit', async ({ sheet }) => {
  const pdf = await sheet.createPdf({ ...(await createSampleInput()), content: await createNoisyContent() });

  expect(pdf.length).toBeLessThanOrEqual(MAX_PDF_BYTES);
});

test('markup prints as typed', async ({ sheet }) => {
  const { text } = await readPdf(await sheet.createPdf(await createInputWithValue(MARKUP_TEXT)));

  expect(text).toContain(MARKUP_TEXT);
});

test('only the word that the fonts cannot draw becomes a picture', async ({ sheet }) => {
  const input = await createInputWithValue('वाचन 🙏 सुर्\u200dया', { hasPhoto: false, headerImageId: 'none' });

  const { text, images } = await readPdf(await sheet.createPdf(input));

  expect(text).toContain('वाचन सुर्\u200dया');
  expect(images).toHaveLength(1);
});

test('further pages reuse the drawings of earlier ones', async ({ sheet }) => {
  async function countForms(rowCount: number) {
    const pdf = await sheet.createPdf(await createSampleInput({ rowCount }));
    return pdf.toString('latin1').split('/Subtype /Form').length - 1;
  }

  const expectedCount = await countForms(150);

  expect(expectedCount).toBeGreaterThan(0);
  expect(await countForms(250)).toBe(expectedCount);
});

test('preparing resolves when the PDF code cannot be loaded', async ({ page }) => {
  await openSheet(page);
  await page.route('**/pdf-*.js', (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed');

  const preparation = page.evaluate(() => window.sheetHarness.printer.preparePdf?.('paithani'));

  await failedRequest;
  await expect(preparation).resolves.toBeUndefined();
});
