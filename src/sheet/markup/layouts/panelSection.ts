import type { DocumentSection } from '../../../biodata/document';

/** A panel sets each label above its value, about this many characters to a line. */
const CHARACTERS_PER_LINE = 32;

function countPanelLines({ rows }: DocumentSection): number {
  return rows
    .flatMap((row) => [row.label, ...row.value.split('\n')])
    .reduce((lineCount, line) => lineCount + Math.ceil(line.length / CHARACTERS_PER_LINE), 0);
}

/**
 * Divides `sections` between a narrow panel and the main column. The panel takes the first of `preferredIds`
 * that has at most `maxLineCount` lines there, and never the only section.
 */
export function splitPanelSection(
  sections: DocumentSection[],
  preferredIds: DocumentSection['id'][],
  maxLineCount: number,
): { panel: DocumentSection[]; main: DocumentSection[] } {
  const panel = preferredIds
    .flatMap((id) => sections.filter((section) => section.id === id))
    .filter((section) => sections.length > 1 && countPanelLines(section) <= maxLineCount)
    .slice(0, 1);
  return { panel, main: sections.filter((section) => !panel.includes(section)) };
}
