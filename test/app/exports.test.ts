import sharp from 'sharp';
import { readPdf } from '../support/readPdf';
import { createSampleBiodata, SAMPLE_NAME, updateField } from '../support/sampleBiodata';
import { expect, test } from './fixtures';

const sample = createSampleBiodata();

test('every file is named after the person', async ({ app }) => {
  await app.openApp('/edit/sample/preview', sample);
  const names = [];
  for (const testIds of [['save-pdf'], ['save-jpg'], ['save-word', 'save-docx'], ['save-word', 'save-doc']]) {
    names.push((await app.downloadFile(...testIds)).name);
  }
  expect(names).toEqual(
    ['pdf', 'jpg', 'docx', 'doc'].map((extension) => `${SAMPLE_NAME} बायोडाटा.${extension}`),
  );
});

test('a second page is announced, and saved as a second JPG', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.openApp('/edit/sample/preview', createSampleBiodata({ rowCount: 60 }));
  await expect(app.getElement('page-count')).toContainText('२ पानांचा');
  await app.pressButtons('save-jpg');
  await expect.poll(() => downloads.length).toBe(2);
  expect(await sharp(await downloads[1].path()).metadata()).toMatchObject({ width: 1240, height: 1754 });
});

test('markup prints as typed', async ({ app }) => {
  const value = `<b>A & "B"</b> </script>`;
  await app.openApp('/edit/sample/preview', updateField(sample, 'name', { value }));
  await expect(app.sheetPages).toContainText(value);
  expect((await readPdf((await app.downloadFile('save-pdf')).bytes)).text).toContain(value);
});

test('a shared copy leaves out what was ticked, and the biodata keeps it', async ({ app }) => {
  await app.openApp('/edit/sample/preview', sample);
  const { bytes } = await app.downloadFile('share', 'omit-contact', 'omit-income', 'omit-photo', 'share-pdf');
  const pdf = await readPdf(bytes);
  expect(pdf.text).toContain(SAMPLE_NAME);
  expect(pdf.text).not.toMatch(/90000|मैत्री निवास|८,४०,०००/);
  expect(pdf.images).toHaveLength(1);
  await expect(app.sheetPages).toContainText('90000 00101');
});

test('a second share leaves out the same details, under a name of its own', async ({ app }) => {
  await app.openApp('/edit/sample/preview', sample);
  await app.downloadFile('share', 'omit-contact', 'share-jpg');
  const { name, bytes } = await app.downloadFile('share', 'share-pdf');
  expect(name).toBe(`${SAMPLE_NAME} संक्षिप्त बायोडाटा.pdf`);
  expect((await readPdf(bytes)).text).not.toContain('90000');
});

test('Share hands the text to the share sheet', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await app.openApp('/edit/sample/preview', sample);
  await app.pressButtons('share', 'share-text');
  await expect.poll(() => page.evaluate(() => window.sharedText)).toContain(`नाव : ${SAMPLE_NAME}`);
});

test('a file that is no picture is refused, and the old photo stays', async ({ app }) => {
  await app.openApp('/edit/sample/photo', sample);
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
