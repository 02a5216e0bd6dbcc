import type { Palette } from '../../designs/frame';
import { canSplitRow, listColumnWidths, listTextCells, type TextCell } from './cells';
import { renderEmblems, renderHeading, renderPhoto, renderText } from './htmlParagraphs';
import type { LayoutRow, WordLayout } from './layout';
import { TEXT_WIDTH, toPixels } from './page';
import { estimateTextWidth } from './textMetrics';
import type { TextStyle } from './textStyles';

/** An item of a list without spaces, or ten or more characters that end between two Devanagari syllables. */
const WORD_FRAGMENT = /[^,]{0,15},|.{9,}?[^\u094D\u200D](?=[^\u0900-\u0903\u093A-\u094F\u200C\u200D])/gu;

function toWidthAttribute(points: number): string {
  return `width="${Math.round(toPixels(points))}"`;
}

function renderCell(innerHtml: string, width: number, spanAttribute: string): string {
  return `<td ${spanAttribute} ${toWidthAttribute(width)} valign="top">${innerHtml}</td>`;
}

/** Adds zero-width spaces to a word wider than `width`, which would stretch an HTML table beyond the page. */
function addBreakOpportunities(text: string, style: TextStyle, width: number): string {
  return text.replace(/\S+/g, (word) =>
    estimateTextWidth(word, style) > width ? word.replace(WORD_FRAGMENT, '$&\u200B') : word,
  );
}

function renderTextCell(
  { text, styleId, width, columnSpan }: TextCell,
  layout: WordLayout,
  palette: Palette,
): string {
  const render = styleId === 'heading' ? renderHeading : renderText;
  const style = layout.styles[styleId];
  const paragraph = render(addBreakOpportunities(text, style, width), style, palette);
  return renderCell(paragraph, width, `colspan="${columnSpan}"`);
}

/** The header is a table row, because LibreOffice prints an HTML file's leading paragraph as a blank page. */
function renderHeaderRow(layout: WordLayout, palette: Palette): string {
  const { emblems, headlines, rows, photo, styles } = layout;
  const paragraphs = [
    emblems.length > 0 ? renderEmblems(emblems) : '',
    ...headlines.map(({ text, styleId }) => renderText(text, styles[styleId], palette)),
    photo && rows.length === 0 ? renderPhoto(photo, 'center', palette) : '',
  ];
  return `<tr>${renderCell(paragraphs.join(''), TEXT_WIDTH, `colspan="${listColumnWidths(layout).length}"`)}</tr>`;
}

function renderTable(layout: WordLayout, palette: Palette, headerRow = ''): string {
  const { photo, photoRowCount, columnWidths } = layout;
  const columns = listColumnWidths(layout).map((width) => `<col ${toWidthAttribute(width)}>`);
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
  return `<table ${toWidthAttribute(TEXT_WIDTH)} border="0" cellspacing="0" cellpadding="0" style="table-layout:fixed">
${[...columns, headerRow, ...rows].join('\n')}
</table>`;
}

function createFullWidthLayout(layout: WordLayout, rows: LayoutRow[]): WordLayout {
  const { label, colon, value, photo } = layout.columnWidths;
  return {
    ...layout,
    rows,
    photo: null,
    photoRowCount: 0,
    columnWidths: { label, colon, value: value + photo, photo: 0 },
  };
}

/** A heading below the photo stands between two tables: LibreOffice keeps it with its rows only there. */
export function renderBody(layout: WordLayout, palette: Palette): string {
  const { rows, photoRowCount, styles } = layout;
  const headings = rows.flatMap((row, index) =>
    row.kind === 'heading' && index >= photoRowCount ? [{ text: row.heading, index }] : [],
  );
  const topLayout = { ...layout, rows: rows.slice(0, headings[0]?.index) };
  const sections = headings.flatMap(({ text, index }, headingIndex) => {
    const sectionRows = rows.slice(index + 1, headings[headingIndex + 1]?.index);
    return [
      renderHeading(text, styles.heading, palette),
      renderTable(createFullWidthLayout(layout, sectionRows), palette),
    ];
  });
  return [renderTable(topLayout, palette, renderHeaderRow(layout, palette)), ...sections].join('\n');
}
