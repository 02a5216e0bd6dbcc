import { MAX_LABEL_LENGTH } from '../biodata/limits';
import { trimCharacters } from '../biodata/text';
import { allowsSeveralLines } from './continuation';
import { canBeValue, hasTopic, isAboutRelative, matchLabel } from './labels';
import type { Line } from './lines';
import { hasDigit } from './punctuation';
import { splitSegments } from './segments';

const MIN_STACKED_LABEL_COUNT = 3;
const INNER_SEPARATOR = /[\t:：=ः–—]| -|- /;

function isBareLabel({ text }: Line): boolean {
  const labelText = trimCharacters(text);
  return (
    labelText.length <= MAX_LABEL_LENGTH &&
    !hasDigit(labelText) &&
    !INNER_SEPARATOR.test(labelText) &&
    matchLabel(labelText) !== null
  );
}

function splitCells(line: Line): Line[] {
  return line.text.split('\t').map((text) => ({ ...line, text }));
}

function joinPairs(labels: readonly Line[], values: readonly Line[]): Line[] {
  return labels.map((label, index) => ({
    ...label,
    text: `${trimCharacters(label.text)} : ${values[index]?.text}`,
  }));
}

function isValue(line: Line): boolean {
  const [segment] = splitSegments(line);
  return (
    !segment?.label || segment.separator === 'space' || (segment.value === '' && canBeValue(segment.label))
  );
}

/** Rewrites a row of labels above a row of as many values. */
function unfoldHeaderRows(lines: readonly Line[]): Line[] {
  const rows = lines.map(splitCells);
  const isHeaderRow = rows.map((cells, index) => {
    const nextCells = rows[index + 1] ?? [];
    return (
      cells.length > 1 &&
      cells.length === nextCells.length &&
      cells.every(isBareLabel) &&
      nextCells.every(isValue) &&
      !nextCells.every(isBareLabel)
    );
  });
  return lines.flatMap((line, index) => {
    if (isHeaderRow[index]) return joinPairs(rows[index] ?? [], rows[index + 1] ?? []);
    return isHeaderRow[index - 1] ? [] : [line];
  });
}

/** Blank labels above a three-line address have the shape of two columns too. */
function canBeLabelColumn(lines: readonly Line[]): boolean {
  if (lines.length < MIN_STACKED_LABEL_COUNT) return false;
  const labels = lines.flatMap(({ text }) => matchLabel(trimCharacters(text)) ?? []);
  const startsWithName = hasTopic(labels[0], 'name') && !isAboutRelative(labels[0]);
  return startsWithName || !labels.slice(-1).some(allowsSeveralLines);
}

/** Rewrites a column of labels followed by a column of as many values, as copied from a PDF. */
function unfoldStackedColumns(lines: readonly Line[]): Line[] {
  const isLabel = lines.map(isBareLabel);
  const chunks: Line[][] = [];
  let start = 0;
  while (start < lines.length) {
    let end = start + 1;
    while (isLabel[start] && isLabel[end]) end++;
    const labels = lines.slice(start, end);
    const values = lines.slice(end, end + labels.length);
    const isTable = canBeLabelColumn(labels) && values.length === labels.length && values.every(isValue);
    chunks.push(isTable ? joinPairs(labels, values) : labels);
    start = isTable ? end + values.length : end;
  }
  return chunks.flat();
}

/** Rewrites tables whose labels are not beside their values as `label : value` lines. */
export function unfoldTables(lines: readonly Line[]): Line[] {
  return unfoldStackedColumns(unfoldHeaderRows(lines));
}
