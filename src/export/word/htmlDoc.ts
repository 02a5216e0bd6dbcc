import { strToU8 } from 'fflate';
import type { Palette } from '../../designs/frame';
import type { SheetContent } from '../../sheet/content';
import { fitLayout } from './fit';
import { renderBody } from './htmlBody';
import { toCss } from './htmlParagraphs';
import {
  HORIZONTAL_MARGIN,
  LANGUAGE_TAGS,
  PAGE_BORDER_OFFSET,
  PAGE_BORDER_WIDTH,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  VERTICAL_MARGIN,
} from './page';

/** Makes Word open the file in Print Layout instead of Web Layout. */
const WORD_SETTINGS =
  '<!--[if gte mso 9]><xml><w:WordDocument><w:View>Print</w:View><w:Zoom>100</w:Zoom></w:WordDocument></xml><![endif]-->';

function renderPageRules(palette: Palette): string {
  const page = toCss({
    size: `${PAGE_WIDTH.toFixed(1)}pt ${PAGE_HEIGHT.toFixed(1)}pt`,
    margin: `${VERTICAL_MARGIN}pt ${HORIZONTAL_MARGIN}pt`,
  });
  // The CSS width of a double border covers both lines and the gap between them.
  const border = toCss({
    border: `${3 * PAGE_BORDER_WIDTH}pt double ${palette.primary}`,
    padding: PAGE_BORDER_OFFSET,
  });
  // LibreOffice reads the unnamed rule, and Word the named one.
  return `@page{${page}}
@page WordSection1{${page};${border}}
div.WordSection1{page:WordSection1}`;
}

/** Returns `content` as Word-compatible UTF-8 HTML, to be saved with the extension `.doc`. */
export function createHtmlDoc(content: SheetContent, palette: Palette): Uint8Array {
  return strToU8(`<!DOCTYPE html>
<html xmlns:w="urn:schemas-microsoft-com:office:word">
<head>
<meta http-equiv="Content-Type" content="text/html; charset=utf-8">
<meta name="ProgId" content="Word.Document">
${WORD_SETTINGS}
<style>
${renderPageRules(palette)}
</style>
</head>
<body lang="${LANGUAGE_TAGS[content.language]}">
<div class="WordSection1">
${renderBody(fitLayout(content, 'doc'), palette)}
</div>
</body>
</html>
`);
}
