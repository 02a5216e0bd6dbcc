import type { DocumentRow, DocumentSection } from '../../../biodata/document';
import { getElement, listElements } from './elements';
import { measureFittingLength } from './fittingLength';

/** Room under the last row for the padding and border of a card or a panel. */
const BOTTOM_RESERVE_PX = 24;
/** An overflowing row that has less room than this, about four lines, moves to the next page whole. */
const MIN_SPLIT_HEIGHT_PX = 72;
/** So does a row of up to this height, about eight lines. */
const MAX_UNSPLIT_HEIGHT_PX = 180;

/** How many UTF-16 code units of a row's label and value stay on the page. */
interface RowSplit {
  row: DocumentRow;
  element: HTMLElement;
  labelLength: number;
  valueLength: number;
}

function measureRowSplit(row: DocumentRow, element: HTMLElement, limitY: number): RowSplit {
  const { top, bottom } = element.getBoundingClientRect();
  if (bottom <= limitY) return { row, element, labelLength: row.label.length, valueLength: row.value.length };
  if (limitY - top < MIN_SPLIT_HEIGHT_PX || bottom - top <= MAX_UNSPLIT_HEIGHT_PX) {
    return { row, element, labelLength: 0, valueLength: 0 };
  }
  return {
    row,
    element,
    labelLength: measureFittingLength(getElement(element, '.label-text'), limitY),
    valueLength: measureFittingLength(getElement(element, '.value'), limitY),
  };
}

function isWholeRow({ row, labelLength, valueLength }: RowSplit): boolean {
  return labelLength === row.label.length && valueLength === row.value.length;
}

/** Leaves the fitting part of a row on the page and returns the rest, under the same label. */
function applyRowSplit({ row, element, labelLength, valueLength }: RowSplit): DocumentRow {
  if (labelLength === 0 && valueLength === 0) {
    element.remove();
    return row;
  }
  getElement(element, '.label-text').textContent = row.label.slice(0, labelLength).trimEnd();
  getElement(element, '.value').textContent = row.value.slice(0, valueLength).trimEnd();
  return {
    ...row,
    label: row.label.slice(labelLength).trimStart() || row.label,
    value: row.value.slice(valueLength).trimStart(),
  };
}

/**
 * Removes from `page` everything below its text area, and returns what is left of `sections` to print. The
 * page shows a prefix of each section's rows.
 */
export function removeOverflow(page: HTMLElement, sections: DocumentSection[]): DocumentSection[] {
  const limitY = getElement(page, '.text-area').getBoundingClientRect().bottom - BOTTOM_RESERVE_PX;
  // All reads precede the writes, so that layout is forced once.
  const measuredSections = sections.map((section) => ({
    section,
    splits: listElements(page, `[data-section="${section.id}"] .row`).map((element, index) =>
      measureRowSplit(section.rows[index] as DocumentRow, element, limitY),
    ),
  }));
  const endMark = page.querySelector('.end-mark');
  if (endMark && endMark.getBoundingClientRect().bottom > limitY) endMark.remove();

  const remainingSections = measuredSections.map(({ section, splits }) => ({
    ...section,
    rows: splits
      .filter((split) => !isWholeRow(split))
      .map(applyRowSplit)
      .concat(section.rows.slice(splits.length)),
  }));
  for (const element of listElements(page, '.section')) {
    if (!element.querySelector('.row')) element.remove();
  }
  return remainingSections.filter((section) => section.rows.length > 0);
}
