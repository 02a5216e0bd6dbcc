import type { DocumentSection } from '../../biodata/document';
import type { Design } from '../../designs/design';
import { css } from './css';
import { renderBox } from './html';
import { estimateLineCount, PHOTO_LINE_COUNT, splitSections } from './lineCount';
import { renderSections } from './sections';

interface ColumnBalance {
  left: DocumentSection[];
  right: DocumentSection[];
  /** Of the taller column. */
  lineCount: number;
}

/** The lower headings of two columns are set level if the sections above them differ by no more than this. */
const MAX_LEVELED_LINE_DIFFERENCE = 4;

function canLevelHeadings(left: DocumentSection[], right: DocumentSection[]): boolean {
  const lineDifference = Math.abs(estimateLineCount(left.slice(0, 1)) - estimateLineCount(right.slice(0, 1)));
  return left.length === 2 && right.length === 2 && lineDifference <= MAX_LEVELED_LINE_DIFFERENCE;
}

/** Beside a column that is this many lines shorter, a long section is better off with the full width. */
const MAX_COLUMN_LINE_DIFFERENCE = 14;

function isUnbalanced(left: DocumentSection[], right: DocumentSection[]): boolean {
  return Math.abs(estimateLineCount(left) - estimateLineCount(right)) > MAX_COLUMN_LINE_DIFFERENCE;
}

/** Splits `sections` between two columns that start with the given lines of photo. */
function balanceColumns(
  sections: DocumentSection[],
  leftPhotoLineCount: number,
  rightPhotoLineCount: number,
): ColumnBalance {
  const [left, right] = splitSections(
    sections,
    (estimateLineCount(sections) + rightPhotoLineCount - leftPhotoLineCount) / 2,
  );
  const lineCount = Math.max(
    estimateLineCount(left) + leftPhotoLineCount,
    estimateLineCount(right) + rightPhotoLineCount,
  );
  return { left, right, lineCount };
}

function renderHalf(sections: DocumentSection[], design: Design, photoHtml: string): string {
  const className = photoHtml ? 'half has-photo' : 'half';
  return renderBox(`column aligns-labels ${className}`, [photoHtml, renderSections(sections, design)]);
}

/** Returns `sections` in two columns of about equal height. `photoHtml` heads the one that needs it more. */
export function renderTwoColumns(sections: DocumentSection[], design: Design, photoHtml = ''): string {
  const photoLineCount = photoHtml ? PHOTO_LINE_COUNT : 0;
  const withPhotoLeft = balanceColumns(sections, photoLineCount, 0);
  const withPhotoRight = balanceColumns(sections, 0, photoLineCount);
  const isPhotoLeft = withPhotoLeft.lineCount < withPhotoRight.lineCount;
  const { left, right, lineCount } = isPhotoLeft ? withPhotoLeft : withPhotoRight;
  if (!photoHtml && isUnbalanced(left, right)) return renderSections(sections, design);
  const columns = [
    renderHalf(left, design, isPhotoLeft ? photoHtml : ''),
    renderHalf(right, design, isPhotoLeft ? '' : photoHtml),
  ];
  return renderBox(!photoHtml && canLevelHeadings(left, right) ? 'split is-level' : 'split', columns, {
    '--weight': lineCount,
  });
}

/** A row takes at most 7% of its section's spare height, so the rows of a short column stay together. */
export const COLUMNS_CSS = css`
  .page {
    --column-gap: 1.6em;
  }
  .half {
    --max-label-width: 7.6em;
    --label-gap: 0em;
    --tile-gap: 0.5em;
  }
  .half + .half {
    margin-left: var(--column-gap);
  }
  .half .row {
    flex-grow: 0.07;
  }
  .half .rows-colon .row {
    padding: 0.12em 0;
  }
  .half .rows-tiles .row {
    flex: 1 0 auto;
    min-width: 50%;
  }
  .split.is-level {
    display: grid;
    grid: auto-flow dense / repeat(2, minmax(0, 1fr));
    column-gap: var(--column-gap);
  }
  .is-level .half {
    display: contents;
  }
  .is-level .half .section {
    grid-column: 1;
  }
  .is-level .half + .half .section {
    grid-column: 2;
  }
`;
