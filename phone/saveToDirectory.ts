// Saving through Android's Storage Access Framework, whose grant on a directory outlives the process.
import { Directory, File, Paths } from 'expo-file-system';
import type { OutputFile, SaveResult } from '../src/host';
import { isStorageFullError } from './diskSpace';
import { getErrorCode } from './errorCode';
import { deleteIfExists, writeOrDelete } from './fileSystem';
import { writeAtomically } from './temporaryFiles';

/** Android 11 and later refuse to grant Download or the storage root, so the picker opens here. */
const DOCUMENTS_URI = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

async function chooseDirectory(preferenceFile: File): Promise<Directory> {
  if (preferenceFile.exists) {
    const rememberedDirectory = new Directory(preferenceFile.textSync());
    if (rememberedDirectory.exists) return rememberedDirectory;
  }
  const directory = await Directory.pickDirectoryAsync(DOCUMENTS_URI);
  writeAtomically(preferenceFile, directory.uri);
  return directory;
}

/** A top-level directory's name starts with its volume, as in `primary:Documents`. */
function getDisplayName({ name }: Directory): string {
  return name.slice(name.indexOf(':') + 1);
}

export async function saveToDirectory(outputFiles: readonly OutputFile[]): Promise<SaveResult> {
  const preferenceFile = new File(Paths.document, 'save-directory-uri.txt');
  try {
    const directory = await chooseDirectory(preferenceFile);
    // `createFile` never overwrites: Android numbers a name that is taken.
    for (const { name, mimeType, bytes } of outputFiles)
      writeOrDelete(directory.createFile(name, mimeType), bytes);
    return { kind: 'saved', location: 'directory', directoryName: getDisplayName(directory) };
  } catch (error) {
    if (getErrorCode(error) === 'ERR_PICKER_CANCELLED') return { kind: 'cancelled' };
    // The directory may be read-only or on a full memory card, so the next save asks again.
    deleteIfExists(preferenceFile);
    if (isStorageFullError(error)) throw error;
    return { kind: 'unavailable' };
  }
}
