import {
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  WidthType,
  type ITableWidthProperties,
} from 'docx';
import type { Palette } from '../../designs/frame';
import { canSplitRow, listColumnWidths, listTextCells, type TextCell } from './cells';
import { createPhotoParagraph, createTextParagraph } from './docxParagraphs';
import { toTwips } from './docxUnits';
import type { WordLayout } from './layout';
import { TEXT_WIDTH } from './page';

function toTableWidth(points: number): ITableWidthProperties {
  return { type: WidthType.DXA, size: toTwips(points) };
}

function createTextCell({ text, styleId, columnSpan, width }: TextCell): TableCell {
  return new TableCell({
    columnSpan,
    width: toTableWidth(width),
    children: [createTextParagraph(text, styleId)],
  });
}

export function createTable(layout: WordLayout, palette: Palette): Table {
  const { photo, photoRowCount, columnWidths } = layout;
  const rows = listTextCells(layout).map((textCells, index) => {
    const cells = textCells.map(createTextCell);
    if (photo && index === 0) {
      const children = [createPhotoParagraph(photo, palette)];
      cells.push(
        new TableCell({ rowSpan: photoRowCount, width: toTableWidth(columnWidths.photo), children }),
      );
    }
    return new TableRow({ cantSplit: !canSplitRow(textCells, layout.styles), children: cells });
  });
  return new Table({
    layout: TableLayoutType.FIXED,
    width: toTableWidth(TEXT_WIDTH),
    columnWidths: listColumnWidths(layout).map(toTwips),
    borders: TableBorders.NONE,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    rows,
  });
}
