import { Table, TableBorders, TableCell, TableLayoutType, TableRow, WidthType } from 'docx';
import type { Palette } from '../../designs/frame';
import { createPhotoParagraph, createTextParagraph } from './docxParagraphs';
import { toTwips } from './docxUnits';
import type { LayoutRow, WordLayout } from './layout';
import { TEXT_WIDTH } from './page';
import type { TextStyleId } from './textStyles';

function createTextCell(text: string, styleId: TextStyleId, columnSpan = 1): TableCell {
  return new TableCell({ columnSpan, children: [createTextParagraph(text, styleId)] });
}

function createTextCells(row: LayoutRow, isBesidePhoto: boolean): TableCell[] {
  if (row.kind === 'heading') return [createTextCell(row.heading, 'heading', isBesidePhoto ? 3 : 4)];
  return [
    createTextCell(row.label, 'label'),
    createTextCell(':', 'label'),
    createTextCell(row.value, 'value', isBesidePhoto ? 1 : 2),
  ];
}

export function createTable(layout: WordLayout, palette: Palette): Table {
  const { photo, photoRowCount, columnWidths, styles } = layout;
  const rows = layout.rows.map((row, index) => {
    const cells = createTextCells(row, index < photoRowCount);
    if (photo && index === 0) {
      cells.push(
        new TableCell({
          rowSpan: photoRowCount,
          children: [createPhotoParagraph(photo, 'right', styles, palette)],
        }),
      );
    }
    return new TableRow({ cantSplit: true, children: cells });
  });
  return new Table({
    layout: TableLayoutType.FIXED,
    width: { type: WidthType.DXA, size: toTwips(TEXT_WIDTH) },
    columnWidths: [columnWidths.label, columnWidths.colon, columnWidths.value, columnWidths.photo].map(
      toTwips,
    ),
    borders: TableBorders.NONE,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    rows,
  });
}
