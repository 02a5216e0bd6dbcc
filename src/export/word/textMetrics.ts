// The reader's font is unknown, so text is measured with generous average advances.
import type { TextStyle } from './textStyles';

/** Advances in em. The first matching pattern applies. */
const CHARACTER_ADVANCES: readonly [pattern: RegExp, advance: number][] = [
  // A virama turns the preceding consonant into a narrower half form.
  [/\u094D/, -0.25],
  // Marks above or below a letter, and the joiners.
  [/[\u0900-\u0902\u093C\u0941-\u0948\u200C\u200D]/, 0],
  // The visarga and the vowel signs that have a stem.
  [/[\u0903\u093E-\u0940\u0949-\u094C]/, 0.3],
  [/[आऑओऔ]/, 1.1],
  [/[\u0904-\u097F]/, 0.72],
  [/[ .,:;'!|()fijlrtI]/, 0.33],
  [/[mwMW@%&]/, 0.95],
  [/[A-Z]/, 0.7],
  [/[ -~₹]/, 0.6],
];
/** Emoji and other scripts. */
const DEFAULT_ADVANCE = 1.3;
const BOLD_WIDTH_RATIO = 1.08;

export function estimateTextWidth(text: string, style: TextStyle): number {
  let advance = 0;
  for (const character of text) {
    advance += CHARACTER_ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_ADVANCE;
  }
  return advance * style.fontSize * (style.isBold ? BOLD_WIDTH_RATIO : 1);
}

/** Wraps at spaces, and inside a word that is wider than `columnWidth`, as Word does. */
function countWrappedLines(line: string, style: TextStyle, columnWidth: number): number {
  const spaceWidth = estimateTextWidth(' ', style);
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of line.split(' ')) {
    const wordWidth = estimateTextWidth(word, style);
    if (usedWidth > 0 && usedWidth + wordWidth > columnWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.trunc(wordWidth / columnWidth);
    usedWidth += (wordWidth % columnWidth) + spaceWidth;
  }
  return lineCount;
}

/** Returns the height of `text` as one paragraph, including the space before and after it. */
export function estimateParagraphHeight(text: string, style: TextStyle, columnWidth: number): number {
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + countWrappedLines(line, style, columnWidth - style.indent), 0);
  return style.spaceBefore + lineCount * style.lineHeight + style.spaceAfter;
}
