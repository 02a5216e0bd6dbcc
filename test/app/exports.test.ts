import sharp from 'sharp';
import { readPdf } from '../support/readPdf';
import { createSampleBiodata, SAMPLE_NAME, updateField } from '../support/sampleBiodata';
import { SAVE_TEST_IDS } from './driver';
import { expect, test } from './sharedPage';

const sample = createSampleBiodata();

test('every file is named after the person', async ({ app }) => {
  await app.openApp('/edit/sample/preview', sample);
  for (const [extension, testIds] of Object.entries(SAVE_TEST_IDS)) {
    expect((await app.downloadFile(...testIds)).name).toBe(`${SAMPLE_NAME} बायोडाटा.${extension}`);
  }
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
  await app.openApp('/edit/sample/preview', sample);
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await app.pressButtons('share', 'share-text');
  await expect.poll(() => page.evaluate(() => window.sharedText)).toContain(`नाव : ${SAMPLE_NAME}`);
});
