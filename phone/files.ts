import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileExchange, OpenFileResult, OutputFile, SaveResult, ShareResult } from '../src/host';
import { assertFreeSpace } from './diskSpace';
import { deleteIfExists } from './fileSystem';
import { saveToDirectory } from './saveToDirectory';
import { saveToGallery } from './saveToGallery';
import { deleteTemporaryFiles, writeTemporaryFile } from './temporaryFiles';

const UTI_BY_MIME_TYPE: Record<string, string> = {
  'application/msword': 'com.microsoft.word.doc',
  'application/pdf': 'com.adobe.pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'org.openxmlformats.wordprocessingml.document',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
};

async function shareFile({ name, mimeType, bytes }: OutputFile): Promise<ShareResult> {
  assertFreeSpace(bytes.byteLength);
  // The receiving app may read the file after the share sheet closes, so it stays until `clearCache`.
  const file = writeTemporaryFile('share', name, bytes);
  await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  return 'opened';
}

async function shareText(text: string): Promise<ShareResult> {
  await Share.share({ message: text });
  return 'opened';
}

async function saveFiles(outputFiles: readonly OutputFile[]): Promise<SaveResult> {
  assertFreeSpace(outputFiles.reduce((total, { bytes }) => total + bytes.byteLength, 0));
  const areJpegs = outputFiles.every(({ mimeType }) => mimeType === 'image/jpeg');
  return areJpegs ? saveToGallery(outputFiles) : saveToDirectory(outputFiles);
}

async function openFile(maxBytes: number): Promise<OpenFileResult> {
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (!file) return { kind: 'cancelled' };
  try {
    return file.size > maxBytes ? { kind: 'too-large' } : { kind: 'opened', bytes: await file.bytes() };
  } finally {
    // iOS returns a temporary copy. Android returns the user's own file.
    if (Platform.OS === 'ios') deleteIfExists(file);
  }
}

// A call that arrives while the same action is running is a double tap, and is ignored.
const saveMutex = new Mutex();
const shareMutex = new Mutex();

export const files: FileExchange = {
  saveFiles: async (outputFiles) =>
    saveMutex.isLocked() ? { kind: 'cancelled' } : saveMutex.runExclusive(() => saveFiles(outputFiles)),
  shareFile: async (file) =>
    shareMutex.isLocked() ? 'opened' : shareMutex.runExclusive(() => shareFile(file)),
  shareText,
  openFile,
  clearCache: async () => deleteTemporaryFiles(),
};
