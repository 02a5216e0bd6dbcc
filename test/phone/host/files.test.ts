import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { createPhoneHost } from '../../../phone/host';
import { JPEG_FILES, PDF_FILE } from '../../contract/outputFiles';
import { File } from '../fakes/expoFileSystem';
import { fakePhone, PICKED_DIRECTORY_URI, USER_DOCUMENT_URI } from '../fakes/fakePhone';
import { describeOn } from './platformTests';

const { files, photos, journal, records, device } = createPhoneHost();
const SAVED_IN_DOCUMENTS = { kind: 'saved', location: 'directory', directoryName: 'Documents' };

describe('storage', () => {
  test('photos survive a change of the documents directory', async () => {
    await photos.write('a.jpg', new Uint8Array([1, 2]));
    fakePhone.moveContainer();
    expect(await photos.read('a.jpg')).toEqual(new Uint8Array([1, 2]));
  });

  test('a journal write that fails halfway keeps the previous text', () => {
    journal.write('a', 'previous');
    fakePhone.disk.freeBytes = 3;
    expect(() => journal.write('a', 'replacement')).toThrow();
    expect(journal.read('a')).toBe('previous');
  });

  test('a failed journal write leaves no temporary file', () => {
    fakePhone.disk.freeBytes = 3;
    expect(() => journal.write('a', 'unsaved')).toThrow();
    expect(fakePhone.listTemporaryFiles()).toEqual([]);
  });

  test('with 10 MB free, an export is refused as full storage', async () => {
    fakePhone.disk.freeBytes = 10_000_000;
    expect(await files.saveFiles([PDF_FILE]).catch(device.isStorageFullError)).toBe(true);
  });

  test('with 10 MB free, text is still saved', async () => {
    fakePhone.disk.freeBytes = 10_000_000;
    await records.write('a', 'saved');
    journal.write('a', 'unsaved');
    expect([await records.read('a'), journal.read('a')]).toEqual(['saved', 'unsaved']);
  });

  test("openFile keeps the user's file", async () => {
    fakePhone.filePickerAnswer = PDF_FILE.bytes;
    await files.openFile(100);
    expect(fakePhone.disk.isFile(USER_DOCUMENT_URI)).toBe(true);
  });

  test('openFile leaves no temporary copy', async () => {
    fakePhone.filePickerAnswer = PDF_FILE.bytes;
    await files.openFile(100);
    expect(fakePhone.listTemporaryFiles()).toEqual([]);
  });
});

describe('saving to the gallery', () => {
  test('a double tap saves once', async () => {
    const results = await Promise.all([files.saveFiles(JPEG_FILES), files.saveFiles(JPEG_FILES)]);
    expect(results).toEqual([{ kind: 'saved', location: 'gallery' }, { kind: 'cancelled' }]);
    expect(fakePhone.galleryFiles).toHaveLength(JPEG_FILES.length);
  });

  test('leaves no temporary file', async () => {
    await files.saveFiles(JPEG_FILES);
    expect(fakePhone.listTemporaryFiles()).toEqual([]);
  });

  test('is unavailable when the permission is refused', async () => {
    fakePhone.androidApiLevel = 29;
    fakePhone.permissionAnswer = 'deny';
    expect(await files.saveFiles(JPEG_FILES)).toEqual({ kind: 'unavailable' });
  });

  describeOn('android', 'permission', () => {
    test.each([
      { apiLevel: 29, requestCount: 1 },
      { apiLevel: 30, requestCount: 0 },
    ])('is requested $requestCount times at API level $apiLevel', async ({ apiLevel, requestCount }) => {
      fakePhone.androidApiLevel = apiLevel;
      expect(await files.saveFiles(JPEG_FILES)).toMatchObject({ kind: 'saved' });
      expect(fakePhone.permissionRequestCount).toBe(requestCount);
    });
  });
});

