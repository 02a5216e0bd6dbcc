import { readFileSync } from 'node:fs';
import { initializeStore } from '../../../src/store/loading';
import { flushEdits } from '../../../src/store/saving';
import { selectSaveFailure } from '../../../src/store/selectors';
import { updateSettings } from '../../../src/store/settings';
import { restoreBiodata } from '../../../src/store/storage/record';
import { createMemoryHost } from '../../support/memoryHost';
import { createApp, openApp } from './openApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const RECORD_FIXTURE = readFileSync('test/fixtures/formats/record-v1.json', 'utf8');

test('the version 1 fixture opens whole', () => {
  expect(restoreBiodata(RECORD_FIXTURE)).toEqual({
    status: 'ok',
    biodata: JSON.parse(RECORD_FIXTURE).biodata,
  });
});

test.each([
  ['a path as its photo', 'fixture_cropped.jpg', '../fixture_cropped.jpg'],
  ["another biodata's photo", 'fixture_cropped.jpg', 'other_cropped.jpg'],
  ['a malformed date', '1998-06-09', '1998-13-09'],
  ['a malformed timestamp', '2027-01-08T06:00:00.000Z', 'yesterday'],
  ['a repeated field id', '"field-2"', '"field-1"'],
])('a record with %s is damaged', (_description, valid, invalid) => {
  expect(restoreBiodata(RECORD_FIXTURE.replace(valid, invalid))).toEqual({ status: 'damaged' });
});

describe.each([
  ['damaged', '{"version":1,"biod'],
  ['newer-version', '{"version":2,"pages":[]}'],
])('a %s record', (reason, text) => {
  async function createDiskWithUnreadableRecord() {
    const app = await openApp();
    const unreadableId = await app.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
    const readableId = await app.addSavedBiodata('सुमेध');
    app.disk.records.set(`biodata/${unreadableId}`, text);
    return { app, disk: app.disk, unreadableId, readableId };
  }

  test('is reported, and hides no other', async () => {
    const { disk, unreadableId, readableId } = await createDiskWithUnreadableRecord();
    const restarted = await openApp(disk);
    expect(restarted.listBiodatas().map(({ id }) => id)).toEqual([readableId]);
    expect(restarted.getState().biodatas.unreadable).toEqual({ [unreadableId]: reason });
  });

  test('keeps its photos', async () => {
    const { disk } = await createDiskWithUnreadableRecord();
    await openApp(disk);
    expect(disk.photos.size).toBe(2);
  });

  test('is not overwritten by a tab that had it open', async () => {
    const { app, disk, unreadableId } = await createDiskWithUnreadableRecord();
    app.typeText(unreadableId, 'income', '६ लाख');
    await app.dispatch(flushEdits());
    expect(disk.records.get(`biodata/${unreadableId}`)).toBe(text);
    expect(selectSaveFailure(app.getState())).toBe('unknown');
  });
});

test('a slow record delays no other, and appears when it arrives', async () => {
  const earlier = await openApp();
  const slowId = await earlier.addSavedBiodata('प्रज्ञा');
  await earlier.addSavedBiodata('सुमेध');
  const memory = createMemoryHost(earlier.disk);
  const { read } = memory.host.records;
  memory.host.records.read = async (key) => {
    if (key.endsWith(slowId)) await new Promise((resolve) => setTimeout(resolve, 5_000));
    return read(key);
  };
  const app = createApp(memory);
  void app.dispatch(initializeStore());

  await jest.advanceTimersByTimeAsync(2_000);
  expect(app.listBiodatas()).toHaveLength(1);
  expect(app.getState().biodatas.unreadable).toEqual({ [slowId]: 'slow' });

  await jest.advanceTimersByTimeAsync(5_000);
  expect(app.listBiodatas()).toHaveLength(2);
  expect(app.getState().biodatas.unreadable).toEqual({});
});

describe('storage that cannot be listed', () => {
  let app;

  beforeEach(async () => {
    const earlier = await openApp();
    await earlier.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
    app = createApp(createMemoryHost(earlier.disk));
    jest.spyOn(app.host.records, 'listKeys').mockRejectedValue(new Error('database is locked'));
    await app.dispatch(initializeStore());
  });

  test('fails the load', () => {
    expect(app.getState().biodatas.loadStatus).toBe('failed');
  });

  test('keeps its photos', () => {
    expect(app.disk.photos.size).toBe(2);
  });
});

test('settings survive a restart', async () => {
  const app = await openApp();
  const settings = { appLanguage: 'hi', aiConsentGiven: true };
  await app.dispatch(updateSettings(settings));
  expect((await openApp(app.disk)).getState().settings).toMatchObject(settings);
});

test('the install id survives a restart', async () => {
  const app = await openApp();
  const { installId } = app.getState().settings;
  expect(installId).not.toBe('');
  expect((await openApp(app.disk)).getState().settings.installId).toBe(installId);
});
