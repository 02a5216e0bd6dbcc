import escapeHtml from 'escape-html';
import { strToU8 } from 'fflate';
import type { Palette } from '../../designs/frame';
import type { SheetContent } from '../../sheet/content';
import { fitLayout } from './fit';
import { EMBLEM_SEPARATOR, type SizedPicture } from './layout';
import { FONT_FAMILY, LANGUAGE_TAGS, toPixels } from './page';
import type { TextStyleId } from './textStyles';

function renderImage({ dataUri, width, height }: SizedPicture): string {
  return `<img src="${escapeHtml(dataUri)}" width="${Math.round(toPixels(width))}" height="${Math.round(toPixels(height))}">`;
}

/** Returns `content` as Word-compatible HTML, to be saved with the extension `.doc`. */
export function createHtmlDoc(content: SheetContent, palette: Palette): Uint8Array {
  const { styles, emblems, headlines, rows, photo, photoRowCount } = fitLayout(content);
  function renderText(text: string, styleId: TextStyleId): string {
    const style = styles[styleId];
    return `<p align="${style.alignment}" style="margin:0;font-size:${style.fontSize}pt;color:${palette[style.color]}">${escapeHtml(text).replace(/\n/g, '<br>')}</p>`;
  }
  const photoCell = photo ? `<td rowspan="${photoRowCount}">${renderImage(photo)}</td>` : '';
  const tableRows = rows.map((row) =>
    row.kind === 'heading'
      ? `<td colspan="3">${renderText(row.heading, 'heading')}</td>`
      : `<td>${renderText(row.label, 'label')}</td><td>:</td><td>${renderText(row.value, 'value')}</td>`,
  );
  return strToU8(`<html lang="${LANGUAGE_TAGS[content.language]}"><head><meta charset="utf-8"></head><body style="font-family:'${FONT_FAMILY}'">
<p align="center">${emblems.map(renderImage).join(EMBLEM_SEPARATOR)}</p>
${headlines.map(({ text, styleId }) => renderText(text, styleId)).join('')}
<table width="100%"><tr>${tableRows[0] ?? ''}${photoCell}</tr>${tableRows
    .slice(1)
    .map((cells) => `<tr>${cells}</tr>`)
    .join('')}</table></body></html>`);
}
