import { createField, FIELD_KEYS } from '../biodata/fields';
import { formatValue } from '../biodata/formatValue';
import type { Biodata, NewField } from '../biodata/model';
import { normalizeText } from '../biodata/text';
import { DEFAULT_LANGUAGE, type Language } from '../i18n/language';
import { FIELD_LABELS } from '../i18n/words/fieldLabels';

export const MAX_PASTE_LENGTH = 50_000;

export type PastedField = NewField & { shown: string };
export type PasteProblem = 'too-long' | 'legacy-font' | 'not-a-biodata';

export interface PasteResult {
  fields: PastedField[];
  leftover: string[];
  language: Language;
  header: Partial<Pick<Biodata, 'headerLineKey' | 'customHeaderLine' | 'titleLine'>>;
  problem: PasteProblem | null;
}

export function readPasted(text: string): PasteResult {
  const language = DEFAULT_LANGUAGE;
  const fields: PastedField[] = [];
  const leftover: string[] = [];
  if (text.length > MAX_PASTE_LENGTH) return { fields, leftover, language, header: {}, problem: 'too-long' };
  for (const line of normalizeText(text).split('\n')) {
    const [label = '', ...valueParts] = line.split(':');
    const key = FIELD_KEYS.find((key) => Object.values(FIELD_LABELS[key]).includes(label.trim()));
    const field = key && { ...createField(key), value: valueParts.join(':').replace(/^[- ]+/, '') };
    const isText = field?.type === 'text' || field?.type === 'multiline';
    if (field && isText && !fields.some((other) => other.key === key)) {
      fields.push({ ...field, shown: formatValue(field, language) });
    } else leftover.push(line);
  }
  return { fields, leftover, language, header: {}, problem: fields.length === 0 ? 'not-a-biodata' : null };
}
