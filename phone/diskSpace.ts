import { Paths } from 'expo-file-system';

/** Photos and exports leave this much free, so that text can still be saved. */
const RESERVED_BYTES = 20 * 1024 * 1024;
const ANDROID_STORAGE_FULL_PATTERN = /ENOSPC|database or disk is full/;

class StorageFullError extends Error {
  override name = 'StorageFullError';
}

export function assertFreeSpace(byteCount = 0): void {
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (Paths.availableDiskSpace < requiredBytes)
    throw new StorageFullError(`${requiredBytes} bytes are required, ${Paths.availableDiskSpace} are free`);
}

export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof StorageFullError ||
    ANDROID_STORAGE_FULL_PATTERN.test(String(error)) ||
    // iOS localizes its error messages, and async-storage drops the error code.
    Paths.availableDiskSpace < RESERVED_BYTES
  );
}
