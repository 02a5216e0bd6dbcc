import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { listPhotoUris } from '../../../src/biodata/photoUris';
import { getDisplayTitle } from '../../../src/biodata/titles';
import { createBackup, restoreBackup } from '../../../src/store/backup';
import { flushEdits } from '../../../src/store/saving';
import { CROPPED_JPEG, openApp, ORIGINAL_JPEG } from './openApp';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let source, id, archive;

beforeEach(async () => {
  source = await openApp();
  id = await source.addSavedBiodata('प्रज्ञा', { hasPhoto: true });
  archive = (await source.dispatch(createBackup())).bytes;
});

function readPhotos(app, biodataId) {
  return listPhotoUris(app.getBiodata(biodataId)).map((uri) => app.disk.photos.get(uri));
}

async function changeName(name) {
  jest.advanceTimersByTime(10);
  source.typeText(id, 'name', name);
  await source.dispatch(flushEdits());
}

test('another device gets the fields and the photos', async () => {
  const target = await openApp();
  expect(await target.dispatch(restoreBackup(archive))).toEqual({ addedCount: 1, skippedCount: 0 });
  const restarted = await openApp(target.disk);
  expect(restarted.getBiodata(id).fields).toEqual(source.getBiodata(id).fields);
  expect(readPhotos(restarted, id)).toEqual([ORIGINAL_JPEG, CROPPED_JPEG]);
});

test('the version 1 fixture restores whole', async () => {
  const { fields, titleLine } = JSON.parse(
    readFileSync('test/fixtures/formats/record-v1.json', 'utf8'),
  ).biodata;
  const target = await openApp();
  await target.dispatch(restoreBackup(readFileSync('test/fixtures/formats/backup-v1.zip')));
  expect(target.getBiodata('fixture')).toMatchObject({ fields, titleLine, photo: { useStudio: true } });
  expect(readPhotos(target, 'fixture').map((jpeg) => jpeg[1])).toEqual([0xd8, 0xd8, 0xd8, 0xd8]);
});

test('an older version is added as a copy, and newer work stays', async () => {
  await changeName('प्रज्ञा कांबळे');
  await source.dispatch(restoreBackup(archive));
  expect(source.listBiodatas().map(getDisplayTitle)).toEqual(['प्रज्ञा कांबळे', 'प्रज्ञा (2)']);
});

test('restoring the same file twice adds nothing more', async () => {
  await changeName('प्रज्ञा कांबळे');
  await source.dispatch(restoreBackup(archive));
  expect(await source.dispatch(restoreBackup(archive))).toEqual({ addedCount: 0, skippedCount: 1 });
});

test('a damaged record is not overwritten by its backup', async () => {
  source.disk.records.set(`biodata/${id}`, '{');
  const app = await openApp(source.disk);
  await app.dispatch(restoreBackup(archive));
  expect(app.listBiodatas()).toHaveLength(1);
  expect(app.disk.records.get(`biodata/${id}`)).toBe('{');
});

test('a biodata whose photo file is missing is still backed up', async () => {
  source.disk.photos.clear();
  const target = await openApp();
  await target.dispatch(restoreBackup((await source.dispatch(createBackup())).bytes));
  expect(target.getBiodata(id)).toMatchObject({ photo: null, fields: source.getBiodata(id).fields });
});

test.each([
  ['compressed again', (entries) => entries],
  [
    'unpacked into a directory and zipped with it',
    (entries) => ({ 'biodata-backup': entries, 'Thumbs.db': Uint8Array.of(0) }),
  ],
])('a backup that was %s restores', async (_description, rearrange) => {
  const target = await openApp();
  await target.dispatch(restoreBackup(zipSync(rearrange(unzipSync(archive)))));
  expect(readPhotos(target, id)).toEqual([ORIGINAL_JPEG, CROPPED_JPEG]);
});

function replaceEntry(pathPrefix, bytes) {
  const entries = unzipSync(archive);
  const path = Object.keys(entries).find((candidate) => candidate.startsWith(pathPrefix));
  delete entries[path];
  return zipSync(bytes ? { ...entries, [path]: bytes } : entries);
}

/** Sets the first entry's uncompressed size, in the central directory, to 2 GB. */
function declareHugeEntry() {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(2 ** 31, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['an empty file', 'not-a-backup', () => new Uint8Array()],
  ['a photo', 'not-a-backup', () => CROPPED_JPEG],
  ['another ZIP file', 'not-a-backup', () => zipSync({ 'word/document.xml': strToU8('<w/>') })],
  ['a cut-off file', 'damaged', () => archive.subarray(0, archive.length - 30)],
  ['a changed photo', 'damaged', () => replaceEntry('photos/', Uint8Array.of(0))],
  ['a missing photo', 'damaged', () => replaceEntry('photos/', null)],
  ['a missing record', 'damaged', () => replaceEntry('biodatas/', null)],
  [
    'a newer format',
    'newer-version',
    () => replaceEntry('manifest', strToU8('{"format":"buddhist-biodata-backup","version":2}')),
  ],
  ['an oversized entry', 'too-large', declareHugeEntry],
])('%s is refused as %s, and changes nothing', async (_description, problem, createBytes) => {
  const target = await openApp();
  const recordsBefore = new Map(target.disk.records);
  await expect(target.dispatch(restoreBackup(createBytes()))).rejects.toMatchObject({ problem });
  expect(target.disk.records).toEqual(recordsBefore);
  expect(target.disk.photos.size).toBe(0);
});
