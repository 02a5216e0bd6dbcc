import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Biodata, Field, StudioJob } from '../biodata/model';
import { hasUnsavedEdits, type SaveFailure } from './biodatasSlice';
import type { RootState } from './types';

export function selectBiodata(state: RootState, id: string): Biodata | undefined {
  return state.biodatas.entries[id]?.edited;
}

/** Every stored or edited biodata, newest first. */
export const selectBiodatas = createSelector(
  (state: RootState) => state.biodatas.entries,
  (entries): Biodata[] =>
    Object.values(entries)
      .filter((entry) => entry.isStored || hasUnsavedEdits(entry))
      .map((entry) => entry.edited)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);

const indexFields = weakMapMemoize((fields: Field[]) => new Map(fields.map((field) => [field.id, field])));

export function selectField(state: RootState, biodataId: string, fieldId: string): Field | undefined {
  const biodata = selectBiodata(state, biodataId);
  return biodata && indexFields(biodata.fields).get(fieldId);
}

export function selectUnsavedIds(state: RootState): string[] {
  return Object.values(state.biodatas.entries)
    .filter(hasUnsavedEdits)
    .map(({ edited }) => edited.id);
}

export function selectIsSaved(state: RootState, id: string): boolean {
  const entry = state.biodatas.entries[id];
  return entry !== undefined && entry.isStored && !hasUnsavedEdits(entry);
}

export function selectSaveFailure(state: RootState): SaveFailure | null {
  return Object.values(state.biodatas.entries).find((entry) => entry.saveFailure)?.saveFailure ?? null;
}

/** A stored job that is unfinished and not running here was interrupted by a restart. */
export const selectStudioJob = createSelector(
  (state: RootState, id: string) => state.studioJobs[id],
  (state: RootState, id: string) => selectBiodata(state, id)?.photo?.studioJob ?? null,
  (runningJob, storedJob): StudioJob | null => {
    if (runningJob) return runningJob;
    const isUnfinished = storedJob?.state === 'uploading' || storedJob?.state === 'processing';
    return isUnfinished ? { ...storedJob, state: 'failed', errorCode: 'interrupted' } : storedJob;
  },
);
