import type { BiodataDocument, DocumentSection } from '../biodata/document';
import { FIELD_LABELS } from '../i18n/words/fieldLabels';

const INDENT = '    ';

/** WhatsApp shows text between asterisks in bold. */
function formatBold(text: string): string {
  return text === '' ? '' : `*${text}*`;
}

/** A multi-line `value` is indented below its label, so that none of its lines reads as a new row. */
function formatRow(label: string, value: string): string {
  if (label === '' || value === '') return value;
  const lines = value.split('\n');
  if (lines.length === 1) return `${label} : ${value}`;
  return [`${label} :`, ...lines.map((line) => INDENT + line)].join('\n');
}

function formatSection({ heading, rows }: DocumentSection): string {
  return [formatBold(heading), ...rows.map(({ label, value }) => formatRow(label, value))].join('\n');
}

function joinNonEmpty(parts: readonly string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

/** Returns `document` as a WhatsApp message, which `readPasted` can read back. */
export function toPlainText(document: BiodataDocument): string {
  const header = joinNonEmpty([document.headerLine, formatBold(document.title)], '\n');
  const nameRow = formatRow(FIELD_LABELS.name[document.language], document.name);
  return joinNonEmpty([header, nameRow, ...document.sections.map(formatSection)], '\n\n');
}
