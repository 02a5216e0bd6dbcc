import { expect } from '@playwright/test';
import { DESIGNS } from '../../src/designs/catalogue';
import { createSampleContent } from '../support/sampleContent';
import { createInputWithValue, createSampleInput } from '../support/sheetHarnessInputs';
import {
  capturePreview,
  compareRenderings,
  countDifferentPixels,
  MAX_DIFFERENT_PIXELS,
} from '../support/sheetHarnessPixels';
import { test } from './sharedSheet';

function expectAgreement({ differentPixelCounts }: Awaited<ReturnType<typeof compareRenderings>>) {
  for (const [format, count] of Object.entries(differentPixelCounts)) {
    expect(count, `pixels at which ${format} differs from the preview`).toBeLessThanOrEqual(
      MAX_DIFFERENT_PIXELS,
    );
  }
}

for (const layout of new Set(DESIGNS.map((design) => design.layout))) {
  test(`the preview, JPG, PDF and frozen HTML agree in layout ${layout}`, async ({ sheetPage, sheet }) => {
    const designId = DESIGNS.find((design) => design.layout === layout)!.id;
    const input = { content: await createSampleContent(), designId };

    expectAgreement(await compareRenderings(sheetPage, sheet, input));
  });
}

test('they agree on a second page', async ({ sheetPage, sheet }) => {
  const input = await createSampleInput({ rowCount: 70, language: 'en' });

  expectAgreement(await compareRenderings(sheetPage, sheet, input, 1));
});

test('they agree on mixed scripts, fallback fonts and a word that breaks across lines', async ({
  sheetPage,
  sheet,
}) => {
  const input = await createInputWithValue(`B.A.(शिक्षण) TCSमध्ये 🙏 ગુજરાત ${'विद्यार्थ्यांसाठी'.repeat(9)}`);

  expectAgreement(await compareRenderings(sheetPage, sheet, input));
});

test('the comparison detects one missing word', async ({ sheetPage, sheet }) => {
  await sheet.showPages(await createInputWithValue('वाचन, चित्रकला'));
  const preview = await capturePreview(sheetPage);

  const [jpeg] = await sheet.renderJpegs(await createInputWithValue('वाचन,'));

  expect(await countDifferentPixels(preview, jpeg!)).toBeGreaterThan(MAX_DIFFERENT_PIXELS);
});
