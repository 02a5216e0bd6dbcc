import { listElements } from './elements';

/** Absorbs the rounding of glyph advances, which differs between font sizes. */
const WIDTH_TOLERANCE = 1.03;

function measureWidestLabelEm(column: HTMLElement): number {
  const widths = listElements(column, '.label-text').map((label) => label.getBoundingClientRect().width);
  return (Math.max(0, ...widths) * WIDTH_TOLERANCE) / parseFloat(getComputedStyle(column).fontSize);
}

/** Gives the labels of each column the width of its widest, in em so that it holds at every body size. */
export function alignLabels(page: HTMLElement): void {
  const columns = listElements(page, '.aligns-labels');
  // All reads precede the writes, so that layout is forced once.
  const widthsEm = columns.map(measureWidestLabelEm);
  columns.forEach((column, index) => column.style.setProperty('--label-width', `${widthsEm[index]}em`));
}
