// The storage half of a Host, in memory, with faults that a test injects at each write.
import type { StoreHost } from '../../src/store/types';

/** `fail` rejects the write. A kill ends the process just before or just after the write lands. */
export type Fault = 'none' | 'fail' | 'kill-before' | 'kill-after';

export class StorageFullError extends Error {}

/** What survives a restart, and what two browser tabs share. */
export function createDisk() {
  return {
    records: new Map<string, string>(),
    journal: new Map<string, string>(),
    photos: new Map<string, Uint8Array>(),
    lock: Promise.resolve() as Promise<unknown>,
    idCount: 0,
  };
}

export function createMemoryHost(disk = createDisk(), getFault: () => Fault = () => 'none') {
  let isKilled = false;
  let suspendListener = () => {};
  let changeListener = (_key: string) => {};

  function applyWrite(write: () => void) {
    if (isKilled) throw new Error('The process was killed');
    const fault = getFault();
    if (fault === 'none' || fault === 'kill-after') write();
    isKilled = fault.startsWith('kill');
    if (isKilled) throw new Error('The process was killed');
    if (fault === 'fail') throw new StorageFullError();
  }

  const host = {
    records: {
      listKeys: async () => [...disk.records.keys()],
      read: async (key) => disk.records.get(key) ?? null,
      write: async (key, text) => applyWrite(() => disk.records.set(key, text)),
      remove: async (key) => applyWrite(() => disk.records.delete(key)),
      runExclusive(task) {
        const result = disk.lock.then(task);
        disk.lock = result.catch(() => {});
        return result;
      },
      onExternalChange(listener) {
        changeListener = listener;
      },
    },
    journal: {
      listKeys: () => [...disk.journal.keys()],
      read: (key) => disk.journal.get(key) ?? null,
      write: (key, text) => applyWrite(() => disk.journal.set(key, text)),
      remove: (key) => applyWrite(() => disk.journal.delete(key)),
    },
    photos: {
      listUris: async () => [...disk.photos.keys()],
      read: async (uri) => disk.photos.get(uri) ?? null,
      write: async (uri, jpeg) => applyWrite(() => disk.photos.set(uri, jpeg)),
      remove: async (uri) => applyWrite(() => disk.photos.delete(uri)),
    },
    files: { clearCache: async () => {} },
    device: {
      createId: () => `id-${disk.idCount++}-x`,
      isStorageFullError: (error) => error instanceof StorageFullError,
      onSuspend(listener) {
        suspendListener = listener;
      },
    },
    monitor: { startReporting() {}, reportError() {}, traceTask: (_name, task) => task() },
    studio: null,
  } as StoreHost;

  return {
    host,
    disk,
    isKilled: () => isKilled,
    suspendApp: () => suspendListener(),
    notifyChange: (key: string) => changeListener(key),
  };
}
