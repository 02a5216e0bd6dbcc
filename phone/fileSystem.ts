import type { Directory, File } from 'expo-file-system';

export function listFileNames(directory: Directory): string[] {
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Leaves no partial file if the write fails. */
export function writeOrDelete(file: File, content: string | Uint8Array): void {
  try {
    file.write(content);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}
