import pTimeout from 'p-timeout';
import { mergeBiodata } from '../biodata/merge';
import type { Biodata } from '../biodata/model';
import { biodataEdited, hasUnsavedEdits, saveFailed, saveSucceeded } from './biodatasSlice';
import type { Edit } from './edits';
import { selectUnsavedIds } from './selectors';
import { buildJournalKey, writePendingEdit } from './storage/journal';
import { readBiodata, writeBiodata, type PhotoFiles } from './storage/repository';
import type { AppThunk } from './types';

/** A save that hangs for this long is shown as failed. If it finishes later, that clears the failure. */
const SAVE_TIMEOUT_MS = 15_000;

/** A change to picture references. Unlike an `Edit`, it takes effect only once it and its files are stored. */
export interface PictureChange {
  apply(biodata: Biodata): Biodata;
  newFiles?: PhotoFiles;
}

export function editBiodata(id: string, edit: Edit): AppThunk<void> {
  return (dispatch) => {
    dispatch(biodataEdited({ id, edit, at: new Date().toISOString() }));
  };
}

/** Merges the unsaved edits of `id` into its stored record. Rejects rather than overwrite an unreadable one. */
export function saveBiodata(id: string, pictureChange?: PictureChange): AppThunk {
  return (dispatch, getState, services) =>
    services.records.runExclusive(async () => {
      const entry = getState().biodatas.entries[id];
      if (!entry || (!hasUnsavedEdits(entry) && !pictureChange)) return;

      const result = await readBiodata(services.records, id);
      if (result.status !== 'ok' && result.status !== 'missing') {
        throw new Error(`Refusing to overwrite a record with status ${result.status}`);
      }
      const previous = result.status === 'ok' ? result.biodata : null;
      const merged = mergeBiodata(entry.base, entry.edited, previous);
      const stored = pictureChange ? pictureChange.apply(merged) : merged;
      await writeBiodata(services, stored, pictureChange?.newFiles ?? new Map(), previous);

      // The entry must be gone before the save is confirmed, or a restart would replay it over this save.
      services.journal.remove(buildJournalKey(services.instanceId, id));
      dispatch(saveSucceeded({ snapshot: entry.edited, stored }));
      dispatch(journalUnsavedEdits());
    });
}

/** Synchronously writes all unsaved edits to the journal. Returns whether that succeeded. */
export function journalUnsavedEdits(): AppThunk<boolean> {
  return (_dispatch, getState, { journal, instanceId, monitor }) => {
    try {
      for (const entry of Object.values(getState().biodatas.entries).filter(hasUnsavedEdits)) {
        writePendingEdit(journal, buildJournalKey(instanceId, entry.edited.id), entry);
      }
      return true;
    } catch (error) {
      // The edits stay in memory, and a failed save shows its own notice.
      monitor.reportError(error);
      return false;
    }
  };
}

/** Saves every biodata with unsaved edits. Never rejects: a failure stays in the state until a retry works. */
export function flushEdits(): AppThunk {
  return async (dispatch, getState, { device, monitor }) => {
    for (const id of selectUnsavedIds(getState())) {
      try {
        await pTimeout(dispatch(saveBiodata(id)), { milliseconds: SAVE_TIMEOUT_MS });
      } catch (error) {
        monitor.reportError(error);
        dispatch(journalUnsavedEdits());
        dispatch(saveFailed({ id, failure: device.isStorageFullError(error) ? 'storage-full' : 'unknown' }));
      }
    }
  };
}
