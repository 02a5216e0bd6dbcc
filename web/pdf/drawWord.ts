import type { WordItem } from '../../src/sheet/scene';
import { encodeText, type Pdf } from './pdfkitInternals';

/** How far a word may extend into the next space, as it does when the two are kerned. */
const MAX_OVERHANG_EM = 0.1;

function encodeUtf16Hex(text: string): string {
  const codeUnits = text.split('').map((codeUnit) => codeUnit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `<feff${codeUnits.join('')}>`;
}

/**
 * Draws a word in the current font and colour. `/ActualText` gives readers its characters in typing order,
 * which the glyphs of a conjunct do not. poppler needs it inside the text object, where `pdf.text` cannot put it.
 */
export function drawWord(pdf: Pdf, { text, x, baselineY, width, fontSize }: WordItem): void {
  const { fontName, hexCodes, positions } = encodeText(pdf, text);
  const widthEm = positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / 1000;
  // A browser that hints glyph advances can leave a word less room than the font asks for.
  const scaleX = Math.min(fontSize, (width + MAX_OVERHANG_EM * fontSize) / widthEm).toFixed(2);
  const operators = [
    `BT /${fontName} 1 Tf ${scaleX} 0 0 ${-fontSize} ${x.toFixed(2)} ${baselineY.toFixed(2)} Tm`,
    `/Span <</ActualText ${encodeUtf16Hex(`${text} `)}>> BDC [`,
  ];
  for (const [index, { xAdvance, xOffset, yOffset, advanceWidth }] of positions.entries()) {
    const glyph = `<${hexCodes[index]}>`;
    const kerning = advanceWidth + xOffset - xAdvance;
    // In a TJ array a number moves the pen left. Ts raises the baseline.
    if (xOffset !== 0) operators.push(String(-xOffset));
    operators.push(yOffset === 0 ? glyph : `] TJ ${yOffset / 1000} Ts ${glyph} Tj 0 Ts [`);
    if (kerning !== 0) operators.push(String(kerning));
  }
  // The span includes a space, because PDFium infers none after a zero-width mark.
  const [spaceCode] = encodeText(pdf, ' ').hexCodes;
  pdf.addContent(`${operators.join(' ')} <${spaceCode}> ] TJ EMC ET`);
}
