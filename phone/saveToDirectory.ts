import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { OutputFile, SaveResult } from '../src/host';
import { isStorageFullError } from './diskSpace';
import { getErrorCode } from './errorCode';
import { deleteIfExists, writeOrDelete } from './fileSystem';
import { writeAtomically } from './temporaryFiles';

/** Android 11 and later refuse to grant Download or the storage root, so the picker opens here. */
const ANDROID_DOCUMENTS_URI = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';
const CANCELLED_ERROR_CODE = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';

/** Android's grant on a directory outlives the process, so it is remembered. The grant on iOS does not. */
async function chooseDirectory(preferenceFile: File): Promise<Directory> {
  if (Platform.OS === 'ios') return Directory.pickDirectoryAsync();
  if (preferenceFile.exists) {
    const rememberedDirectory = new Directory(preferenceFile.textSync());
    if (rememberedDirectory.exists) return rememberedDirectory;
  }
  const directory = await Directory.pickDirectoryAsync(ANDROID_DOCUMENTS_URI);
  writeAtomically(preferenceFile, directory.uri);
  return directory;
}

/** Numbers `name` if it is taken. Android's `createFile` does that itself, and that of iOS throws. */
function createNewFile(directory: Directory, { name, mimeType }: OutputFile): File {
  let unusedName = name;
  if (Platform.OS === 'ios') {
    for (let number = 1; new File(directory, unusedName).exists; number += 1)
      unusedName = name.replace(/(\.\w+)?$/, ` (${number})$1`);
  }
  return directory.createFile(unusedName, mimeType);
}

/** On Android, a top-level directory's name starts with its volume, as in `primary:Documents`. */
function getDisplayName({ name }: Directory): string {
  return name.slice(name.indexOf(':') + 1);
}

export async function saveToDirectory(outputFiles: readonly OutputFile[]): Promise<SaveResult> {
  const preferenceFile = new File(Paths.document, 'save-directory-uri.txt');
  try {
    const directory = await chooseDirectory(preferenceFile);
    for (const file of outputFiles) writeOrDelete(createNewFile(directory, file), file.bytes);
    return { kind: 'saved', location: 'directory', directoryName: getDisplayName(directory) };
  } catch (error) {
    if (getErrorCode(error) === CANCELLED_ERROR_CODE) return { kind: 'cancelled' };
    // The directory may be read-only or on a full memory card, so the next save asks again.
    deleteIfExists(preferenceFile);
    if (isStorageFullError(error)) throw error;
    return { kind: 'unavailable' };
  }
}
