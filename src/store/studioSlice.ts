import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StudioJob } from '../biodata/model';
import type { AppThunk } from './types';

/** The studio jobs started by this run of the app, by biodata id. */
const initialState: Record<string, StudioJob> = {};

export const studioSlice = createSlice({
  name: 'studioJobs',
  initialState,
  reducers: {
    studioJobChanged(state, { payload }: PayloadAction<{ biodataId: string; job: StudioJob }>) {
      state[payload.biodataId] = payload.job;
    },
    studioJobCleared(state, { payload: biodataId }: PayloadAction<string>) {
      delete state[biodataId];
    },
  },
});

export const { studioJobChanged, studioJobCleared } = studioSlice.actions;

/** Stops the running job of a biodata, if there is one. Its result is never attached. */
export function abortStudioJob(biodataId: string): AppThunk<void> {
  return (dispatch, _getState, { studioControllers }) => {
    studioControllers.get(biodataId)?.abort();
    studioControllers.delete(biodataId);
    dispatch(studioJobCleared(biodataId));
  };
}
