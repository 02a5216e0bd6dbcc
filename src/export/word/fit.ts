import type { SheetContent } from '../../sheet/content';
import { estimateRowHeight, listTextCells } from './cells';
import { createLayout, type WordLayout } from './layout';
import { TEXT_HEIGHT, TEXT_WIDTH } from './page';
import { estimateParagraphHeight } from './textMetrics';

const BODY_SIZES = [14, 13, 12, 11.5, 11, 10.5, 10, 9.5, 9];
const ROW_GAPS = [10, 8, 6, 5, 4, 3, 2.5, 2, 1.5, 1];

/** Content that needs a second page anyway is set at a comfortable size. */
const MULTI_PAGE_BODY_SIZE = 11;
const MULTI_PAGE_ROW_GAP = 3;

/** Kept free at the foot of a single page. LibreOffice treats an HTML line height as a minimum. */
const SAFETY_MARGINS = { docx: 26, doc: 52 };

function sumHeights(heights: number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

function estimateHeight(layout: WordLayout): number {
  const { styles, emblems, headlines, photo, photoRowCount } = layout;
  const rowHeights = listTextCells(layout).map((cells) => estimateRowHeight(cells, styles));
  return sumHeights([
    Math.max(0, ...emblems.map(({ height }) => height)),
    ...headlines.map(({ styleId, text }) => estimateParagraphHeight(text, styles[styleId], TEXT_WIDTH)),
    Math.max(sumHeights(rowHeights.slice(0, photoRowCount)), photo?.blockHeight ?? 0),
    ...rowHeights.slice(photoRowCount),
  ]);
}

/** Half a point at 9 pt, rising to 3 points at 14 pt. */
function getMinRowGap(bodySize: number): number {
  return (bodySize - 8) / 2;
}

/** Returns the one-page layout with the largest text and then the widest row gap, or a multi-page layout. */
export function fitLayout(content: SheetContent, format: keyof typeof SAFETY_MARGINS): WordLayout {
  function fitsOnePage(bodySize: number, rowGap: number): boolean {
    return estimateHeight(createLayout(content, bodySize, rowGap)) <= TEXT_HEIGHT - SAFETY_MARGINS[format];
  }

  const bodySize = BODY_SIZES.find((size) => fitsOnePage(size, getMinRowGap(size)));
  if (bodySize === undefined) return createLayout(content, MULTI_PAGE_BODY_SIZE, MULTI_PAGE_ROW_GAP);
  const rowGap = ROW_GAPS.find((gap) => fitsOnePage(bodySize, gap)) ?? getMinRowGap(bodySize);
  return createLayout(content, bodySize, rowGap);
}
