import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryStudio } from '../../../dev/studio/inMemoryStudio';
import { createPhoneHost } from '../../../phone/host';
import { toDocument } from '../../../src/biodata/toDocument';
import { DESIGNS } from '../../../src/designs/catalogue';
import { PORTRAIT_DATA_URIS } from '../../../src/designs/generated/portraits';
import { POLL_INTERVAL_MS } from '../../../src/studio/runJob';
import { createQuadrantJpeg } from '../../contract/pictures';
import { createSampleBiodata, SAMPLE_NAME, SAMPLE_TODAY } from '../../support/sampleBiodata';
import { fakePhone } from '../fakes/fakePhone';
import {
  launchApp,
  launchAtForm,
  launchAtPreview,
  restartApp,
  SAMPLE_PORTRAIT,
  storeBiodatas,
} from './appLifecycle';
import {
  findElement,
  listTexts,
  pressButtons,
  readInputValue,
  readText,
  typeText,
  waitUntilIdle,
} from './gestures';
import {
  getPreviewPictureBox,
  getPreviewTextBox,
  listSavedFiles,
  readPreviewText,
  readSavedPdf,
} from './outputs';
import { waitUntil } from './waitUntil';

const sample = createSampleBiodata();

function toDataUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
}

async function addPhoto(): Promise<void> {
  fakePhone.picturePickerAnswer = SAMPLE_PORTRAIT;
  await pressButtons('tab-photo', 'pick-photo');
  await findElement('recrop');
}

export function defineAcceptanceTests(): void {
  test('check 1: a fresh install shows the empty state and Create', async () => {
    await launchApp();
    expect(await readText('empty-state')).toContain('अजून एकही बायोडाटा नाही');
    expect(await findElement('create')).toBeEnabled();
  });

  test("check 2: a name and Back give one card with today's date", async () => {
    await launchApp();
    await pressButtons('create');
    await typeText('field-name', SAMPLE_NAME);
    await pressButtons('back');
    expect(await readText('card')).toContain('८ जानेवारी २०२७');
    expect(listTexts('card')).toEqual([expect.stringContaining(SAMPLE_NAME)]);
  });

  test('check 3: English changes the labels and not the typed name', async () => {
    await launchAtForm(sample);
    await pressButtons('lang-en');
    expect(await readText('label-birthDate')).toBe('Date of Birth');
    expect(await readInputValue('field-name')).toBe(SAMPLE_NAME);
  });

  test('check 4: a custom field appears under Family', async () => {
    await launchAtForm(sample);
    await pressButtons('section-family', 'add-field-family');
    await typeText('label-input', 'Native village');
    await pressButtons('label-save');
    await typeText('field-custom', 'सेलू');
    await pressButtons('preview');
    expect(await readPreviewText()).toMatch(/कौटुंबिक माहिती.*Native village.*सेलू.*संपर्क/s);
  });

  test('check 5: a hidden income is absent from the preview', async () => {
    await launchAtForm(sample);
    await pressButtons('section-education', 'hide-income', 'preview');
    const text = await readPreviewText();
    expect(text).toContain('कनिष्ठ अभियंता');
    expect(text).not.toMatch(/उत्पन्न|८,४०,०००/);
  });

  test('check 6: the chosen header image and a custom line are at the top', async () => {
    await launchAtForm(sample);
    await pressButtons('tab-header', 'header-ambedkar2', 'line-custom');
    await typeText('custom-line', 'जय भीम');
    await pressButtons('preview');
    const emblemBox = await getPreviewPictureBox(PORTRAIT_DATA_URIS.ambedkar2);
    const lineBox = await getPreviewTextBox('जय भीम');
    const nameBox = await getPreviewTextBox(SAMPLE_NAME);
    expect(emblemBox!.y).toBeLessThan(lineBox!.y);
    expect(lineBox!.y).toBeLessThan(nameBox!.y);
  });

  test('check 7: another design changes the layout and no value', async () => {
    await launchAtPreview(sample);
    const nameBoxBefore = await getPreviewTextBox(SAMPLE_NAME);
    await pressButtons('edit', 'tab-design', `design-${DESIGNS[1]!.id}`, 'next');
    expect(await getPreviewTextBox(SAMPLE_NAME)).not.toEqual(nameBoxBefore);
    const text = await readPreviewText();
    const rows = toDocument(sample, SAMPLE_TODAY).sections.flatMap((section) => section.rows);
    expect(rows.filter(({ value }) => !text.includes(value))).toEqual([]);
  });

  test('check 8: without a name, Save PDF asks for one and creates no file', async () => {
    await launchApp();
    await pressButtons('create', 'preview', 'save-pdf');
    expect(await readText('problem')).toContain('वधू किंवा वराचे नाव लिहा');
    await pressButtons('dialog-close');
    await waitUntilIdle('save-pdf');
    expect(fakePhone.printToFileCalls).toEqual([]);
    expect(listSavedFiles()).toEqual([]);
  });

  test('check 9: a complete biodata saves as one A4 page with its photo and header', async () => {
    await launchAtForm(createSampleBiodata({ hasPhoto: false }));
    await addPhoto();
    await pressButtons('preview', 'save-pdf');
    const { pageSizesMm, text, images } = await readSavedPdf();
    expect(pageSizesMm).toEqual([[210, 297]]);
    expect(text).toContain(`॥ नमो बुद्धाय ॥ बौद्ध विवाह बायोडाटा ${SAMPLE_NAME}`);
    expect(images.map(({ widthPx, heightPx }) => (widthPx / heightPx).toFixed(2))).toEqual(['1.00', '0.75']);
  });

  test('check 10: offline, the studio needs internet, and crop and export still work', async () => {
    fakePhone.isInternetReachable = false;
    const studio = createInMemoryStudio(async (jpeg) => jpeg);
    await launchAtForm(createSampleBiodata({ hasPhoto: false }), { ...createPhoneHost(), studio });
    await addPhoto();
    expect(await findElement('studio-start')).toBeDisabled();
    expect(await readText('studio-unavailable')).toBe('इंटरनेट हवे');
    await pressButtons('preview', 'save-pdf');
    expect((await readSavedPdf()).images).toHaveLength(2);
  });

  test('check 11: after a studio photo, "Use original" shows the original again', async () => {
    const studioPhoto = await createQuadrantJpeg(900, 1200);
    await launchAtForm(sample, {
      ...createPhoneHost(),
      studio: createInMemoryStudio(async () => studioPhoto),
    });
    await pressButtons('tab-photo', 'studio-start', 'consent-agree');
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    await pressButtons('use-studio', 'preview');
    expect(await getPreviewPictureBox(toDataUri(studioPhoto))).not.toBeNull();

    await pressButtons('back', 'use-original', 'preview');
    expect(await getPreviewPictureBox(toDataUri(SAMPLE_PORTRAIT))).not.toBeNull();
    expect(await getPreviewPictureBox(toDataUri(studioPhoto))).toBeNull();
  });

  test('check 12: a deleted biodata and its photos are gone after a restart', async () => {
    await storeBiodatas(sample, createSampleBiodata({ id: 'other', title: 'सुमेध' }));
    await launchApp();
    fireEvent.press(screen.getByLabelText(`आणखी: ${SAMPLE_NAME}`));
    await pressButtons('card-delete', 'confirm-delete');
    await waitUntil(() => expect(listTexts('card')).toHaveLength(1));
    await restartApp();
    expect(listTexts('card')).toEqual([expect.stringContaining('सुमेध')]);
    expect((await createPhoneHost().photos.listUris()).sort()).toEqual([
      'other_cropped.jpg',
      'other_original.jpg',
    ]);
  });
}
