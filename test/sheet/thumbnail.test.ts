import { expect } from '@playwright/test';
import sharp from 'sharp';
import { DESIGNS } from '../../src/designs/catalogue';
import { listFaces } from '../../src/designs/fonts';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { openSheet } from '../support/sheetHarness';
import { createSampleInput } from '../support/sheetHarnessInputs';
import { test } from './sharedSheet';

test('Marathi and Hindi get their own letter forms', async ({ sheet }) => {
  const designId = DESIGNS.find(({ fonts }) => fonts.body === 'mukta' && fonts.display === 'baloo')!.id;
  const content = { ...(await createSampleInput({ rowCount: 1 })).content, name: 'शीतल' };

  const marathi = await sheet.renderThumbnail({ designId, content: { ...content, language: 'mr' } }, 300);
  const hindi = await sheet.renderThumbnail({ designId, content: { ...content, language: 'hi' } }, 300);

  expect(marathi === hindi).toBe(false);
});

test('a thumbnail has the requested width', async ({ sheet }) => {
  const dataUri = await sheet.renderThumbnail(await createSampleInput({ rowCount: 60 }), 210);

  expect(await sharp(decodeDataUri(dataUri)).metadata()).toMatchObject({ width: 210, height: 297 });
});

test('an invisible 1x1 frame renders the same thumbnail', async ({ page }) => {
  const input = await createSampleInput();
  const expectedUri = await (await openSheet(page)).renderThumbnail(input, 200);
  const sheet = await openSheet(page);
  await page.addStyleTag({ content: '#sheet { width: 1px; height: 1px; visibility: hidden; }' });

  expect(await sheet.renderThumbnail(input, 200)).toBe(expectedUri);
});

test('a thumbnail loads only the faces of its design, and no PDF code', async ({ page }) => {
  const sheet = await openSheet(page);
  await sheet.zoomBy(1);
  const moduleNames: string[] = [];
  page.on('request', (request) => moduleNames.push(request.url().replace(/^.*\/|-\w+\.js$/g, '')));

  await sheet.renderThumbnail(await createSampleInput(), 200);

  expect(new Set(moduleNames)).toEqual(new Set(listFaces(DESIGNS[0]!.fonts).map(({ id }) => id)));
});

test('every design renders a thumbnail of its own', async ({ sheet }) => {
  const { content } = await createSampleInput({ rowCount: 4 });
  const dataUris = new Set<string>();

  for (const { id } of DESIGNS) dataUris.add(await sheet.renderThumbnail({ content, designId: id }, 60));

  expect(dataUris.size).toBe(DESIGNS.length);
});

test('a thumbnail on its frame image looks like the page', async ({ sheet }) => {
  const input = await createSampleInput({ rowCount: 1 });
  const readPixels = (image) => sharp(image).resize(105, 148, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const expectedPixels = await readPixels((await sheet.renderJpegs(input))[0]);

  const content = Buffer.from(decodeDataUri(await sheet.renderThumbnail(input, 420)));

  const frame = sharp(`src/screens/design/generated/${input.designId}.webp`);
  const pixels = await readPixels(
    await frame
      .composite([{ input: content }])
      .png()
      .toBuffer(),
  );
  const differences = pixels.map((value, index) => Math.abs(value - expectedPixels[index]));
  expect(Math.max(...differences)).toBeLessThan(64);
});
