import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createInputWithValue } from '../support/sheetHarnessInputs';
import { countDifferentPixels, MAX_DIFFERENT_PIXELS, MAX_JPEG_BYTES } from '../support/sheetHarnessPixels';
import { runWithWebKitSheet } from './webkitSheet';

test('the first JPG of a new WebKit process matches its preview', async () => {
  const input = await createInputWithValue(`शीतल TCSमध्ये ${'विद्यार्थ्यांसाठी'.repeat(9)}`);

  await runWithWebKitSheet(async ({ sheet, capturePreview }) => {
    const jpeg = Buffer.from((await sheet.renderJpegs(input))[0]!);
    await sheet.showPages(input);
    const preview = await capturePreview();
    await writeFile(test.info().outputPath('export.jpg'), jpeg);
    await writeFile(test.info().outputPath('preview.png'), preview);

    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1240, height: 1754 });
    expect(jpeg.length).toBeLessThanOrEqual(MAX_JPEG_BYTES);
    expect(await countDifferentPixels(preview, jpeg)).toBeLessThanOrEqual(MAX_DIFFERENT_PIXELS);
  });
});
