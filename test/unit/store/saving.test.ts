import { getDisplayTitle } from '../../../src/biodata/titles';
import { AUTOSAVE_DELAY_MS } from '../../../src/store/createStore';
import { fieldMoved } from '../../../src/store/edits';
import { BiodataLimitError, deleteBiodata, duplicateBiodata, startBiodata } from '../../../src/store/library';
import { removePhoto, replacePhoto } from '../../../src/store/pictures';
import { editBiodata, flushEdits } from '../../../src/store/saving';
import { selectIsSaved, selectSaveFailure } from '../../../src/store/selectors';
import { serializeBiodata } from '../../../src/store/storage/record';
import { createDisk } from '../../support/memoryHost';
import { createSampleBiodata } from '../../support/sampleBiodata';
import { CROPPED_JPEG, openApp } from './openApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('an untouched new biodata is neither listed nor stored', async () => {
  const app = await openApp();
  app.dispatch(startBiodata());
  await app.dispatch(flushEdits());
  expect(app.listBiodatas()).toEqual([]);
  expect((await openApp(app.disk)).listBiodatas()).toEqual([]);
});

test('autosave writes one second after the last change', async () => {
  const app = await openApp();
  const id = app.dispatch(startBiodata());
  app.typeText(id, 'name', 'प्र');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  app.typeText(id, 'name', 'प्रज्ञा');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  expect(selectIsSaved(app.getState(), id)).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(app.disk.records.get(`biodata/${id}`)).toContain('प्रज्ञा');
});

test('text typed during a save is kept and remains unsaved', async () => {
  const app = await openApp();
  const id = await app.addSavedBiodata('प्रज्ञा');
  jest
    .spyOn(app.host.records, 'write')
    .mockImplementationOnce(async () => app.typeText(id, 'income', '६ लाख'));
  app.typeText(id, 'birthPlace', 'वर्धा');
  await app.dispatch(flushEdits());
  expect(app.getField(id, 'income').value).toBe('६ लाख');
  expect(selectIsSaved(app.getState(), id)).toBe(false);
});

test('closing the app straight after typing keeps the text', async () => {
  const app = await openApp();
  const id = app.dispatch(startBiodata());
  app.typeText(id, 'name', 'प्रज्ञा');
  app.host.records.runExclusive = () => new Promise(() => {});
  app.suspendApp();
  expect((await openApp(app.disk)).getField(id, 'name').value).toBe('प्रज्ञा');
  expect(app.disk.journal.size).toBe(0);
});

test('a failed save is shown until a retry works', async () => {
  let fault = 'none';
  const app = await openApp(createDisk(), () => fault);
  fault = 'fail';
  const id = await app.addSavedBiodata('प्रज्ञा');
  expect(selectSaveFailure(app.getState())).toBe('storage-full');
  fault = 'none';
  await app.dispatch(flushEdits());
  expect(selectSaveFailure(app.getState())).toBeNull();
  expect((await openApp(app.disk)).getField(id, 'name').value).toBe('प्रज्ञा');
});

describe('a save that hangs', () => {
  let app, id;

  beforeEach(async () => {
    app = await openApp();
    id = app.dispatch(startBiodata());
    app.host.records.runExclusive = () => new Promise(() => {});
    app.typeText(id, 'name', 'प्रज्ञा');
    await jest.runAllTimersAsync();
  });

  test('is shown as failed', () => {
    expect(selectSaveFailure(app.getState())).toBe('unknown');
  });

  test('loses no text on a restart', async () => {
    expect((await openApp(app.disk)).getField(id, 'name').value).toBe('प्रज्ञा');
  });
});

test('a failed photo replacement keeps the old photo and leaves no new file', async () => {
  const app = await openApp();
  const id = await app.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
  jest.spyOn(app.host.records, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(app.dispatch(replacePhoto(id, Uint8Array.of(8), Uint8Array.of(9)))).rejects.toThrow(
    'disk full',
  );
  expect(app.disk.photos.get(app.getBiodata(id).photo.croppedUri)).toEqual(CROPPED_JPEG);
  expect(app.disk.photos.size).toBe(2);
});

test('removing the photo removes its files', async () => {
  const app = await openApp();
  await app.dispatch(removePhoto(await app.addSavedBiodata('प्रज्ञा', { hasPhoto: true })));
  expect(app.disk.photos.size).toBe(0);
});

test('duplicates are numbered from (2)', async () => {
  const app = await openApp();
  const id = await app.addSavedBiodata('प्रज्ञा');
  const copyId = await app.dispatch(duplicateBiodata(app.getBiodata(id)));
  await app.dispatch(duplicateBiodata(app.getBiodata(copyId)));
  expect(app.listBiodatas().map(getDisplayTitle).sort()).toEqual(['प्रज्ञा', 'प्रज्ञा (2)', 'प्रज्ञा (3)']);
});

test("a duplicate's card follows a new name", async () => {
  const app = await openApp();
  const copyId = await app.dispatch(duplicateBiodata(app.getBiodata(await app.addSavedBiodata('प्रज्ञा'))));
  app.typeText(copyId, 'name', 'सुमेध');
  expect(getDisplayTitle(app.getBiodata(copyId))).toBe('सुमेध');
});

test('a duplicate keeps its photo when the original is deleted', async () => {
  const app = await openApp();
  const id = await app.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
  const copyId = await app.dispatch(duplicateBiodata(app.getBiodata(id)));
  await app.dispatch(deleteBiodata(id));
  const { originalUri, croppedUri } = app.getBiodata(copyId).photo;
  expect([...app.disk.photos.keys()]).toEqual([originalUri, croppedUri]);
});

test('delete clears the cached exports', async () => {
  const app = await openApp();
  const clearCache = jest.spyOn(app.host.files, 'clearCache');
  await app.dispatch(deleteBiodata(await app.addSavedBiodata('प्रज्ञा')));
  expect(clearCache).toHaveBeenCalledTimes(1);
});

test('a pending autosave does not bring back a deleted biodata', async () => {
  const app = await openApp();
  const id = await app.addSavedBiodata('प्रज्ञा');
  app.typeText(id, 'income', '६ लाख');
  await app.dispatch(deleteBiodata(id));
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect((await openApp(app.disk)).listBiodatas()).toEqual([]);
});

test('a field moves only within its own section', async () => {
  const app = await openApp();
  const id = await app.addSavedBiodata('प्रज्ञा');
  const fieldId = app.getField(id, 'education').id;
  app.dispatch(editBiodata(id, fieldMoved({ fieldId, toIndex: 2 })));
  app.dispatch(editBiodata(id, fieldMoved({ fieldId, toIndex: 3 })));
  expect(
    app
      .getBiodata(id)
      .fields.slice(7, 12)
      .map(({ key }) => key),
  ).toEqual(['religion', 'occupation', 'income', 'education', 'father']);
});

test('the 501st biodata is refused', async () => {
  const disk = createDisk();
  for (let index = 0; index < 500; index++) {
    disk.records.set(
      `biodata/b${index}`,
      serializeBiodata(createSampleBiodata({ id: `b${index}`, rowCount: 1 })),
    );
  }
  const app = await openApp(disk);
  expect(() => app.dispatch(startBiodata())).toThrow(BiodataLimitError);
});
