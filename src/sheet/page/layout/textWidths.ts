import { listElements } from './elements';

/** Absorbs the rounding of glyph advances, which differs between font sizes. */
const WIDTH_TOLERANCE = 1.03;

function getFontSizePx(element: HTMLElement): number {
  return parseFloat(getComputedStyle(element).fontSize);
}

function measureWidestLabelEm(column: HTMLElement): number {
  const widths = listElements(column, '.label-text').map((label) => label.getBoundingClientRect().width);
  return (Math.max(0, ...widths) * WIDTH_TOLERANCE) / getFontSizePx(column);
}

/** Returns the font size at which the text of `element` fills exactly one line. */
function measureSingleLineSizePx(element: HTMLElement): number {
  const range = document.createRange();
  range.selectNodeContents(element);
  const textWidth = Array.from(range.getClientRects()).reduce((sum, line) => sum + line.width, 1);
  return (getFontSizePx(element) * element.clientWidth) / (textWidth * WIDTH_TOLERANCE);
}

/**
 * Sets the custom properties that depend on the width of text and hold at every body size: each column's
 * `--label-width`, which aligns its colons, and the name's `--single-line-size`.
 */
export function applyTextWidths(page: HTMLElement): void {
  const columns = listElements(page, '.aligns-labels');
  const name = page.querySelector<HTMLElement>('.name');
  // All reads precede the writes, so that layout is forced once.
  const labelWidthsEm = columns.map(measureWidestLabelEm);
  name?.style.setProperty('--single-line-size', `${measureSingleLineSizePx(name)}px`);
  columns.forEach((column, index) => column.style.setProperty('--label-width', `${labelWidthsEm[index]}em`));
}
