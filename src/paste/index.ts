import { formatValue } from '../biodata/formatValue';
import type { NewField } from '../biodata/model';
import { normalizeText } from '../biodata/text';
import { DEFAULT_LANGUAGE, type Language } from '../i18n/language';
import { collectFields } from './collectFields';
import { splitCombinedEntry } from './combinedLabels';
import { resolveTopics } from './context';
import { groupEntries } from './groupEntries';
import { extractHeader, type PastedHeader } from './header';
import { labelHeadline } from './headline';
import { detectLanguage } from './language';
import { splitLines } from './lines';
import { assignOwners } from './owners';
import { findProblem, type PasteProblem } from './problems';
import { keepQualifier } from './qualifiers';
import { splitSegments } from './segments';
import { unfoldTables } from './tables';

export type { PasteProblem };

export const MAX_PASTE_LENGTH = 50_000;

/** A field as stored, with its printed text in the pasted language. */
export type PastedField = NewField & { shown: string };

export interface PasteResult {
  /** Empty when there is a `problem`. */
  fields: PastedField[];
  /** The lines, or parts of lines, that no field holds. */
  leftover: string[];
  language: Language;
  header: PastedHeader;
  problem: PasteProblem | null;
}

/** Reads the text of an old biodata. `docs/pasting.md` describes the steps and their rules. */
export function readPasted(text: string): PasteResult {
  if (text.length > MAX_PASTE_LENGTH) {
    return { fields: [], leftover: [], language: DEFAULT_LANGUAGE, header: {}, problem: 'too-long' };
  }
  const segments = unfoldTables(splitLines(text)).flatMap(splitSegments);
  const language = detectLanguage(segments);
  const { header, body } = extractHeader(segments);
  const labelledEntries = labelHeadline(resolveTopics(groupEntries(body)));
  const entries = assignOwners(labelledEntries.flatMap(splitCombinedEntry));

  const problem = findProblem(text, entries);
  if (problem) {
    const leftover = normalizeText(text)
      .split('\n')
      .filter((line) => line !== '');
    return { fields: [], leftover, language, header: {}, problem };
  }
  const { fields, leftover } = collectFields(entries.map(keepQualifier), language);
  const shownFields = fields.map((field) => ({ ...field, shown: formatValue(field, language) }));
  return { fields: shownFields, leftover, language, header, problem: null };
}
