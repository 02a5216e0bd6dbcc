import type { WordLayout } from './layout';
import { RULE_WIDTH, TEXT_HEIGHT } from './page';
import { estimateParagraphHeight } from './textMetrics';
import type { TextStyleId, TextStyles } from './textStyles';

export interface TextCell {
  text: string;
  styleId: TextStyleId;
  columnSpan: number;
  width: number;
}

export function listColumnWidths({ columnWidths: { label, colon, value, photo } }: WordLayout): number[] {
  return photo === 0 ? [label, colon, value] : [label, colon, value, photo];
}

/** Returns the cells of each table row, without the photo's. */
export function listTextCells({ rows, photoRowCount, columnWidths }: WordLayout): TextCell[][] {
  const { label, colon, value, photo } = columnWidths;
  return rows.map((row, index): TextCell[] => {
    const isBesidePhoto = index < photoRowCount;
    const valueSpan = isBesidePhoto || photo === 0 ? 1 : 2;
    const valueWidth = isBesidePhoto ? value : value + photo;
    if (row.kind === 'heading') {
      return [
        {
          text: row.heading,
          styleId: 'heading',
          columnSpan: 2 + valueSpan,
          width: label + colon + valueWidth,
        },
      ];
    }
    return [
      { text: row.label, styleId: 'label', columnSpan: 1, width: label },
      { text: row.label === '' ? '' : ':', styleId: 'value', columnSpan: 1, width: colon },
      { text: row.value, styleId: 'value', columnSpan: valueSpan, width: valueWidth },
    ];
  });
}

export function estimateRowHeight(cells: TextCell[], styles: TextStyles): number {
  const cellHeights = cells.map(
    ({ text, styleId, width }) =>
      estimateParagraphHeight(text, styles[styleId], width) + (styleId === 'heading' ? RULE_WIDTH : 0),
  );
  return Math.max(...cellHeights);
}

/** A very tall row must be free to split, because Word clips an unsplittable row at the end of the page. */
export function canSplitRow(cells: TextCell[], styles: TextStyles): boolean {
  return estimateRowHeight(cells, styles) > TEXT_HEIGHT / 4;
}
