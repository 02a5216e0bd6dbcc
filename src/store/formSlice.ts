import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FormState {
  /** The biodata whose problems are shown beside its fields: they appear on Next or export, not while typing. */
  validatedBiodataId: string | null;
  /** The field that the form should open, scroll to and focus. */
  focusFieldId: string | null;
}

const initialState: FormState = { validatedBiodataId: null, focusFieldId: null };

export const formSlice = createSlice({
  name: 'form',
  initialState,
  reducers: {
    validationFailed(state, { payload: biodataId }: PayloadAction<string>) {
      state.validatedBiodataId = biodataId;
    },
    fieldFocusRequested(state, { payload: fieldId }: PayloadAction<string>) {
      state.focusFieldId = fieldId;
    },
    fieldFocused(state) {
      state.focusFieldId = null;
    },
  },
});

export const { validationFailed, fieldFocusRequested, fieldFocused } = formSlice.actions;
