import { createInMemoryStudio } from '../../../dev/studio/inMemoryStudio';
import { deleteBiodata } from '../../../src/store/library';
import { initializeStore } from '../../../src/store/loading';
import { replacePhoto } from '../../../src/store/pictures';
import { selectStudioJob } from '../../../src/store/selectors';
import { updateSettings } from '../../../src/store/settings';
import { cancelStudioJob, startStudioJob } from '../../../src/store/studioJobs';
import { StudioHttpError } from '../../../src/studio/api';
import { createMemoryHost } from '../../support/memoryHost';
import { createApp, CROPPED_JPEG, openApp } from './openApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const STUDIO_JPEG = Uint8Array.of(0xff, 0xd8, 3);
let app, studio, id;

beforeEach(async () => {
  const memory = createMemoryHost();
  studio = memory.host.studio = createInMemoryStudio(async () => STUDIO_JPEG);
  for (const method of Object.keys(studio)) jest.spyOn(studio, method);
  app = createApp(memory);
  await app.dispatch(initializeStore());
  await app.dispatch(updateSettings({ aiConsentGiven: true }));
  id = await app.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
});

const getJob = () => selectStudioJob(app.getState(), id);
const getPhoto = () => app.getBiodata(id).photo;

async function runJobFor(milliseconds) {
  void app.dispatch(startStudioJob(id));
  await jest.advanceTimersByTimeAsync(milliseconds);
}

const runJobToEnd = () => runJobFor(600_000);

test('the result is stored beside the original, which stays in use', async () => {
  await runJobToEnd();
  expect(app.disk.photos.get(getPhoto().studioUri)).toEqual(STUDIO_JPEG);
  expect(app.disk.photos.get(getPhoto().croppedUri)).toEqual(CROPPED_JPEG);
  expect(getPhoto().useStudio).toBe(false);
});

test('only the cropped photo is uploaded', async () => {
  await runJobToEnd();
  expect(studio.uploadInput.mock.calls.map(([, jpeg]) => jpeg)).toEqual([CROPPED_JPEG]);
});

test('the remote copy is deleted after the download', async () => {
  await runJobToEnd();
  await expect(studio.getStatus(await studio.createJob.mock.results[0].value)).rejects.toMatchObject({
    status: 404,
  });
});

test('nothing is sent without consent', async () => {
  await app.dispatch(updateSettings({ aiConsentGiven: false }));
  await runJobToEnd();
  expect(studio.createJob).not.toHaveBeenCalled();
});

test('a double tap starts one job', async () => {
  await runJobFor(0);
  await runJobToEnd();
  expect(studio.createJob).toHaveBeenCalledTimes(1);
});

test('the job is polled every 3 seconds', async () => {
  studio.getStatus.mockResolvedValue({ state: 'processing' });
  await runJobFor(30_000);
  expect(studio.getStatus).toHaveBeenCalledTimes(10);
});

test('the job times out 90 seconds after the upload', async () => {
  studio.getStatus.mockResolvedValue({ state: 'processing' });
  await runJobFor(89_999);
  expect(getJob().state).toBe('processing');
  await jest.advanceTimersByTimeAsync(1);
  expect(getJob()).toMatchObject({ state: 'failed', errorCode: 'timeout' });
});

test.each([
  ['createJob', new StudioHttpError(429), 1, 'limit'],
  ['createJob', new StudioHttpError(503), 4, 'server'],
  ['createJob', new TypeError('offline'), 4, 'network'],
  ['uploadInput', new StudioHttpError(403), 1, 'upload'],
  ['uploadInput', new TypeError('offline'), 4, 'upload'],
  ['getStatus', new StudioHttpError(404), 1, 'server'],
  ['downloadResult', new StudioHttpError(500), 4, 'server'],
])(
  '%s rejecting with %s is tried %i times and fails as %s',
  async (method, error, attemptCount, errorCode) => {
    studio[method].mockRejectedValue(error);
    await runJobToEnd();
    expect(studio[method]).toHaveBeenCalledTimes(attemptCount);
    expect(getJob()).toMatchObject({ state: 'failed', errorCode });
  },
);

test('a create that never answers is retried with the same idempotency key', async () => {
  studio.createJob.mockImplementationOnce(() => new Promise(() => {}));
  await runJobToEnd();
  const [firstKey, secondKey] = studio.createJob.mock.calls.map(([, key]) => key);
  expect(secondKey).toBe(firstKey);
  expect(getJob().state).toBe('done');
});

test("the server's refusal code reaches the job", async () => {
  studio.getStatus.mockResolvedValue({ state: 'failed', errorCode: 'many_faces' });
  await runJobToEnd();
  expect(getJob()).toMatchObject({ state: 'failed', errorCode: 'many_faces' });
});

describe('cancelling', () => {
  beforeEach(async () => {
    await runJobFor(1_000);
    await app.dispatch(cancelStudioJob(id, getPhoto().croppedUri));
    await jest.runAllTimersAsync();
  });

  test('attaches nothing', () => {
    expect([getJob(), getPhoto().studioUri]).toEqual([null, null]);
  });

  test('deletes the remote copy', () => {
    expect(studio.deleteJob).toHaveBeenCalledTimes(1);
  });
});

test.each(['this tab', 'another tab'])('a photo replaced in %s does not get the old result', async (tab) => {
  await runJobFor(1_000);
  const replacingApp = tab === 'this tab' ? app : await openApp(app.disk);
  await replacingApp.dispatch(replacePhoto(id, Uint8Array.of(8), Uint8Array.of(9)));
  await jest.runAllTimersAsync();
  expect([getJob(), getPhoto().studioUri]).toEqual([null, null]);
  expect(app.disk.photos.size).toBe(2);
});

test('deleting the biodata in mid-job leaves nothing behind', async () => {
  await runJobFor(1_000);
  await app.dispatch(deleteBiodata(id));
  await jest.runAllTimersAsync();
  expect([app.listBiodatas().length, app.disk.photos.size]).toEqual([0, 0]);
});

test('after a restart in mid-job, the job is failed rather than running', async () => {
  await runJobFor(1_000);
  const restarted = await openApp(app.disk);
  expect(selectStudioJob(restarted.getState(), id)).toMatchObject({
    state: 'failed',
    errorCode: 'interrupted',
  });
});

test('a result that cannot be stored fails the job', async () => {
  await runJobFor(1_000);
  jest.spyOn(app.host.photos, 'write').mockRejectedValue(new Error('disk full'));
  await jest.runAllTimersAsync();
  expect(getJob()).toMatchObject({ state: 'failed', errorCode: 'storage' });
});
