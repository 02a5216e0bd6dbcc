// Addresses every piece of text that a user typed, so that it can be respelt in an English copy.
import { getFieldLabel, getTypedText, replaceTypedText } from './fields';
import type { Biodata, Field } from './model';

export type TypedText = { id: string; text: string } & (
  { role: 'headerLine' | 'titleLine' | 'label' } | { role: 'value'; fieldLabel: string }
);

function listFieldTexts(field: Field): TypedText[] {
  return [
    { id: `label:${field.id}`, role: 'label', text: field.label ?? '' },
    {
      id: `value:${field.id}`,
      role: 'value',
      text: getTypedText(field),
      fieldLabel: getFieldLabel(field, 'en'),
    },
  ];
}

export function listDevanagariTexts(biodata: Biodata): TypedText[] {
  const texts: TypedText[] = [
    ...biodata.fields.flatMap(listFieldTexts),
    { id: 'headerLine', role: 'headerLine', text: biodata.customHeaderLine },
    { id: 'titleLine', role: 'titleLine', text: biodata.titleLine ?? '' },
  ];
  return texts.filter(({ text }) => /[\u0900-\u097F]/.test(text));
}

/** `spellings` maps a `TypedText` id to its replacement. Other text is kept. */
export function toEnglishBiodata(biodata: Biodata, spellings: Readonly<Record<string, string>>): Biodata {
  function respellField(field: Field): Field {
    const label = spellings[`label:${field.id}`]?.trim();
    const value = spellings[`value:${field.id}`];
    const relabelled = label ? { ...field, label } : field;
    return value === undefined ? relabelled : replaceTypedText(relabelled, value);
  }
  return {
    ...biodata,
    title: '',
    language: 'en',
    customHeaderLine: spellings.headerLine ?? biodata.customHeaderLine,
    titleLine: spellings.titleLine ?? biodata.titleLine,
    fields: biodata.fields.map(respellField),
  };
}