describe('saving to a directory', () => {
  test("resolves with the directory's name", async () => {
    expect(await files.saveFiles([PDF_FILE])).toEqual(SAVED_IN_DOCUMENTS);
  });

  test('numbers a name that is taken', async () => {
    for (let count = 0; count < 3; count += 1) await files.saveFiles([{ ...PDF_FILE, name: 'ॲड. ऋतुजा.pdf' }]);
    const names = fakePhone.listPickedDirectoryFiles().map(({ name }) => name);
    expect(names).toEqual(['ॲड. ऋतुजा.pdf', 'ॲड. ऋतुजा (1).pdf', 'ॲड. ऋतुजा (2).pdf']);
  });

  test('a cancelled picker resolves as cancelled', async () => {
    fakePhone.directoryPickerAnswer = 'cancel';
    expect(await files.saveFiles([PDF_FILE])).toEqual({ kind: 'cancelled' });
  });

  test('a failed picker resolves as unavailable', async () => {
    fakePhone.directoryPickerAnswer = 'fail';
    expect(await files.saveFiles([PDF_FILE])).toEqual({ kind: 'unavailable' });
  });
});

describeOn('ios', 'saving to a directory on iOS', () => {
  test('asks for the directory each time', async () => {
    await files.saveFiles([PDF_FILE]);
    await files.saveFiles([PDF_FILE]);
    expect(fakePhone.directoryPickerCount).toBe(2);
  });
});

describeOn('android', 'saving to a directory on Android', () => {
  test('asks for the directory once', async () => {
    expect(await files.saveFiles([PDF_FILE])).toEqual(SAVED_IN_DOCUMENTS);
    await files.clearCache();
    expect(await files.saveFiles([PDF_FILE])).toEqual(SAVED_IN_DOCUMENTS);
    expect(fakePhone.directoryPickerCount).toBe(1);
  });

  test('asks again after the directory is deleted', async () => {
    await files.saveFiles([PDF_FILE]);
    fakePhone.disk.delete(PICKED_DIRECTORY_URI);
    expect(await files.saveFiles([PDF_FILE])).toEqual(SAVED_IN_DOCUMENTS);
    expect(fakePhone.directoryPickerCount).toBe(2);
  });

  test('forgets a directory that is read-only', async () => {
    fakePhone.isPickedDirectoryWritable = false;
    expect(await files.saveFiles([PDF_FILE])).toEqual({ kind: 'unavailable' });
    await files.saveFiles([PDF_FILE]);
    expect(fakePhone.directoryPickerCount).toBe(2);
  });

  describe('on a full memory card', () => {
    beforeEach(async () => {
      await files.saveFiles([PDF_FILE]);
      jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('write failed: ENOSPC (No space left on device)');
      });
    });

    test('rejects as full storage', async () => {
      expect(await files.saveFiles([PDF_FILE]).catch(device.isStorageFullError)).toBe(true);
    });

    test('keeps only the earlier file', async () => {
      await expect(files.saveFiles([PDF_FILE])).rejects.toThrow();
      expect(fakePhone.listPickedDirectoryFiles()).toHaveLength(1);
    });
  });
});

describe('sharing', () => {
  test('passes the name, MIME type and UTI', async () => {
    expect(await files.shareFile(PDF_FILE)).toBe('opened');
    expect(fakePhone.sharedFiles).toEqual([{ ...PDF_FILE, UTI: 'com.adobe.pdf' }]);
  });

  test('a double tap opens one share sheet', async () => {
    fakePhone.shareSheetDismissal = setImmediate();
    await Promise.all([files.shareFile(PDF_FILE), files.shareFile(PDF_FILE)]);
    expect(fakePhone.sharedFiles).toHaveLength(1);
  });

  test('the shared copy stays until clearCache', async () => {
    await files.shareFile(PDF_FILE);
    expect(fakePhone.listTemporaryFiles()).toHaveLength(1);
    await files.clearCache();
    expect(fakePhone.listTemporaryFiles()).toEqual([]);
  });

  test('text is shared as a message', async () => {
    await files.shareText('नाव : प्रज्ञा');
    expect(fakePhone.sharedTexts).toEqual(['नाव : प्रज्ञा']);
  });
});
