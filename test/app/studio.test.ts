import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createInMemoryStudio } from '../../dev/studio/inMemoryStudio';
import { createHttpStudio } from '../../src/studio/httpStudio';
import { createQuadrantJpeg } from '../contract/pictures';
import { readPdf } from '../support/readPdf';
import { createSampleBiodata, SAMPLE_PORTRAIT_PATH } from '../support/sampleBiodata';
import { expect, test } from './fixtures';
import { findPicture } from './pictures';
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

const IMPLEMENTATIONS = {
  server: createHttpStudio(STUDIO_URL),
  'stand-in': createInMemoryStudio(async (jpeg) => jpeg),
};

for (const [name, api] of Object.entries(IMPLEMENTATIONS)) {
  test.describe(`the ${name} keeps the studio contract:`, () => {
    const createJob = (installId = randomUUID(), idempotencyKey = randomUUID()) =>
      api.createJob(installId, idempotencyKey);
    const uploadPortrait = () => api.uploadInput(job, readFileSync(SAMPLE_PORTRAIT_PATH));
    let job;

    test.beforeEach(async () => {
      job = await createJob();
    });
    test.afterEach(() => api.deleteJob(job));

    async function finishJob() {
      await uploadPortrait();
      await expect.poll(() => api.getStatus(job), { timeout: 60_000 }).toMatchObject({ state: 'done' });
      return (await api.getStatus(job)).resultUrl;
    }

    test('a new job waits for its upload', async () => {
      expect(await api.getStatus(job)).toEqual({ state: 'uploading' });
    });

    test('an upload becomes a 3:4 JPEG', async () => {
      const result = await api.downloadResult(job, await finishJob());
      expect(await sharp(result).metadata()).toMatchObject({ format: 'jpeg', width: 900, height: 1200 });
    });

    test('a repeated upload starts nothing new', async () => {
      await finishJob();
      await uploadPortrait();
      expect(await api.getStatus(job)).toMatchObject({ state: 'done' });
    });

    test('an early download is 409', async () => {
      await expect(api.downloadResult(job, `/studio/jobs/${job.jobId}/result`)).rejects.toMatchObject({
        status: 409,
      });
    });

    test('an upload that is no image is 415', async () => {
      await expect(api.uploadInput(job, Buffer.from('text'))).rejects.toMatchObject({ status: 415 });
    });

    test('an invalid token is 401', async () => {
      await expect(api.getStatus({ ...job, token: 'invalid' })).rejects.toMatchObject({ status: 401 });
    });

    test("another job's token is 403", async () => {
      const { token } = await createJob();
      await expect(api.getStatus({ ...job, token })).rejects.toMatchObject({ status: 403 });
    });

    test('a deleted job is 404', async () => {
      await api.deleteJob(job);
      await expect(api.getStatus(job)).rejects.toMatchObject({ status: 404 });
    });

    test('the sixth job of the day is 429', async () => {
      const installId = randomUUID();
      await Promise.all(Array.from({ length: 5 }, () => createJob(installId)));
      await expect(createJob(installId)).rejects.toMatchObject({ status: 429 });
    });

    test('a retried create returns the same job and counts once', async () => {
      const [installId, idempotencyKey] = [randomUUID(), randomUUID()];
      const jobs = await Promise.all(Array.from({ length: 6 }, () => createJob(installId, idempotencyKey)));
      expect(new Set(jobs.map(({ jobId }) => jobId)).size).toBe(1);
    });
  });
}
