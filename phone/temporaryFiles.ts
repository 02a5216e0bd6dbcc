import { Directory, File, Paths } from 'expo-file-system';
import { createParentDirectory, deleteIfExists, writeOrDelete } from './fileSystem';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** The app's own, then those of expo-print and expo-image-manipulator. */
const CACHE_DIRECTORY_NAMES = [TEMPORARY_DIRECTORY_NAME, 'Print', 'ImageManipulator'];

/** Each purpose has a directory, so saving a JPEG does not delete a shared copy of the same name. */
type Purpose = 'crop' | 'gallery' | 'share' | 'staging';

export function writeTemporaryFile(purpose: Purpose, name: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, purpose, name);
  createParentDirectory(file);
  writeOrDelete(file, content);
  return file;
}

/** Writes a temporary file and renames it, so `destination` never holds a part of `content`. */
export function writeAtomically(destination: File, content: string | Uint8Array): void {
  createParentDirectory(destination);
  writeTemporaryFile('staging', destination.name, content).moveSync(destination, { overwrite: true });
}

export function deleteTemporaryFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
