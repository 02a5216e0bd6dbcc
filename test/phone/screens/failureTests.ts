import { describe, expect, jest, test } from '@jest/globals';
import { COMMON, ERRORS } from '../../../src/i18n/messages/common';
import { EDITOR } from '../../../src/i18n/messages/editor';
import { PHOTO } from '../../../src/i18n/messages/photo';
import { AUTOSAVE_DELAY_MS } from '../../../src/store/createStore';
import { createQuadrantJpeg } from '../../contract/pictures';
import { createSampleBiodata, SAMPLE_NAME } from '../../support/sampleBiodata';
import { fakePhone, GALLERY_ORIGINAL_URI } from '../fakes/fakePhone';
import { launchApp, launchAtForm, launchAtPreview, restartApp, SAMPLE_PORTRAIT } from './appLifecycle';
import { findElement, listTexts, pressButtons, readText, typeText, waitUntilIdle } from './gestures';
import { listSavedFiles, readSavedPdf, readSharedPdf } from './outputs';
import { waitUntil } from './waitUntil';

const PRINT_TIMEOUT_MS = 30_000;
const sample = createSampleBiodata({ rowCount: 1 });

export function defineFailureTests(): void {
  test('a double tap exports once', async () => {
    await launchAtPreview(sample);
    await pressButtons('save-pdf', 'save-pdf');
    await waitUntilIdle('save-pdf');
    expect(fakePhone.printToFileCalls.length).toBe(1);
    expect(listSavedFiles().map(({ name }) => name)).toEqual([`${SAMPLE_NAME} बायोडाटा.pdf`]);
  });

  test('a print call that hangs ends in an error, and the next one works', async () => {
    fakePhone.printToFileAnswer = 'hang';
    await launchAtPreview(sample);
    await pressButtons('save-pdf');
    await waitUntil(() => expect(fakePhone.printToFileCalls.length).toBe(1));
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
    expect(await readText('toast')).toContain(ERRORS.failed.mr);

    fakePhone.printToFileAnswer = 'succeed';
    await pressButtons('save-pdf');
    expect((await readSavedPdf()).text).toContain(SAMPLE_NAME);
  });

  test('a cancelled crop keeps the old photo', async () => {
    fakePhone.picturePickerAnswer = await createQuadrantJpeg(300, 400);
    fakePhone.cropperAnswer = 'cancel';
    await launchAtForm(sample);
    await pressButtons('tab-photo', 'pick-photo');
    await waitUntilIdle('pick-photo');
    expect(fakePhone.disk.isFile(GALLERY_ORIGINAL_URI)).toBe(true);
    expect((await findElement('stored-image')).props.source.uri).toContain(
      SAMPLE_PORTRAIT.toString('base64'),
    );
    expect(listTexts('toast')).toEqual([]);
  });

  test('a refused gallery permission offers Open Settings', async () => {
    // Android 11 and later ask for no permission.
    fakePhone.androidApiLevel = 29;
    fakePhone.permissionAnswer = 'deny';
    await launchAtForm(sample);
    await pressButtons('tab-photo', 'pick-photo');
    expect(await readText('open-settings')).toBe(PHOTO.openSettings.mr);
    await pressButtons('open-settings');
    expect(fakePhone.settingsOpenCount).toBe(1);
  });

  describe('a failed directory picker', () => {
    test('says that nothing was stored, and still offers sharing', async () => {
      fakePhone.directoryPickerAnswer = 'fail';
      await launchAtPreview(sample);
      await pressButtons('save-pdf');
      expect(await readText('toast')).toBe(COMMON.saveUnavailable.mr + COMMON.close.mr + COMMON.share.mr);
      await pressButtons('toast-action');
      expect((await readSharedPdf()).text).toContain(SAMPLE_NAME);
      expect(listTexts('toast')).toEqual([]);
    });
  });

  test('an export on low storage shows an error and keeps the biodata', async () => {
    await launchAtPreview(sample);
    fakePhone.disk.freeBytes = 1024;
    await pressButtons('save-pdf');
    expect(await readText('toast')).toContain(ERRORS.storageFull.mr);
    expect(listSavedFiles()).toEqual([]);
    await restartApp();
    expect(await readText('card')).toContain(SAMPLE_NAME);
  });

  test('an edit on full storage shows an error until a retry saves it', async () => {
    await launchAtForm(sample);
    const { freeBytes } = fakePhone.disk;
    fakePhone.disk.freeBytes = 0;
    await typeText('field-name', 'सुमेध');
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    expect(await readText('failure')).toContain(ERRORS.saveFailedStorageFull.mr);
    expect(await readText('save-status')).not.toBe(EDITOR.saved.mr);

    fakePhone.disk.freeBytes = freeBytes;
    await pressButtons('retry');
    await waitUntil(() => expect(listTexts('failure')).toEqual([]));
    await restartApp();
    expect(await readText('card')).toContain('सुमेध');
  });

  test('a crash shows a friendly screen, with the work intact', async () => {
    await launchAtForm(sample);
    await findElement('field-name');
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    // A row reads today's date while it renders.
    const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(() => {
      throw new RangeError('Injected failure');
    });
    await typeText('field-name', 'सुमेध');
    getTimezoneOffset.mockRestore();
    jest.mocked(console.error).mockClear();

    await pressButtons('crash-retry');
    expect(await readText('card')).toContain('सुमेध');
  });

  test('going to the background straight after typing keeps the text', async () => {
    await launchApp();
    await pressButtons('create');
    await typeText('field-name', 'सुमेध');
    fakePhone.setAppState('background');
    await restartApp();
    expect(listTexts('card')).toEqual([expect.stringContaining('सुमेध')]);
  });
}
