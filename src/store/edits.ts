// One action for each editing gesture. They change the biodata in memory; autosave stores it.
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Biodata, Field } from '../biodata/model';
import { hasCopyTitle } from '../biodata/titles';

type Options = Pick<
  Biodata,
  'title' | 'language' | 'designId' | 'headerImageId' | 'headerLineKey' | 'customHeaderLine' | 'titleLine'
>;

const editSlice = createSlice({
  name: 'edit',
  initialState: (): Biodata => {
    throw new Error('applyEdit requires an existing biodata');
  },
  reducers: {
    optionsChanged(biodata, { payload }: PayloadAction<Partial<Options>>) {
      Object.assign(biodata, payload);
    },
    fieldChanged(biodata, { payload: field }: PayloadAction<Field>) {
      const index = findFieldIndex(biodata, field.id);
      if (index === -1) return;
      // A duplicate that is renamed for a sibling must not keep the first child's name on its card.
      if (field.key === 'name' && hasCopyTitle(biodata)) biodata.title = '';
      biodata.fields[index] = field;
    },
    fieldVisibilityChanged(biodata, { payload }: PayloadAction<{ fieldId: string; hidden: boolean }>) {
      const field = biodata.fields[findFieldIndex(biodata, payload.fieldId)];
      if (field) field.hidden = payload.hidden;
    },
    fieldSplit(biodata, { payload }: PayloadAction<{ fieldId: string; parts: Field[] }>) {
      const index = findFieldIndex(biodata, payload.fieldId);
      if (index !== -1) biodata.fields.splice(index, 1, ...payload.parts);
    },
    /** `index` restores a removed field to its position. */
    fieldAdded(biodata, { payload: { field, index } }: PayloadAction<{ field: Field; index?: number }>) {
      if (findFieldIndex(biodata, field.id) === -1)
        biodata.fields.splice(index ?? biodata.fields.length, 0, field);
    },
    fieldRemoved(biodata, { payload: fieldId }: PayloadAction<string>) {
      const index = findFieldIndex(biodata, fieldId);
      if (index !== -1) biodata.fields.splice(index, 1);
    },
    /** `toIndex` is the new position within the field's own section. */
    fieldMoved({ fields }, { payload }: PayloadAction<{ fieldId: string; toIndex: number }>) {
      const field = fields.find(({ id }) => id === payload.fieldId);
      const target = fields.filter(({ section }) => section === field?.section)[payload.toIndex];
      if (!field || !target || field === target) return;
      const targetIndex = fields.indexOf(target);
      fields.splice(fields.indexOf(field), 1);
      fields.splice(targetIndex, 0, field);
    },
  },
});

function findFieldIndex(draft: Biodata, fieldId: string): number {
  // Searching the draft would create a proxy for every field on each keystroke.
  return (original(draft) ?? draft).fields.findIndex(({ id }) => id === fieldId);
}

export const {
  optionsChanged,
  fieldChanged,
  fieldVisibilityChanged,
  fieldSplit,
  fieldAdded,
  fieldRemoved,
  fieldMoved,
} = editSlice.actions;

export type Edit = ReturnType<(typeof editSlice.actions)[keyof typeof editSlice.actions]>;

/** Returns `biodata` itself when `edit` changes nothing or no longer applies. */
export const applyEdit: (biodata: Biodata, edit: Edit) => Biodata = editSlice.reducer;
