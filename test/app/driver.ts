import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import type { Biodata } from '../../src/biodata/model';
import { listPhotoUris } from '../../src/biodata/photoUris';
import { serializeBiodata } from '../../src/store/storage/record';
import { overrideOnline } from '../support/network';
import { SAMPLE_PORTRAIT_PATH } from '../support/sampleBiodata';

export type Driver = ReturnType<typeof createDriver>;

/** For each file extension, the buttons that save such a file from Preview. */
export const SAVE_TEST_IDS = {
  pdf: ['save-pdf'],
  jpg: ['save-jpg'],
  docx: ['save-word', 'save-docx'],
  doc: ['save-word', 'save-doc'],
};

/** Runs in the page: stores `entries` in one of the app's databases, and returns all of its keys. */
async function accessStore([storeName, entries, jpegBase64]: [string, [string, string?][], string?]) {
  const request = indexedDB.open(`biodata-${storeName}`);
  request.onupgradeneeded = () => request.result.createObjectStore(storeName);
  await new Promise((resolve) => (request.onsuccess = resolve));
  const jpeg = Uint8Array.from(atob(jpegBase64 ?? ''), (character) => character.charCodeAt(0));
  const store = request.result.transaction(storeName, 'readwrite').objectStore(storeName);
  for (const [key, text] of entries) store.put(text ?? jpeg, key);
  const keysRequest = store.getAllKeys();
  await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  request.result.close();
  return keysRequest.result;
}

/** Runs in the page. */
async function deleteStoredData() {
  localStorage.clear();
  for (const { name } of await indexedDB.databases())
    await new Promise((resolve) => (indexedDB.deleteDatabase(name!).onsuccess = resolve));
}

/** A user's gestures, and direct access to storage for arranging a test. */
export function createDriver(page: Page, origin: string) {
  const getElement = (testId: string) => page.getByTestId(testId).filter({ visible: true });

  async function pressButtons(...testIds: string[]) {
    for (const testId of testIds) await getElement(testId).click();
  }

  /** Opens a document that has the app's origin and runs no script. */
  async function openStaticDocument() {
    const url = `${origin}/generated/favicon.png`;
    if (page.url() !== url) await page.goto(url);
  }

  async function seedStorage(
    biodatas: Biodata[],
    rawRecords: Record<string, string> = {},
    jpeg = readFileSync(SAMPLE_PORTRAIT_PATH),
  ) {
    await openStaticDocument();
    const records = biodatas.map((biodata) => [`biodata/${biodata.id}`, serializeBiodata(biodata)]);
    await page.evaluate(accessStore, ['records', [...records, ...Object.entries(rawRecords)]]);
    await page.evaluate(accessStore, [
      'photos',
      biodatas.flatMap(listPhotoUris).map((uri) => [uri]),
      jpeg.toString('base64'),
    ]);
  }

  async function chooseFile(testId: string, buffer: Buffer, name = 'photo.jpg') {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButtons(testId)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  return {
    page,
    getElement,
    pressButtons,
    seedStorage,
    chooseFile,
    /** The pages in the visible sheet. */
    sheetPages: getElement('page-shown').frameLocator('iframe').locator('.page').filter({ visible: true }),
    listPhotoFiles: () => page.evaluate(accessStore, ['photos', []]),

    async clearStorage() {
      await openStaticDocument();
      await page.evaluate(deleteStoredData);
    },

    async openApp(path = '/', ...biodatas: Biodata[]) {
      if (biodatas.length > 0) await seedStorage(biodatas);
      await page.goto(origin + path);
    },

    async addPhoto(jpeg = readFileSync(SAMPLE_PORTRAIT_PATH)) {
      await chooseFile('pick-photo', jpeg);
      await pressButtons('crop-done');
      await getElement('recrop').waitFor();
    },

    async downloadFile(...testIds: string[]) {
      const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(...testIds)]);
      return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },

    setOnline: async (isOnline: boolean) =>
      overrideOnline(await page.context().newCDPSession(page), isOnline),
  };
}
