import { HEADER_LINES, PAGE_WORDS, SECTION_HEADINGS } from '../i18n/words/page';
import type { IsoDate } from './dates';
import type { BiodataDocument, DocumentRow, Emblem } from './document';
import { getFieldLabel } from './fields';
import { formatValue } from './formatValue';
import { SECTIONS, type Biodata, type Field } from './model';
import { isFieldOmitted, removeOmittedText, type Omission } from './omissions';
import { getActivePhotoUri } from './photoUris';
import { normalizeText } from './text';

export function listEmblems({
  headerImageId,
  customHeaderImage,
}: Pick<Biodata, 'headerImageId' | 'customHeaderImage'>): Emblem[] {
  switch (headerImageId) {
    case 'none':
      return [];
    case 'pair':
      return [
        { kind: 'portrait', id: 'buddha1' },
        { kind: 'portrait', id: 'ambedkar1' },
      ];
    case 'custom':
      return customHeaderImage ? [{ kind: 'custom', ...customHeaderImage }] : [];
    default:
      return [{ kind: 'portrait', id: headerImageId }];
  }
}

/** Decides what is printed and in which words. No renderer sees a hidden or omitted value. */
export function toDocument(
  biodata: Biodata,
  today: IsoDate,
  omissions: readonly Omission[] = [],
): BiodataDocument {
  const { language, headerLineKey } = biodata;
  const visibleFields = biodata.fields.filter((field) => !field.hidden && !isFieldOmitted(field, omissions));
  const nameField = visibleFields.find((field) => field.key === 'name');

  function toPrintedText(text: string): string {
    return removeOmittedText(normalizeText(text), omissions);
  }

  function toRow(field: Field): DocumentRow {
    return {
      fieldId: field.id,
      label: toPrintedText(getFieldLabel(field, language)),
      value: toPrintedText(formatValue(field, language, today)),
    };
  }

  const sections = SECTIONS.map((id) => ({
    id,
    heading: SECTION_HEADINGS[id][language],
    rows: visibleFields
      .filter((field) => field.section === id && field !== nameField)
      .map(toRow)
      .filter((row) => row.value !== ''),
  }));

  return {
    language,
    emblems: listEmblems(biodata),
    headerLine: toPrintedText(
      headerLineKey === 'custom' ? biodata.customHeaderLine : HEADER_LINES[headerLineKey][language],
    ),
    title: toPrintedText(biodata.titleLine ?? PAGE_WORDS.defaultTitle[language]),
    name: toPrintedText(nameField?.value ?? ''),
    photoUri: omissions.includes('photo') ? null : getActivePhotoUri(biodata.photo),
    sections: sections.filter((section) => section.rows.length > 0),
  };
}
