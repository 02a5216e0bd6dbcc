/**
 * Returns the length of the text in those lines of `element` that end above `limitY`. An element with
 * markup is not split, and gives 0. The result is one of the engine's own line breaks, so it never divides a conjunct.
 */
export function measureFittingLength(element: HTMLElement, limitY: number): number {
  const text = element.firstChild;
  if (!(text instanceof Text)) return 0;

  const range = document.createRange();
  range.setStart(text, 0);
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    range.setEnd(text, middle);
    if (range.getBoundingClientRect().bottom <= limitY) low = middle;
    else high = middle - 1;
  }
  return low;
}
