/** Offsets along a list. */
export interface Span {
  top: number;
  bottom: number;
}

/** `end` is exclusive. */
export interface RowRange {
  start: number;
  end: number;
}

/** Returns the rows that overlap `span`, in a list whose rows have `heights`. */
export function findRowRange(heights: readonly number[], span: Span): RowRange {
  const range = { start: 0, end: 0 };
  let rowTop = 0;
  for (const height of heights) {
    if (rowTop + height <= span.top) range.start++;
    if (rowTop < span.bottom) range.end++;
    rowTop += height;
  }
  return range;
}
