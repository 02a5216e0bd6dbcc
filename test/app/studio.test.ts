import { createInMemoryStudio } from '../../dev/studio/inMemoryStudio';
import { createHttpStudio } from '../../src/studio/httpStudio';
import { createQuadrantJpeg } from '../contract/pictures';
import { findPicture } from '../support/findPicture';
import { readPdf } from '../support/readPdf';
import { createSampleBiodata } from '../support/sampleBiodata';
import { expect, test } from './fixtures';
import { defineStudioContract } from './studioContract';
import { startStudioServer, STUDIO_URL } from './studioServer';

// One worker runs this file, because the server has a fixed port.
test.describe.configure({ mode: 'default' });

let server;
test.beforeAll(async ({ origin }) => {
  server = await startStudioServer(origin);
  await server.waitUntilHealthy();
});
test.afterAll(() => server.stopServer());

test('check 10: offline, the studio needs internet, and crop and export still work', async ({ app }) => {
  await app.openApp('/edit/sample/photo', createSampleBiodata({ hasPhoto: false }));
  await app.setOnline(false);
  await app.addPhoto();
  await expect(app.getElement('studio-start')).toBeDisabled();
  await expect(app.getElement('studio-unavailable')).toHaveText('इंटरनेट हवे');
  expect((await readPdf((await app.downloadFile('preview', 'save-pdf')).bytes)).images).toHaveLength(2);
});

test('check 11: after a studio photo, "Use original" shows the original again', async ({ app }) => {
  await app.openApp('/edit/sample/photo', createSampleBiodata());
  await app.setOnline(true);
  await app.pressButtons('studio-start', 'consent-agree', 'tab-form', 'tab-photo');
  const studioSource = await app.getElement('use-studio').locator('img').getAttribute('src');
  const originalSource = await app.getElement('use-original').locator('img').getAttribute('src');
  await expect.poll(server.listJobFiles).toEqual([]);

  await app.pressButtons('use-studio', 'preview');
  await expect.poll(() => findPicture(app.sheetPages, studioSource)).not.toBeNull();
  await app.pressButtons('edit', 'tab-photo', 'use-original', 'preview');
  await expect.poll(() => findPicture(app.sheetPages, originalSource)).not.toBeNull();
  expect(await findPicture(app.sheetPages, studioSource)).toBeNull();
});

test('a photo without a face gets plain advice', async ({ app, page }) => {
  await app.openApp('/edit/sample/photo', createSampleBiodata({ hasPhoto: false }));
  await app.setOnline(true);
  await app.addPhoto(Buffer.from(await createQuadrantJpeg(900, 1200)));
  await app.pressButtons('studio-start', 'consent-agree');
  await expect(page.getByRole('alert')).toContainText('चेहरा सापडला नाही');
});

test.describe('the server keeps the studio contract:', () =>
  defineStudioContract(createHttpStudio(STUDIO_URL)));

test.describe('the stand-in keeps the studio contract:', () =>
  defineStudioContract(createInMemoryStudio(async (jpeg) => jpeg)));
