import type { DocumentSection } from '../../biodata/document';
import type { Design } from '../../designs/design';
import { renderBox } from './html';
import { estimateLineCount, PHOTO_LINE_COUNT, splitSections } from './lineCount';
import { renderSections } from './sections';

/** The lower headings of two columns are set level if the sections above them differ by no more than this. */
const MAX_LEVELED_LINE_DIFFERENCE = 4;

function canLevelHeadings(left: DocumentSection[], right: DocumentSection[]): boolean {
  const lineDifference = Math.abs(estimateLineCount(left.slice(0, 1)) - estimateLineCount(right.slice(0, 1)));
  return left.length === 2 && right.length === 2 && lineDifference <= MAX_LEVELED_LINE_DIFFERENCE;
}

/** Returns `sections` in two columns of about equal height. `photoHtml` heads the left column. */
export function renderTwoColumns(sections: DocumentSection[], design: Design, photoHtml = ''): string {
  const photoLineCount = photoHtml ? PHOTO_LINE_COUNT : 0;
  const columnLineCount = (estimateLineCount(sections) + photoLineCount) / 2;
  const [left, right] = splitSections(sections, columnLineCount - photoLineCount);
  const columns = [photoHtml + renderSections(left, design), renderSections(right, design)];
  return renderBox(
    !photoHtml && canLevelHeadings(left, right) ? 'split is-level' : 'split',
    columns.map((html) => renderBox('column half aligns-labels', [html])),
    { '--weight': columnLineCount },
  );
}

export const COLUMNS_CSS = /* CSS */ `
.page { --column-gap: 1.6em; }
.half { --max-label-width: 7.6em; --label-gap: 0em; --tile-gap: 0.5em; }
.half + .half { margin-left: var(--column-gap); }
.half .rows-colon .row { padding: 0.12em 0; }
.half .rows-tiles .row { flex: 1 0 auto; min-width: 50%; }
.split.is-level { display: grid; grid: auto auto / auto-flow minmax(0, 1fr); column-gap: var(--column-gap); }
.is-level .half { display: contents; }
`;
