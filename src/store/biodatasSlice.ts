import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { mergeBiodata } from '../biodata/merge';
import type { Biodata } from '../biodata/model';
import { applyEdit, type Edit } from './edits';
import type { PendingEdit } from './storage/journal';
import type { ReadResult, UnreadableReason } from './storage/repository';

export type SaveFailure = 'storage-full' | 'unknown';

/** `base` is the version that the edits started from. There are unsaved edits while `edited !== base`. */
export interface BiodataEntry extends PendingEdit {
  /** False until the first save. An untouched new biodata is never stored or listed. */
  isStored: boolean;
  saveFailure: SaveFailure | null;
}

interface BiodatasState {
  loadStatus: 'loading' | 'ready' | 'failed';
  entries: Record<string, BiodataEntry>;
  unreadable: Record<string, UnreadableReason>;
}

const initialState: BiodatasState = { loadStatus: 'loading', entries: {}, unreadable: {} };

export function hasUnsavedEdits({ base, edited }: PendingEdit): boolean {
  return edited !== base;
}

/** Returns the entry as plain data, since Immer's proxies cannot be compared by identity. */
function getEntry(state: BiodatasState, id: string): BiodataEntry | undefined {
  const draft = state.entries[id];
  return draft && current(draft);
}

/** Returns the entry for `stored`, with any edits in `pending` applied on top. */
function rebaseEdits(pending: PendingEdit | undefined, stored: Biodata): BiodataEntry {
  const edited =
    pending && hasUnsavedEdits(pending) ? mergeBiodata(pending.base, pending.edited, stored) : stored;
  return { base: stored, edited, isStored: true, saveFailure: null };
}

function applyReadResult(state: BiodatasState, id: string, result: ReadResult): void {
  const entry = getEntry(state, id);
  delete state.unreadable[id];
  if (result.status === 'ok') {
    state.entries[id] = rebaseEdits(entry, result.biodata);
    return;
  }
  if (result.status !== 'missing') state.unreadable[id] = result.status;
  if (entry && !hasUnsavedEdits(entry)) delete state.entries[id];
}

export const biodatasSlice = createSlice({
  name: 'biodatas',
  initialState,
  reducers: {
    loadFinished(state, { payload }: PayloadAction<'ready' | 'failed'>) {
      state.loadStatus = payload;
    },
    recordsRead(state, { payload }: PayloadAction<{ id: string; result: ReadResult }[]>) {
      for (const { id, result } of payload) applyReadResult(state, id, result);
    },
    editsRecovered(state, { payload: { base, edited } }: PayloadAction<PendingEdit>) {
      const entry = getEntry(state, edited.id);
      const recovered = mergeBiodata(base, edited, entry?.edited ?? null);
      state.entries[edited.id] = { base, isStored: false, saveFailure: null, ...entry, edited: recovered };
    },
    biodataStarted(state, { payload: biodata }: PayloadAction<Biodata>) {
      state.entries[biodata.id] = { base: biodata, edited: biodata, isStored: false, saveFailure: null };
    },
    biodataEdited(state, { payload }: PayloadAction<{ id: string; edit: Edit; at: string }>) {
      const entry = getEntry(state, payload.id);
      if (!entry) return;
      const edited = applyEdit(entry.edited, payload.edit);
      if (edited !== entry.edited)
        state.entries[payload.id] = { ...entry, edited: { ...edited, updatedAt: payload.at } };
    },
    /** `snapshot` is the version that the save started from. Edits made since then remain unsaved. */
    saveSucceeded(
      state,
      { payload: { snapshot, stored } }: PayloadAction<{ snapshot: Biodata; stored: Biodata }>,
    ) {
      const entry = getEntry(state, stored.id);
      state.entries[stored.id] = rebaseEdits(entry && { base: snapshot, edited: entry.edited }, stored);
    },
    saveFailed(state, { payload }: PayloadAction<{ id: string; failure: SaveFailure }>) {
      const entry = state.entries[payload.id];
      if (entry) entry.saveFailure = payload.failure;
    },
    biodataDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state.entries[id];
    },
  },
});

export const {
  loadFinished,
  recordsRead,
  editsRecovered,
  biodataStarted,
  biodataEdited,
  saveSucceeded,
  saveFailed,
  biodataDeleted,
} = biodatasSlice.actions;
