import { expect, type Page } from '@playwright/test';
import assert from 'node:assert';
import { truncate, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_PICTURE_MEGABYTES } from '../../src/biodata/limits';
import { createCameraJpeg, createQuadrantJpeg, readCornerColors } from '../contract/pictures';
import { test } from './fixtures';

async function pickImage(page: Page, bytes: Uint8Array, fileSize = bytes.length) {
  const chooser = page.waitForEvent('filechooser');
  const filePath = test.info().outputPath('picture.jpg');
  await writeFile(filePath, bytes);
  await truncate(filePath, fileSize);
  const result = page.evaluate(() => window.host.imagePicker.pickImage(2400));
  await (await chooser).setFiles(filePath);
  return result;
}

test('a 48-megapixel photo is scaled down upright', async ({ page }) => {
  const result = await pickImage(page, await createCameraJpeg(8000, 6000));
  assert(result.kind === 'picked');
  expect([result.image.width, result.image.height]).toEqual([1800, 2400]);
  expect(await readCornerColors(result.image.bytes)).toEqual(['blue', 'red', 'white', 'green']);
});

test('a transparent PNG is drawn on white', async ({ page }) => {
  const png = await sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } })
    .png()
    .toBuffer();
  const result = await pickImage(page, png);
  assert(result.kind === 'picked');
  expect(await readCornerColors(result.image.bytes)).toEqual(['white', 'white', 'white', 'white']);
});

test('an empty file is not an image', async ({ page }) => {
  expect(await pickImage(page, new Uint8Array())).toEqual({ kind: 'not-an-image' });
});

test('a file over the byte limit is refused', async ({ page }) => {
  const fileSize = MAX_PICTURE_MEGABYTES * 1024 * 1024 + 1;
  expect(await pickImage(page, await createQuadrantJpeg(8, 8), fileSize)).toEqual({ kind: 'too-large' });
});

test('a picture over the pixel limit is refused from its header', async ({ page }) => {
  const jpeg = Buffer.from(await createQuadrantJpeg(8, 8));
  const startOfFrameOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(15_000, startOfFrameOffset + 5); // Height
  jpeg.writeUInt16BE(15_000, startOfFrameOffset + 7); // Width
  expect(await pickImage(page, jpeg)).toEqual({ kind: 'too-large' });
});
