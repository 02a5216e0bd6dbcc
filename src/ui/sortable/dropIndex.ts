/** Returns the index at which a row lands after moving by `distance`: it passes a neighbour at half its height. */
export function findDropIndex(heights: readonly number[], fromIndex: number, distance: number): number {
  const direction = distance < 0 ? -1 : 1;
  let remainingDistance = Math.abs(distance);
  for (let index = fromIndex; ; index += direction) {
    const neighbourHeight = heights[index + direction];
    if (neighbourHeight === undefined || remainingDistance <= neighbourHeight / 2) return index;
    remainingDistance -= neighbourHeight;
  }
}

/** Keeps a dragged row within its list. */
export function limitDistance(heights: readonly number[], fromIndex: number, distance: number): number {
  const sumHeights = (start: number, end?: number): number =>
    heights.slice(start, end).reduce((sum, height) => sum + height, 0);
  return Math.max(-sumHeights(0, fromIndex), Math.min(distance, sumHeights(fromIndex + 1)));
}
