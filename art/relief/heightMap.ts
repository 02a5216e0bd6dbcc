import { getBounds, getPoint, sampleSpline } from '../drawing/spline';
import type { Bounds, Point, PointList } from '../drawing/spline';

/** One value for each square drawing unit of the bounds, in row-major order. */
export interface HeightMap extends Bounds {
  values: Float32Array;
}

const BLUR_PASS_COUNT = 3;
const SCANLINES_PER_ROW = 8;

export function createHeightMap({ x, y, width, height }: Bounds): HeightMap {
  return { x, y, width, height, values: new Float32Array(width * height) };
}

/** Returns the value at drawing coordinates (`x`, `y`), clamped to the edge of `map`. */
export function getValue(map: HeightMap, x: number, y: number): number {
  const column = Math.max(0, Math.min(map.width - 1, Math.floor(x - map.x)));
  const row = Math.max(0, Math.min(map.height - 1, Math.floor(y - map.y)));
  return map.values[row * map.width + column] ?? 0;
}

/** Adds `getIncrement`, evaluated at the cell's center, to each cell of `map` within `region`. */
export function addToRegion(
  map: HeightMap,
  region: Bounds,
  getIncrement: (x: number, y: number) => number,
): void {
  const endX = Math.min(region.x + region.width, map.x + map.width);
  const endY = Math.min(region.y + region.height, map.y + map.height);
  for (let y = Math.max(region.y, map.y); y < endY; y++) {
    for (let x = Math.max(region.x, map.x); x < endX; x++) {
      const index = (y - map.y) * map.width + (x - map.x);
      map.values[index] = (map.values[index] ?? 0) + getIncrement(x + 0.5, y + 0.5);
    }
  }
}

/** Returns, in ascending order, the x coordinates at which `polygon` crosses the scanline at `y`. */
function findCrossings(polygon: Point[], y: number): number[] {
  const crossings: number[] = [];
  let start = getPoint(polygon, -1, 'closed');
  for (const end of polygon) {
    if (y >= Math.min(start.y, end.y) && y < Math.max(start.y, end.y)) {
      crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
    }
    start = end;
  }
  return crossings.sort((first, second) => first - second);
}

/** Returns an anti-aliased map that is 1 inside `outline` and 0 outside it. */
export function rasterizeMask(outline: PointList, margin: number): HeightMap {
  const polygon = sampleSpline(outline, 'closed', 4);
  const mask = createHeightMap(getBounds(polygon, margin));
  const shapeBounds = getBounds(polygon, 0);
  for (let y = shapeBounds.y; y < shapeBounds.y + shapeBounds.height; y += 1 / SCANLINES_PER_ROW) {
    const crossings = findCrossings(polygon, y);
    for (let index = 0; index < crossings.length; index += 2) {
      const [left = 0, right = 0] = crossings.slice(index, index + 2);
      const span = {
        x: Math.floor(left),
        y: Math.floor(y),
        width: Math.ceil(right) - Math.floor(left),
        height: 1,
      };
      addToRegion(
        mask,
        span,
        (x) => (Math.min(right, x + 0.5) - Math.max(left, x - 0.5)) / SCANLINES_PER_ROW,
      );
    }
  }
  return mask;
}

/** Applies an exponential moving average in place to `count` values that are `stride` apart. */
function smoothLine(
  values: Float32Array,
  startIndex: number,
  stride: number,
  count: number,
  decay: number,
): void {
  let average = values[startIndex] ?? 0;
  for (let step = 0; step < count; step++) {
    const index = startIndex + step * stride;
    average = decay * average + (1 - decay) * (values[index] ?? 0);
    values[index] = average;
  }
}

/** Approximates a Gaussian blur with a recursive filter, whose cost does not depend on `deviation`. */
export function blurMap(map: HeightMap, deviation: number): HeightMap {
  const { width, height } = map;
  const values = map.values.slice();
  const sweepVariance = deviation ** 2 / (2 * BLUR_PASS_COUNT);
  const decay = (1 + 2 * sweepVariance - Math.sqrt(1 + 4 * sweepVariance)) / (2 * sweepVariance);
  for (let pass = 0; pass < BLUR_PASS_COUNT; pass++) {
    for (let row = 0; row < height; row++) {
      smoothLine(values, row * width, 1, width, decay);
      smoothLine(values, (row + 1) * width - 1, -1, width, decay);
    }
    for (let column = 0; column < width; column++) {
      smoothLine(values, column, width, height, decay);
      smoothLine(values, (height - 1) * width + column, -width, height, decay);
    }
  }
  return { x: map.x, y: map.y, width, height, values };
}
