import { toLocalIsoDate } from '../../biodata/dates';
import type { Biodata } from '../../biodata/model';
import { buildCopyTitle } from '../../biodata/titles';
import type { OutputFile } from '../../host';
import { recordsRead } from '../biodatasSlice';
import { assertCapacity } from '../library';
import { selectBiodatas } from '../selectors';
import { readBundle, reassignBundle } from '../storage/bundle';
import { listBiodataIds, writeBiodata } from '../storage/repository';
import type { AppThunk } from '../types';
import { packBackup, unpackBackup } from './archive';

export { BackupError, MAX_BACKUP_BYTES, type BackupProblem } from './archive';

export interface RestoreSummary {
  addedCount: number;
  /** Biodatas that the device already has in the same version. */
  skippedCount: number;
}

/** Includes unsaved edits, so that a backup is a way out when saving fails. */
export function createBackup(): AppThunk<Promise<OutputFile>> {
  return async (_dispatch, getState, { records, photos }) => {
    const bundles = await records.runExclusive(() =>
      Promise.all(selectBiodatas(getState()).map((biodata) => readBundle(photos, biodata))),
    );
    return {
      name: `biodata-backup-${toLocalIsoDate(new Date())}.zip`,
      mimeType: 'application/zip',
      bytes: packBackup(bundles),
    };
  };
}

/** Identifies one version of a biodata, also after it was restored as a copy under another id. */
function buildVersionKey({ createdAt, updatedAt, fields }: Biodata): string {
  return JSON.stringify([createdAt, updatedAt, fields.map(({ id, value }) => [id, value])]);
}

/** Only adds: a biodata that the device has in another version is restored as a numbered copy. */
export function restoreBackup(archive: Uint8Array): AppThunk<Promise<RestoreSummary>> {
  return (dispatch, getState, services) =>
    services.records.runExclusive(async () => {
      const bundles = unpackBackup(archive);
      const existing = selectBiodatas(getState());
      const existingVersions = new Set(existing.map(buildVersionKey));
      const newBundles = bundles.filter(({ biodata }) => !existingVersions.has(buildVersionKey(biodata)));
      assertCapacity(getState(), newBundles.length);

      const { createId } = services.device;
      const usedIds = new Set([...(await listBiodataIds(services.records)), ...existing.map(({ id }) => id)]);
      const added: Biodata[] = [];
      try {
        for (const bundle of newBundles) {
          const isCopy = usedIds.has(bundle.biodata.id);
          const { biodata, files } = reassignBundle(
            bundle,
            isCopy ? createId() : bundle.biodata.id,
            createId,
          );
          const titled = isCopy
            ? { ...biodata, title: buildCopyTitle(biodata, [...existing, ...added]) }
            : biodata;
          await writeBiodata(services, titled, files, null);
          usedIds.add(titled.id);
          added.push(titled);
        }
      } finally {
        dispatch(
          recordsRead(added.map((biodata) => ({ id: biodata.id, result: { status: 'ok', biodata } }))),
        );
      }
      return { addedCount: added.length, skippedCount: bundles.length - added.length };
    });
}
