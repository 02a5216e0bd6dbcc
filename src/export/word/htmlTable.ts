import type { Palette } from '../../designs/frame';
import { canSplitRow, listColumnWidths, listTextCells, type TextCell } from './cells';
import { renderEmblems, renderHeading, renderPhoto, renderText } from './htmlParagraphs';
import type { WordLayout } from './layout';
import { TEXT_WIDTH, toPixels } from './page';

function renderCell(innerHtml: string, width: number, spanAttribute: string): string {
  return `<td ${spanAttribute} width="${Math.round(toPixels(width))}" valign="top">${innerHtml}</td>`;
}

function renderTextCell(cell: TextCell, { styles }: WordLayout, palette: Palette): string {
  const render = cell.styleId === 'heading' ? renderHeading : renderText;
  return renderCell(
    render(cell.text, styles[cell.styleId], palette),
    cell.width,
    `colspan="${cell.columnSpan}"`,
  );
}

/** The header is a table row, because LibreOffice prints a leading paragraph of an HTML file as a blank page. */
function renderHeaderRow(layout: WordLayout, palette: Palette): string {
  const { emblems, headlines, rows, photo, styles } = layout;
  const paragraphs = [
    emblems.length > 0 ? renderEmblems(emblems) : '',
    ...headlines.map(({ text, styleId }) => renderText(text, styles[styleId], palette)),
    photo && rows.length === 0 ? renderPhoto(photo, 'center', palette) : '',
  ];
  return `<tr>${renderCell(paragraphs.join(''), TEXT_WIDTH, `colspan="${listColumnWidths(layout).length}"`)}</tr>`;
}

export function renderTable(layout: WordLayout, palette: Palette): string {
  const { photo, photoRowCount, columnWidths } = layout;
  const columns = listColumnWidths(layout).map((width) => `<col width="${Math.round(toPixels(width))}">`);
  const rows = listTextCells(layout).map((textCells, index) => {
    const cells = textCells.map((cell) => renderTextCell(cell, layout, palette));
    if (photo && index === 0) {
      cells.push(
        renderCell(renderPhoto(photo, 'right', palette), columnWidths.photo, `rowspan="${photoRowCount}"`),
      );
    }
    const pageBreak = canSplitRow(textCells, layout.styles) ? 'auto' : 'avoid';
    return `<tr style="page-break-inside:${pageBreak}">${cells.join('')}</tr>`;
  });
  return `<table width="${Math.round(toPixels(TEXT_WIDTH))}" border="0" cellspacing="0" cellpadding="0" style="table-layout:fixed">
${columns.join('')}
${renderHeaderRow(layout, palette)}
${rows.join('\n')}
</table>`;
}
