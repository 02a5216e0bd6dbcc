// Reads what the app produced: the page in the preview's WebView, and the exported files.
import { callChromium } from '../chromium/client';
import { fakePhone, type NamedFile } from '../fakes/fakePhone';
import { findElement } from './gestures';
import { waitUntil } from './waitUntil';

async function findPreviewId(): Promise<string> {
  await findElement('page-shown');
  return (await findElement('web-view')).props.nativeID;
}

export async function readPreviewText() {
  return callChromium('readSheetText', await findPreviewId());
}

export async function getPreviewTextBox(text: string) {
  return callChromium('getTextBox', await findPreviewId(), text);
}

/** Resolves to `null` if the preview does not show the picture in `dataUri`. */
export async function getPreviewPictureBox(dataUri: string) {
  return callChromium('getPictureBox', await findPreviewId(), dataUri);
}

export function listSavedFiles(): NamedFile[] {
  return fakePhone.listPickedDirectoryFiles();
}

async function readFirstPdf(listFiles: () => NamedFile[]) {
  const { bytes } = await waitUntil(() => {
    const [file] = listFiles();
    if (!file) throw new Error('No file was exported');
    return file;
  });
  return callChromium('readPdf', bytes);
}

export const readSavedPdf = () => readFirstPdf(listSavedFiles);
export const readSharedPdf = () => readFirstPdf(() => fakePhone.sharedFiles);
