// The backup file: a ZIP of records and photos. docs/formats.md describes it.
import { buf as computeCrc32 } from 'crc-32';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import * as v from 'valibot';
import { MAX_BACKUP_MEGABYTES } from '../../biodata/limits';
import { listPhotoUris } from '../../biodata/photoUris';
import type { BiodataBundle } from '../storage/bundle';
import { restoreBiodata, serializeBiodata } from '../storage/record';

export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const FORMAT_NAME = 'buddhist-biodata-backup';
const FORMAT_VERSION = 1;
const MANIFEST_PATH = 'manifest.json';
const RECORD_DIRECTORY = 'biodatas/';
const PHOTO_DIRECTORY = 'photos/';

export type BackupProblem = 'not-a-backup' | 'damaged' | 'newer-version' | 'too-large';

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup refused: ${problem}`);
    this.problem = problem;
  }
}

const manifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.literal(FORMAT_NAME), version: v.number(), checksums: v.optional(v.unknown()) }),
);
const checksumsSchema = v.record(v.string(), v.number());

export function packBackup(bundles: readonly BiodataBundle[]): Uint8Array {
  const entries: Record<string, Uint8Array> = {};
  for (const { biodata, files } of bundles) {
    entries[`${RECORD_DIRECTORY}${biodata.id}.json`] = strToU8(serializeBiodata(biodata));
    for (const [uri, jpeg] of files) entries[PHOTO_DIRECTORY + uri] = jpeg;
  }
  // fflate does not verify a ZIP's own checksums when reading, so the manifest carries them.
  const checksums = Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [path, computeCrc32(bytes)]),
  );
  const manifest = strToU8(JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, checksums }));
  const archive = zipSync({ [MANIFEST_PATH]: manifest, ...entries }, { level: 0 });
  if (archive.length > MAX_BACKUP_BYTES) throw new BackupError('too-large');
  return archive;
}

function extractEntries(archive: Uint8Array, isExpected: (path: string) => boolean): Unzipped {
  let extractedBytes = 0;
  try {
    return unzipSync(archive, {
      filter({ name, size, originalSize }) {
        if (!isExpected(name)) return false;
        extractedBytes += Math.max(size, originalSize);
        if (extractedBytes > MAX_BACKUP_BYTES) throw new BackupError('too-large');
        return true;
      },
    });
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged');
  }
}

/** `root` is the manifest's directory: computers unpack a ZIP into a directory, and zip it again with it. */
function readManifest(archive: Uint8Array): { root: string; checksums: Map<string, number> } {
  const hasZipSignature = archive[0] === 0x50 && archive[1] === 0x4b;
  if (!hasZipSignature) throw new BackupError('not-a-backup');
  const candidates = extractEntries(archive, (path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  const [manifestPath = '', manifestBytes] = Object.entries(candidates)[0] ?? [];
  const manifest = v.safeParse(manifestSchema, manifestBytes && strFromU8(manifestBytes));
  if (!manifest.success) throw new BackupError('not-a-backup');
  const { version, checksums } = manifest.output;
  if (version > FORMAT_VERSION) throw new BackupError('newer-version');
  if (!v.is(checksumsSchema, checksums)) throw new BackupError('damaged');
  return {
    root: manifestPath.slice(0, -MANIFEST_PATH.length),
    checksums: new Map(Object.entries(checksums)),
  };
}

/** Returns every biodata of a backup, or throws `BackupError` if any part of it is invalid. */
export function unpackBackup(archive: Uint8Array): BiodataBundle[] {
  const { root, checksums } = readManifest(archive);
  const entries = extractEntries(archive, (path) => checksums.has(path.slice(root.length)));

  function readEntry(path: string): Uint8Array {
    const bytes = entries[root + path];
    if (!bytes || computeCrc32(bytes) !== checksums.get(path)) throw new BackupError('damaged');
    return bytes;
  }

  return [...checksums.keys()]
    .filter((path) => !path.startsWith(PHOTO_DIRECTORY))
    .map((path) => {
      const restored = restoreBiodata(strFromU8(readEntry(path)));
      if (restored.status !== 'ok') throw new BackupError(restored.status);
      const { biodata } = restored;
      return {
        biodata,
        files: new Map(listPhotoUris(biodata).map((uri) => [uri, readEntry(PHOTO_DIRECTORY + uri)])),
      };
    });
}
