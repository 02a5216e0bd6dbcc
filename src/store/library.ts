// Adds biodatas to the family's list and removes them.
import { createBiodata } from '../biodata/createBiodata';
import { MAX_BIODATA_COUNT } from '../biodata/limits';
import type { Biodata } from '../biodata/model';
import { buildCopyTitle } from '../biodata/titles';
import { biodataDeleted, biodataStarted, saveSucceeded } from './biodatasSlice';
import { selectBiodatas } from './selectors';
import { readBundle, reassignBundle } from './storage/bundle';
import { removePendingEdits } from './storage/journal';
import { removeBiodata, writeBiodata } from './storage/repository';
import { abortStudioJob } from './studioSlice';
import type { AppThunk, RootState } from './types';

export class BiodataLimitError extends Error {
  constructor() {
    super(`The biodata count would exceed ${MAX_BIODATA_COUNT}`);
  }
}

export function assertCapacity(state: RootState, addedCount: number): void {
  if (selectBiodatas(state).length + addedCount > MAX_BIODATA_COUNT) throw new BiodataLimitError();
}

/** Starts an empty biodata, which is stored on its first edit. Returns its id. */
export function startBiodata(): AppThunk<string> {
  return (dispatch, getState, { device }) => {
    assertCapacity(getState(), 1);
    const biodata = createBiodata(device.createId, new Date().toISOString());
    dispatch(biodataStarted(biodata));
    return biodata.id;
  };
}

/** Stores `source` as a new biodata with its own photo files. Resolves to the new id. */
export function addBiodata(source: Biodata): AppThunk<Promise<string>> {
  return (dispatch, getState, services) =>
    services.records.runExclusive(async () => {
      assertCapacity(getState(), 1);
      const { createId } = services.device;
      const now = new Date().toISOString();
      const bundle = await readBundle(services.photos, { ...source, createdAt: now, updatedAt: now });
      const { biodata, files } = reassignBundle(bundle, createId(), createId);
      await writeBiodata(services, biodata, files, null);
      dispatch(saveSucceeded({ snapshot: biodata, stored: biodata }));
      return biodata.id;
    });
}

export function duplicateBiodata(source: Biodata): AppThunk<Promise<string>> {
  return (dispatch, getState) =>
    dispatch(addBiodata({ ...source, title: buildCopyTitle(source, selectBiodatas(getState())) }));
}

/** Removes the record, its photo files, its unsaved edits and all cached exports. */
export function deleteBiodata(id: string): AppThunk {
  return async (dispatch, _getState, services) => {
    dispatch(abortStudioJob(id));
    await services.records.runExclusive(async () => {
      removePendingEdits(services.journal, id);
      await removeBiodata(services, id);
      dispatch(biodataDeleted(id));
    });
    await services.files.clearCache().catch(services.monitor.reportError);
  };
}
