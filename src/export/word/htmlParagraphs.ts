// Styles are inline and use longhand properties: that is the CSS that word processors import.
import escapeHtml from 'escape-html';
import type { Palette } from '../../designs/frame';
import { EMBLEM_SEPARATOR, type FramedPhoto, type SizedPicture } from './layout';
import { FONT_FAMILY, PHOTO_BORDER_WIDTH, RULE_WIDTH, toPixels } from './page';
import type { TextStyle } from './textStyles';

/** CSS values by property. A number is a length in points. */
type Declarations = Record<string, string | number>;

export function toCss(declarations: Declarations): string {
  return Object.entries(declarations)
    .map(([property, value]) => `${property}:${typeof value === 'number' ? `${value.toFixed(2)}pt` : value}`)
    .join(';');
}

function renderImage({ dataUri, width, height }: SizedPicture, declarations: Declarations = {}): string {
  const size = `width="${Math.round(toPixels(width))}" height="${Math.round(toPixels(height))}"`;
  return `<img src="${escapeHtml(dataUri)}" alt="" ${size} style="${toCss(declarations)}">`;
}

function renderParagraph(innerHtml: string, alignment: string, declarations: Declarations = {}): string {
  const css = toCss({ 'margin-top': 0, 'margin-bottom': 0, ...declarations });
  return `<p align="${alignment}" style="${css}">${innerHtml}</p>`;
}

export function renderText(
  text: string,
  style: TextStyle,
  palette: Palette,
  declarations: Declarations = {},
): string {
  const fontWeight = style.isBold ? 'bold' : 'normal';
  return renderParagraph(escapeHtml(text).replace(/\n/g, '<br>'), style.alignment, {
    'margin-top': style.spaceBefore,
    'margin-bottom': style.spaceAfter,
    'margin-left': style.indent,
    'line-height': style.lineHeight,
    'mso-line-height-rule': 'exactly',
    'font-family': `'${FONT_FAMILY}',sans-serif`,
    'font-size': style.fontSize,
    'font-weight': fontWeight,
    // Word formats Devanagari with these three.
    'mso-bidi-font-family': `'${FONT_FAMILY}'`,
    'mso-bidi-font-size': style.fontSize,
    'mso-bidi-font-weight': fontWeight,
    color: palette[style.color],
    ...declarations,
  });
}

export function renderHeading(text: string, style: TextStyle, palette: Palette): string {
  return renderText(text, style, palette, {
    'margin-left': 0,
    'text-indent': style.indent,
    background: palette.tint,
    'border-bottom': `${RULE_WIDTH}pt solid ${palette.accent}`,
    'page-break-after': 'avoid',
  });
}

export function renderEmblems(emblems: SizedPicture[]): string {
  return renderParagraph(emblems.map((emblem) => renderImage(emblem)).join(EMBLEM_SEPARATOR), 'center');
}

export function renderPhoto(photo: FramedPhoto, alignment: 'center' | 'right', palette: Palette): string {
  const image = renderImage(photo, { border: `${PHOTO_BORDER_WIDTH}pt solid ${palette.accent}` });
  return renderParagraph(image, alignment, { 'margin-top': photo.spaceBefore });
}
