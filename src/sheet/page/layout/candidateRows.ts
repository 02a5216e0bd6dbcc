import type { DocumentRow, DocumentSection } from '../../../biodata/document';

/** More than a page holds at the minimum body size, in two columns. */
const MAX_LINES_PER_PAGE = 110;
const MAX_CHARACTERS_PER_LINE = 300;
const MAX_CHARACTERS_PER_PAGE = MAX_LINES_PER_PAGE * MAX_CHARACTERS_PER_LINE;

function truncateRow(row: DocumentRow): DocumentRow {
  return {
    ...row,
    label: row.label.slice(0, MAX_CHARACTERS_PER_PAGE),
    value: row.value.slice(0, MAX_CHARACTERS_PER_PAGE),
  };
}

function countMinimumLines({ value }: DocumentRow): number {
  return Math.max(value.split('\n').length, value.length / MAX_CHARACTERS_PER_LINE);
}

/**
 * Returns `sections` itself, or a prefix that is more than enough for one page. The work for a page is thereby
 * bounded, and pagination is linear in the content.
 */
export function takeCandidateRows(sections: DocumentSection[]): DocumentSection[] {
  const candidates: DocumentSection[] = [];
  let lineCount = 0;
  for (const section of sections) {
    const rows: DocumentRow[] = [];
    candidates.push({ ...section, rows });
    for (const row of section.rows) {
      const candidate = truncateRow(row);
      rows.push(candidate);
      lineCount += countMinimumLines(candidate);
      if (lineCount >= MAX_LINES_PER_PAGE) return candidates;
    }
  }
  return sections;
}
