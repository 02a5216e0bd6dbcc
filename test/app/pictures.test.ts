import sharp from 'sharp';
import { readPdf } from '../support/readPdf';
import { createSampleBiodata } from '../support/sampleBiodata';
import { expect, test } from './sharedPage';

test('a file that is no picture is refused, and the old photo stays', async ({ app }) => {
  await app.openApp('/edit/sample/photo', createSampleBiodata());
  await app.chooseFile('pick-photo', Buffer.from('%PDF-1.7'));
  await expect(app.getElement('pick-problem')).toContainText('फोटो म्हणून उघडत नाही');
  expect(await app.listPhotoFiles()).toEqual(['sample_cropped.jpg', 'sample_original.jpg']);
});

test("the family's own header picture prints uncropped", async ({ app }) => {
  const picture = await sharp({ create: { width: 1200, height: 600, channels: 3, background: 'navy' } })
    .png()
    .toBuffer();
  await app.openApp('/edit/sample/header', createSampleBiodata({ hasPhoto: false }));
  await app.chooseFile('header-custom', picture, 'vihar.png');
  await app.getElement('replace-header-image').waitFor();
  const { images } = await readPdf((await app.downloadFile('preview', 'save-pdf')).bytes);
  expect(images[0].widthPx / images[0].heightPx).toBeCloseTo(2, 1);
});
