import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createNoisyContent, createSampleInput } from '../support/sheetHarnessInputs';
import { MAX_JPEG_BYTES } from '../support/sheetHarnessPixels';
import { test } from './sharedSheet';

test('each page is a JPEG of 1240x1754', async ({ sheet }) => {
  const jpegs = await sheet.renderJpegs(await createSampleInput({ rowCount: 60 }));

  const metadata = await Promise.all(jpegs.map((jpeg) => sharp(jpeg).metadata()));
  expect(metadata).toMatchObject(Array(2).fill({ format: 'jpeg', width: 1240, height: 1754 }));
});

test('a full page with an ornate frame and a noisy photo stays within the size limit', async ({ sheet }) => {
  const { sections } = (await createSampleInput({ rowCount: 60 })).content;

  const [jpeg] = await sheet.renderJpegs({
    designId: 'paithani',
    content: { ...(await createNoisyContent()), sections },
  });

  expect(jpeg!.length).toBeLessThanOrEqual(MAX_JPEG_BYTES);
});
