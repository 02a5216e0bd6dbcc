import { getPhotoOwnerId, listPhotoUris } from '../biodata/photoUris';
import { editsRecovered, loadFinished, recordsRead } from './biodatasSlice';
import { flushEdits, journalUnsavedEdits } from './saving';
import { selectBiodatas } from './selectors';
import { loadSettings } from './settings';
import { readPendingEdit } from './storage/journal';
import { listBiodataIds, readBiodata, removeOrphanedPhotos } from './storage/repository';
import type { AppThunk } from './types';

/** Home opens without a record that takes longer than this, and adds it when it arrives. */
const FIRST_READ_TIMEOUT_MS = 2_000;

/** Reads a record that another browser tab changed. */
export function refreshBiodata(id: string): AppThunk {
  return (dispatch, _getState, { records }) =>
    records.runExclusive(async () => {
      dispatch(recordsRead([{ id, result: await readBiodata(records, id) }]));
    });
}

/** Reads the records that are not in memory. It takes no lock, so a slow record delays no save. */
function readAbsentRecords(timeoutMs?: number): AppThunk {
  return async (dispatch, getState, { records }) => {
    const isAbsent = (id: string): boolean => !getState().biodatas.entries[id];
    const ids = (await listBiodataIds(records)).filter(isAbsent);
    const results = await Promise.all(
      ids.map(async (id) => ({ id, result: await readBiodata(records, id, timeoutMs) })),
    );
    dispatch(recordsRead(results.filter(({ id }) => isAbsent(id))));
  };
}

/** Takes over the unsaved edits that other instances left in the journal. */
function recoverEdits(): AppThunk<void> {
  return (dispatch, getState, { journal, instanceId, monitor }) => {
    try {
      for (const key of journal.listKeys().filter((candidate) => !candidate.startsWith(instanceId))) {
        const pending = readPendingEdit(journal, key);
        if (!pending || getState().biodatas.unreadable[pending.edited.id]) continue;
        dispatch(editsRecovered(pending));
        if (dispatch(journalUnsavedEdits())) journal.remove(key);
      }
    } catch (error) {
      monitor.reportError(error);
    }
  };
}

/** Loads what is not loaded yet. Never rejects. */
export function loadBiodatas(timeoutMs?: number): AppThunk {
  return async (dispatch, _getState, { monitor }) => {
    try {
      await monitor.traceTask('store.load', () => dispatch(readAbsentRecords(timeoutMs)));
    } catch (error) {
      monitor.reportError(error);
      dispatch(loadFinished('failed'));
      return;
    }
    dispatch(recoverEdits());
    dispatch(loadFinished('ready'));
    await dispatch(flushEdits());
  };
}

/** Removes the files left by a process that ended between a photo's write and its record's. */
function removeUnreferencedPhotos(): AppThunk {
  return async (_dispatch, getState, services) => {
    const referencedUris = new Set(selectBiodatas(getState()).flatMap(listPhotoUris));
    const { unreadable } = getState().biodatas;
    const candidateUris = (await services.photos.listUris()).filter(
      (uri) => !referencedUris.has(uri) && !unreadable[getPhotoOwnerId(uri)],
    );
    await services.records.runExclusive(() => removeOrphanedPhotos(services, candidateUris));
  };
}

export function initializeStore(): AppThunk {
  return async (dispatch, getState, { files, monitor }) => {
    await dispatch(loadSettings());
    await Promise.all([
      dispatch(loadBiodatas(FIRST_READ_TIMEOUT_MS)),
      files.clearCache().catch(monitor.reportError),
    ]);
    if (Object.values(getState().biodatas.unreadable).includes('slow')) await dispatch(loadBiodatas());
    await dispatch(removeUnreferencedPhotos()).catch(monitor.reportError);
  };
}
