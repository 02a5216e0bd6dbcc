import { createCustomField, createField, FIELD_KEYS } from '../biodata/fields';
import { MAX_FIELD_COUNT } from '../biodata/limits';
import type { FieldKey, NewField, Section } from '../biodata/model';
import { trimCharacters } from '../biodata/text';
import type { Language } from '../i18n/language';
import { prefixLabel } from './labels';
import { readPicker } from './values/picker';

const MAX_CUSTOM_FIELD_COUNT = MAX_FIELD_COUNT - FIELD_KEYS.length;
const FREE_TEXT_PICKER_KEYS: readonly FieldKey[] = ['complexion', 'maritalStatus', 'education', 'occupation'];

function buildField(key: FieldKey, lines: readonly string[], language: Language): NewField {
  const field = createField(key);
  if (field.type === 'multiline') return { ...field, value: trimCharacters(lines.join('\n'), ',') };
  const text = lines.map((line) => trimCharacters(line, ', ')).join(', ');
  return {
    ...field,
    ...(FREE_TEXT_PICKER_KEYS.includes(key) ? readPicker(key, text, language) : { value: text }),
  };
}

/** Gathers lines by field, so that each key, and each custom label within a section, occurs once. */
export class FieldCollector {
  readonly leftover: string[] = [];
  private readonly linesByKey = new Map<FieldKey, string[]>();
  private readonly customFields = new Map<string, { label: string; section: Section; lines: string[] }>();

  getLines(key: FieldKey): readonly string[] {
    return this.linesByKey.get(key) ?? [];
  }

  hasField(key: FieldKey): boolean {
    return this.linesByKey.has(key);
  }

  addLines(key: FieldKey, lines: readonly string[]): void {
    const fieldLines = this.linesByKey.get(key) ?? [];
    for (const line of lines) fieldLines.push(line);
    this.linesByKey.set(key, fieldLines);
  }

  addCustomLines(label: string, section: Section, lines: readonly string[]): void {
    const id = `${section}:${label.toLowerCase()}`;
    if (label === '' || (!this.customFields.has(id) && this.customFields.size >= MAX_CUSTOM_FIELD_COUNT)) {
      this.addLeftover(prefixLabel(label, lines));
      return;
    }
    const field = this.customFields.get(id) ?? { label, section, lines: [] };
    for (const line of lines) field.lines.push(line);
    this.customFields.set(id, field);
  }

  addLeftover(lines: readonly string[]): void {
    for (const line of lines) this.leftover.push(line);
  }

  /** Returns the built-in fields in the order of the text, then the custom fields. */
  buildFields(language: Language): NewField[] {
    const builtInFields = [...this.linesByKey].map(([key, lines]) => buildField(key, lines, language));
    const customFields = [...this.customFields.values()].map(({ label, section, lines }) => ({
      ...createCustomField(label, section, lines.length > 1 ? 'multiline' : 'text'),
      value: lines.join('\n'),
    }));
    return [...builtInFields, ...customFields];
  }
}
