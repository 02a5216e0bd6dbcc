import type { SheetContent } from '../../sheet/content';
import { createLayout, getPhotoBlockHeight, type LayoutRow, type WordLayout } from './layout';
import { RULE_WIDTH, TEXT_HEIGHT, TEXT_WIDTH } from './page';
import { estimateParagraphHeight } from './textMetrics';

const BODY_SIZES = [14, 13, 12, 11.5, 11, 10.5, 10, 9.5, 9];
const MIN_ROW_GAP = 1;
const ROW_GAPS = [10, 8, 6, 5, 4, 3, 2.5, 2, 1.5];

/** Content that needs a second page anyway is set at a comfortable size. */
const MULTI_PAGE_BODY_SIZE = 11;
const MULTI_PAGE_ROW_GAP = 3;

/** Kept free at the bottom of a single page, for differences between word processors. */
const SAFETY_MARGIN = 26;

function sumHeights(heights: number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

function estimateRowHeight(row: LayoutRow, { styles, columnWidths }: WordLayout, valueWidth: number): number {
  if (row.kind === 'heading')
    return estimateParagraphHeight(row.heading, styles.heading, TEXT_WIDTH) + RULE_WIDTH;
  return Math.max(
    estimateParagraphHeight(row.label, styles.label, columnWidths.label),
    estimateParagraphHeight(row.value, styles.value, valueWidth),
  );
}

function estimateHeight(layout: WordLayout): number {
  const { styles, emblems, headlines, rows, photo, photoRowCount, columnWidths } = layout;
  const rowHeights = rows.map((row, index) =>
    estimateRowHeight(row, layout, columnWidths.value + (index < photoRowCount ? 0 : columnWidths.photo)),
  );
  return sumHeights([
    Math.max(0, ...emblems.map(({ height }) => height)),
    ...headlines.map(({ styleId, text }) => estimateParagraphHeight(text, styles[styleId], TEXT_WIDTH)),
    Math.max(sumHeights(rowHeights.slice(0, photoRowCount)), photo ? getPhotoBlockHeight(photo, styles) : 0),
    ...rowHeights.slice(photoRowCount),
  ]);
}

/** Returns the one-page layout with the largest text and then the widest row gap, or a multi-page layout. */
export function fitLayout(content: SheetContent): WordLayout {
  function fitsOnePage(bodySize: number, rowGap: number): boolean {
    return estimateHeight(createLayout(content, bodySize, rowGap)) <= TEXT_HEIGHT - SAFETY_MARGIN;
  }

  const bodySize = BODY_SIZES.find((size) => fitsOnePage(size, MIN_ROW_GAP));
  if (bodySize === undefined) return createLayout(content, MULTI_PAGE_BODY_SIZE, MULTI_PAGE_ROW_GAP);
  const rowGap = ROW_GAPS.find((gap) => fitsOnePage(bodySize, gap)) ?? MIN_ROW_GAP;
  return createLayout(content, bodySize, rowGap);
}
