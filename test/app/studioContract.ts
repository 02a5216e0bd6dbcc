// What the app expects of a studio, whether it is the server or the stand-in.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { StudioApi } from '../../src/studio/api';
import { SAMPLE_PORTRAIT_PATH } from '../support/sampleBiodata';
import { expect, test } from './fixtures';

export function defineStudioContract(api: StudioApi): void {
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
}
