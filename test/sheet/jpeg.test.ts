import { expect } from '@playwright/test';
import sharp from 'sharp';
import { DESIGNS } from '../../src/designs/catalogue';
import { listFaces } from '../../src/designs/fonts';
import { decodeDataUri } from '../../src/sheet/dataUri';
import { openSheet } from '../support/sheetHarness';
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
