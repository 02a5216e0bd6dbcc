import type { Language } from '../i18n/language';
import { MAX_PREVIEW_TEXT_LENGTH } from './limits';
import type { CustomHeaderImage, PortraitId, Section } from './model';

export interface DocumentRow {
  fieldId: string;
  label: string;
  /** Never empty. Lines are separated by `\n`. */
  value: string;
}

export interface DocumentSection {
  id: Section;
  heading: string;
  /** Never empty. */
  rows: DocumentRow[];
}

export type Emblem = { kind: 'portrait'; id: PortraitId } | ({ kind: 'custom' } & CustomHeaderImage);

/** Everything that is printed, as plain text in its final words. Any string may be empty. */
export interface BiodataDocument {
  language: Language;
  /** None, one, or two side by side. */
  emblems: Emblem[];
  headerLine: string;
  title: string;
  /** The page's headline. It is not repeated as a row. */
  name: string;
  photoUri: string | null;
  sections: DocumentSection[];
}

export function exceedsPreviewLimit({ headerLine, title, name, sections }: BiodataDocument): boolean {
  const values = sections.flatMap(({ rows }) => rows.map(({ value }) => value));
  return [headerLine, title, name, ...values].some((text) => text.length > MAX_PREVIEW_TEXT_LENGTH);
}
