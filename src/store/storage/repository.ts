// Reads and writes biodata records with their photo files. Callers of the functions that write hold `runExclusive`.
import pTimeout, { TimeoutError } from 'p-timeout';
import type { Biodata } from '../../biodata/model';
import { getPhotoOwnerId, listPhotoUris } from '../../biodata/photoUris';
import type { Host, RecordStore } from '../../host';
import { restoreBiodata, serializeBiodata, type Restored } from './record';

const KEY_PREFIX = 'biodata/';
const READ_TIMEOUT_MS = 10_000;

export type ReadResult = Restored | { status: 'missing' | 'slow' };
export type UnreadableReason = Exclude<ReadResult['status'], 'ok' | 'missing'>;
/** JPEG bytes by URI. */
export type PhotoFiles = ReadonlyMap<string, Uint8Array>;
type Stores = Pick<Host, 'records' | 'photos' | 'monitor'>;

function buildRecordKey(biodataId: string): string {
  return KEY_PREFIX + biodataId;
}

/** Returns the biodata id in a record key, or `null` for any other key. */
export function parseRecordKey(key: string): string | null {
  return key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : null;
}

export async function listBiodataIds(records: RecordStore): Promise<string[]> {
  const keys = await pTimeout(records.listKeys(), { milliseconds: READ_TIMEOUT_MS });
  return keys.flatMap((key) => parseRecordKey(key) ?? []);
}

/** Never rejects. */
export async function readBiodata(
  records: RecordStore,
  id: string,
  timeoutMs = READ_TIMEOUT_MS,
): Promise<ReadResult> {
  try {
    const text = await pTimeout(records.read(buildRecordKey(id)), { milliseconds: timeoutMs });
    if (text === null) return { status: 'missing' };
    const restored = restoreBiodata(text);
    return restored.status === 'ok' && restored.biodata.id !== id ? { status: 'damaged' } : restored;
  } catch (error) {
    return { status: error instanceof TimeoutError ? 'slow' : 'damaged' };
  }
}

/**
 * Removes each of `uris` that its owner's record does not refer to. The files of an unreadable record stay.
 * Never rejects: a file that cannot be removed now is removed on the next start.
 */
export async function removeOrphanedPhotos(
  { records, photos, monitor }: Stores,
  uris: readonly string[],
): Promise<void> {
  for (const uri of uris) {
    const owner = await readBiodata(records, getPhotoOwnerId(uri));
    const isOrphaned =
      owner.status === 'ok' ? !listPhotoUris(owner.biodata).includes(uri) : owner.status === 'missing';
    if (isOrphaned) await photos.remove(uri).catch(monitor.reportError);
  }
}

/** Writes `newFiles`, then the record, and only then removes the files that `previous` alone refers to. */
export async function writeBiodata(
  stores: Stores,
  biodata: Biodata,
  newFiles: PhotoFiles,
  previous: Biodata | null,
): Promise<void> {
  const referencedUris = listPhotoUris(biodata);
  try {
    for (const [uri, jpeg] of newFiles) {
      if (referencedUris.includes(uri)) await stores.photos.write(uri, jpeg);
    }
    await stores.records.write(buildRecordKey(biodata.id), serializeBiodata(biodata));
  } catch (error) {
    await removeOrphanedPhotos(stores, [...newFiles.keys()]);
    throw error;
  }
  const previousUris = previous ? listPhotoUris(previous) : [];
  await removeOrphanedPhotos(
    stores,
    previousUris.filter((uri) => !referencedUris.includes(uri)),
  );
}

export async function removeBiodata(stores: Stores, id: string): Promise<void> {
  const ownedUris = (await stores.photos.listUris()).filter((uri) => getPhotoOwnerId(uri) === id);
  await stores.records.remove(buildRecordKey(id));
  await removeOrphanedPhotos(stores, ownedUris);
}
