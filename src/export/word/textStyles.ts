import type { Palette } from '../../designs/frame';

/** The centred lines above the rows, in page order. Each is a key of both the content and the styles. */
export const HEADLINE_IDS = ['headerLine', 'title', 'name'] as const;

export const TEXT_STYLE_IDS = [...HEADLINE_IDS, 'heading', 'label', 'value'] as const;
export type TextStyleId = (typeof TEXT_STYLE_IDS)[number];

export interface TextStyle {
  fontSize: number;
  /** Exact, so that a substituted font cannot change the height of a line. */
  lineHeight: number;
  spaceBefore: number;
  spaceAfter: number;
  indent: number;
  isBold: boolean;
  color: keyof Palette;
  alignment: 'left' | 'center';
}

export type TextStyles = Record<TextStyleId, TextStyle>;

/** Leaves room for the vowel signs above and below Devanagari letters. */
const LINE_HEIGHT_RATIO = 1.45;
/** Keeps a heading clear of its band's edge, and the labels in line with it. */
const INDENT = 6;

/** Word stores font sizes in half points. */
function roundToHalfPoint(points: number): number {
  return Math.round(points * 2) / 2;
}

function createStyle(fontSize: number, overrides: Partial<TextStyle>): TextStyle {
  return {
    fontSize: roundToHalfPoint(fontSize),
    lineHeight: roundToHalfPoint(fontSize * LINE_HEIGHT_RATIO),
    spaceBefore: 0,
    spaceAfter: 0,
    indent: 0,
    isBold: true,
    color: 'primary',
    alignment: 'left',
    ...overrides,
  };
}

export function createTextStyles(bodySize: number, rowGap: number): TextStyles {
  return {
    headerLine: createStyle(bodySize * 1.1, { alignment: 'center', spaceBefore: 3 }),
    title: createStyle(bodySize * 1.2, { alignment: 'center', isBold: false, color: 'ink' }),
    name: createStyle(bodySize * 2, { alignment: 'center', spaceBefore: rowGap, spaceAfter: 2 }),
    heading: createStyle(bodySize * 1.2, {
      spaceBefore: bodySize / 2 + rowGap,
      spaceAfter: 2 + rowGap,
      indent: INDENT,
    }),
    label: createStyle(bodySize, { color: 'ink', spaceAfter: rowGap, indent: INDENT }),
    value: createStyle(bodySize, { color: 'ink', spaceAfter: rowGap, isBold: false }),
  };
}
