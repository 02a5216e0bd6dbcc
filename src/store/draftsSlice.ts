// Input that is not part of a stored biodata. It is kept here, not in its screen, so that Back loses none of it.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Biodata, Field } from '../biodata/model';
import type { Omission } from '../biodata/omissions';

interface DraftsState {
  paste: { text: string; biodata: Biodata | null };
  /** Corrected English spellings, by the Devanagari text that they replace. */
  spellings: Record<string, string>;
  /** What Share leaves out, by biodata id, so that a second share does not add it back unnoticed. */
  omissions: Record<string, Omission[]>;
}

const initialState: DraftsState = { paste: { text: '', biodata: null }, spellings: {}, omissions: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    pasteTextChanged(state, { payload: text }: PayloadAction<string>) {
      if (text !== state.paste.text) state.paste = { text, biodata: null };
    },
    pasteRead(state, { payload: biodata }: PayloadAction<Biodata>) {
      state.paste.biodata = biodata;
    },
    pastedFieldCorrected({ paste: { biodata } }, { payload: field }: PayloadAction<Field>) {
      if (biodata) biodata.fields = biodata.fields.map((other) => (other.id === field.id ? field : other));
    },
    omissionsChosen(state, { payload }: PayloadAction<{ biodataId: string; omissions: Omission[] }>) {
      state.omissions[payload.biodataId] = payload.omissions;
    },
    spellingCorrected(state, { payload }: PayloadAction<{ original: string; spelling: string }>) {
      state.spellings[payload.original] = payload.spelling;
    },
  },
});

export const { pasteTextChanged, pasteRead, pastedFieldCorrected, omissionsChosen, spellingCorrected } =
  draftsSlice.actions;
