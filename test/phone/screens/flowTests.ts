import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { decodeDataUri } from '../../../src/sheet/dataUri';
import { readMetadata } from '../../contract/pictures';
import { createSampleBiodata, SAMPLE_NAME } from '../../support/sampleBiodata';
import { fakePhone } from '../fakes/fakePhone';
import { launchApp, launchAtForm, launchAtPreview, storeBiodatas } from './appLifecycle';
import {
  findElement,
  getFocusedTestId,
  listTexts,
  pressButtons,
  pressHardwareBack,
  readInputValue,
  readText,
  typeText,
  waitUntilIdle,
} from './gestures';
import { listSavedFiles, readPreviewText, readSavedPdf, readSharedPdf } from './outputs';
import { listUnwrappedStrings } from './unwrappedStrings';
import { waitUntil } from './waitUntil';

const sample = createSampleBiodata();

export function defineFlowTests(): void {
  test('a copied biodata reaches a saved PDF in five taps', async () => {
    fakePhone.clipboard = '*नाव* :- सुमेध कांबळे\nउंची :- 5 फूट 8 इंच\nमोबाईल :- +91 9000000101';
    await launchApp();
    await pressButtons('paste', 'paste-clipboard', 'paste-create', 'preview', 'save-pdf');
    expect((await readSavedPdf()).text).toMatch(/सुमेध कांबळे.*५ फूट ८ इंच.*90000 00101/);
  });

  test('an English copy takes corrections and leaves the original untouched', async () => {
    await storeBiodatas(createSampleBiodata({ updatedAt: '2020-01-01T00:00:00.000Z' }));
    await launchApp();
    await pressButtons('card-menu', 'card-english');
    expect(await readInputValue('spelling')).toBe('Pradnya Siddharth Kamble');
    await typeText('spelling', 'Pragya Kamble');
    await pressButtons('english-save');
    const text = await readPreviewText();
    expect(text).toMatch(/Pragya Kamble.*Nagpur/s);
    expect(text).not.toMatch(/[\u0900-\u097F]/);

    await pressButtons('back');
    await findElement('card');
    expect(listTexts('card')).toEqual([
      expect.stringContaining('Pragya Kamble'),
      expect.stringContaining(SAMPLE_NAME),
    ]);
  });

  test('a shared copy leaves out contact, income and photo, and the biodata keeps them', async () => {
    await launchAtPreview(sample);
    await pressButtons('share', 'omit-contact', 'omit-income', 'omit-photo', 'share-pdf');
    const { text, images } = await readSharedPdf();
    expect(text).toContain(SAMPLE_NAME);
    expect(text).not.toMatch(/90000|मैत्री निवास|८,४०,०००/);
    expect(images).toHaveLength(1);
    await waitUntil(async () => expect(await readPreviewText()).toMatch(/८,४०,०००.*90000 00101/s));
  });

  test('Share hands the text to the share sheet', async () => {
    await launchAtPreview(sample);
    await pressButtons('share', 'share-text');
    expect(fakePhone.sharedTexts).toEqual([expect.stringContaining(`नाव : ${SAMPLE_NAME}`)]);
  });

  test('Save JPG puts a 1240x1754 picture in the gallery', async () => {
    await launchAtPreview(sample);
    await pressButtons('save-jpg');
    expect(await readText('toast')).toContain(`${SAMPLE_NAME} बायोडाटा.jpg`);
    expect(await readMetadata(fakePhone.galleryFiles[0]!.bytes)).toMatchObject({ width: 1240, height: 1754 });
  });

  test('Save DOC writes a Word file with the text', async () => {
    await launchAtPreview(sample);
    await pressButtons('save-word', 'save-docx');
    await waitUntilIdle('save-word');
    const parts = unzipSync(listSavedFiles()[0]!.bytes);
    expect(strFromU8(parts['word/document.xml']!)).toContain(SAMPLE_NAME);
  });

  test('the gallery gets its thumbnails from a hidden WebView', async () => {
    await launchAtForm(sample);
    await pressButtons('tab-design');
    const { uri } = (await findElement('thumbnail')).props.source;
    const { width, height } = await readMetadata(decodeDataUri(uri));
    expect(width / height).toBeCloseTo(210 / 297);
  });

  test('a row is dragged by its handle', async () => {
    await launchAtForm(sample);
    await pressButtons('section-personal', 'section-contact');
    for (const row of screen.getAllByTestId(/^row-/))
      fireEvent(row, 'layout', { nativeEvent: { layout: { height: 100 } } });
    const handle = screen.getByTestId('drag-phone', { includeHiddenElements: true });
    fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } });
    fireEvent(handle, 'responderMove', { nativeEvent: { pageY: 300 } });
    fireEvent(handle, 'responderRelease');
    expect(listTexts(/^label-/)).toEqual(['मोबाईल', 'पत्ता', 'दुसरा मोबाईल', 'ईमेल']);
  });

  test('a proofreading row opens its section and focuses its field', async () => {
    await launchAtPreview(sample);
    await pressButtons('proofread');
    fireEvent.press(await findElement('proofread-row', 'मूळ गाव'));
    expect(await readInputValue('field-nativeVillage')).toContain('देवळी');
    await waitUntil(() => expect(getFocusedTestId()).toBe('field-nativeVillage'));
  });

  test('no step from Home to Share renders a string outside a Text', async () => {
    await storeBiodatas(sample);
    await launchApp();
    for (const testId of ['card', 'next', 'next', 'next', 'next', 'proofread', 'share', 'dialog-close']) {
      await findElement(testId);
      expect(listUnwrappedStrings()).toEqual([]);
      await pressButtons(testId);
    }
  });

  test('hardware Back returns through the visited steps to Home, with the text kept', async () => {
    await launchAtForm(sample);
    await typeText('field-name', 'सुमेध');
    await pressButtons('next');
    await findElement('pick-photo');
    pressHardwareBack();
    expect(await readInputValue('field-name')).toBe('सुमेध');
    pressHardwareBack();
    expect(await readText('card')).toContain('सुमेध');
  });
}
