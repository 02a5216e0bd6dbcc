import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FormState {
  /** The biodata whose problems are shown beside its fields: they appear on Next or export, not while typing. */
  validatedBiodataId: string | null;
  /** The field that the form should open, scroll to and focus. */
  focusFieldId: string | null;
  /** False when the request comes from a dialog or another tab, which must release the focus first. */
  isFocusImmediate: boolean;
}

const initialState: FormState = { validatedBiodataId: null, focusFieldId: null, isFocusImmediate: false };

export const formSlice = createSlice({
  name: 'form',
  initialState,
  reducers: {
    validationFailed(state, { payload: biodataId }: PayloadAction<string>) {
      state.validatedBiodataId = biodataId;
    },
    fieldFocusRequested(state, { payload: fieldId }: PayloadAction<string>) {
      state.focusFieldId = fieldId;
      state.isFocusImmediate = false;
    },
    nextFieldRequested(state, { payload: fieldId }: PayloadAction<string>) {
      state.focusFieldId = fieldId;
      state.isFocusImmediate = true;
    },
    fieldFocused(state) {
      state.focusFieldId = null;
    },
  },
});

export const { validationFailed, fieldFocusRequested, nextFieldRequested, fieldFocused } = formSlice.actions;
