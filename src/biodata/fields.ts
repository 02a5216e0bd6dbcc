import type { Language } from '../i18n/language';
import { FIELD_LABELS } from '../i18n/words/fieldLabels';
import {
  SECTIONS,
  type Field,
  type FieldContent,
  type FieldKey,
  type FieldType,
  type NewField,
  type Section,
} from './model';

/** Declaration order is the order of suggestions under "Add field". */
const FIELD_DEFINITIONS: Record<FieldKey, { section: Section; type: FieldType }> = {
  name: { section: 'personal', type: 'text' },
  birthDate: { section: 'personal', type: 'date' },
  birthTime: { section: 'personal', type: 'time' },
  birthPlace: { section: 'personal', type: 'text' },
  height: { section: 'personal', type: 'picker' },
  complexion: { section: 'personal', type: 'picker' },
  bloodGroup: { section: 'personal', type: 'picker' },
  religion: { section: 'personal', type: 'text' },
  maritalStatus: { section: 'personal', type: 'picker' },
  expectations: { section: 'personal', type: 'multiline' },
  hobbies: { section: 'personal', type: 'text' },
  diet: { section: 'personal', type: 'text' },
  weight: { section: 'personal', type: 'text' },
  education: { section: 'education', type: 'picker' },
  occupation: { section: 'education', type: 'picker' },
  income: { section: 'education', type: 'text' },
  workLocation: { section: 'education', type: 'text' },
  father: { section: 'family', type: 'multiline' },
  mother: { section: 'family', type: 'multiline' },
  siblings: { section: 'family', type: 'multiline' },
  maternalUncle: { section: 'family', type: 'multiline' },
  nativeVillage: { section: 'family', type: 'text' },
  relatives: { section: 'family', type: 'multiline' },
  fatherOccupation: { section: 'family', type: 'text' },
  motherOccupation: { section: 'family', type: 'text' },
  brother: { section: 'family', type: 'multiline' },
  sister: { section: 'family', type: 'multiline' },
  paternalUncle: { section: 'family', type: 'multiline' },
  motherNativePlace: { section: 'family', type: 'text' },
  property: { section: 'family', type: 'multiline' },
  address: { section: 'contact', type: 'multiline' },
  phone: { section: 'contact', type: 'text' },
  secondPhone: { section: 'contact', type: 'text' },
  permanentAddress: { section: 'contact', type: 'multiline' },
  email: { section: 'contact', type: 'text' },
};

export const FIELD_KEYS = Object.keys(FIELD_DEFINITIONS) as FieldKey[];

/** The fields of a new biodata. */
export const DEFAULT_FIELD_KEYS: readonly FieldKey[] = [
  'name',
  'birthDate',
  'birthTime',
  'birthPlace',
  'height',
  'complexion',
  'bloodGroup',
  'religion',
  'education',
  'occupation',
  'income',
  'father',
  'mother',
  'siblings',
  'address',
  'phone',
];

/** Returns the empty field for `key`. */
export function createField(key: FieldKey): NewField {
  return { key, ...FIELD_DEFINITIONS[key], value: '', hidden: false };
}

export function createCustomField(label: string, section: Section, type: 'text' | 'multiline'): NewField {
  return { key: 'custom', label, section, type, value: '', hidden: false };
}

export function getFieldLabel(field: Pick<NewField, 'key' | 'label'>, language: Language): string {
  return field.key === 'custom' ? (field.label ?? '').trim() : FIELD_LABELS[field.key][language];
}

export function isPhoneField(field: Pick<NewField, 'key'>): boolean {
  return field.key === 'phone' || field.key === 'secondPhone';
}

/** Returns the keys of `section` that `fields` lacks, deleted default fields included. */
export function listMissingKeys(fields: readonly NewField[], section: Section): FieldKey[] {
  const presentKeys = new Set(fields.map((field) => field.key));
  return FIELD_KEYS.filter((key) => FIELD_DEFINITIONS[key].section === section && !presentKeys.has(key));
}

/** Returns the free text of `field`: a picker's detail, or any other field's value. */
export function getTypedText(field: NewField): string {
  return field.type === 'picker' ? (field.detail ?? '') : field.value;
}

export function replaceTypedText<AnyField extends NewField>(field: AnyField, text: string): AnyField {
  return field.type === 'picker' ? { ...field, detail: text } : { ...field, value: text };
}

/** Returns `field` with `content` in place of all of its previous content. */
export function replaceContent(field: Field, content: FieldContent): Field {
  const { id, section, key, label, type, hidden } = field;
  return { id, section, key, ...(label === undefined ? {} : { label }), type, hidden, ...content };
}

export function isFieldFilled({ value, detail, usesDefault }: NewField): boolean {
  return Boolean(usesDefault || value.trim() || detail?.trim());
}

/** Returns `fields` in the form's order: by section, and otherwise as stored. */
export function sortBySection(fields: readonly Field[]): Field[] {
  return SECTIONS.flatMap((section) => fields.filter((field) => field.section === section));
}
