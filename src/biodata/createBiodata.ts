import { DEFAULT_LANGUAGE } from '../i18n/language';
import { createField, DEFAULT_FIELD_KEYS } from './fields';
import type { Biodata, FieldKey, NewField } from './model';

/** The first design of the catalogue. */
export const DEFAULT_DESIGN_ID = 'nila-lotus';

/** Returns the field for `key` as the form first shows it. */
export function createInitialField(key: FieldKey): NewField {
  return key === 'religion' ? { ...createField(key), usesDefault: true } : createField(key);
}

/** Returns the default fields, each replaced by the first of `filledFields` with its key, then the rest. */
function mergeWithDefaults(filledFields: readonly NewField[]): NewField[] {
  const defaults = DEFAULT_FIELD_KEYS.map(
    (key) => filledFields.find((field) => field.key === key) ?? createInitialField(key),
  );
  return [...defaults, ...filledFields.filter((field) => !defaults.includes(field))];
}

export function createBiodata(
  createId: () => string,
  createdAt: string,
  filledFields: readonly NewField[] = [],
): Biodata {
  return {
    id: createId(),
    title: '',
    language: DEFAULT_LANGUAGE,
    designId: DEFAULT_DESIGN_ID,
    headerImageId: 'buddha1',
    customHeaderImage: null,
    headerLineKey: 'namo',
    customHeaderLine: '',
    titleLine: null,
    photo: null,
    fields: mergeWithDefaults(filledFields).map((field) => ({ ...field, id: createId() })),
    createdAt,
    updatedAt: createdAt,
  };
}
