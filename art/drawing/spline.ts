/** Space-separated `x,y` points that lie on a curve. A trailing `!` marks a corner: `'0,0! 5,8 10,0!'`. */
export type PointList = string;

export interface Point {
  x: number;
  y: number;
  isCorner?: boolean;
}

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Closure = 'open' | 'closed';
type BezierSegment = [start: Point, startHandle: Point, endHandle: Point, end: Point];

export function parsePoints(pointList: PointList): Point[] {
  return pointList
    .trim()
    .split(/\s+/)
    .map((token) => {
      const match = /^(-?[\d.]+),(-?[\d.]+)(!?)$/.exec(token);
      if (!match) throw new Error(`Invalid point "${token}" in point list "${pointList}"`);
      return { x: Number(match[1]), y: Number(match[2]), isCorner: match[3] === '!' };
    });
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

function formatPointList(points: Point[]): PointList {
  return points.map((point) => formatPoint(point) + (point.isCorner ? '!' : '')).join(' ');
}

/** Reflects `pointList` across x = 0. */
export function reflectPoints(pointList: PointList): PointList {
  return formatPointList(parsePoints(pointList).map((point) => ({ ...point, x: -point.x })));
}

/** Completes a symmetric outline from `rightHalf`, whose first and last points lie on x = 0. */
export function completeOutline(rightHalf: PointList): PointList {
  const leftHalf = parsePoints(reflectPoints(rightHalf)).slice(1, -1).reverse();
  return `${rightHalf} ${formatPointList(leftHalf)}`;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the unit vector from `from` to `to`. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** Returns `points[index]`. An out-of-range index wraps on a closed curve and clamps on an open one. */
export function getPoint(points: Point[], index: number, closure: Closure): Point {
  const count = points.length;
  const point =
    points[closure === 'closed' ? (index + count) % count : Math.max(0, Math.min(count - 1, index))];
  if (!point) throw new Error('points must not be empty');
  return point;
}

function buildSegments(pointList: PointList, closure: Closure): BezierSegment[] {
  const points = parsePoints(pointList);
  const getHandle = (index: number, length: number): Point => {
    const point = getPoint(points, index, closure);
    if (point.isCorner) return point;
    const tangent = getDirection(getPoint(points, index - 1, closure), getPoint(points, index + 1, closure));
    return { x: point.x + tangent.x * length, y: point.y + tangent.y * length };
  };
  const starts = closure === 'closed' ? points : points.slice(0, -1);
  return starts.map((start, index) => {
    const end = getPoint(points, index + 1, closure);
    const handleLength = getDistance(start, end) / 3;
    return [start, getHandle(index, handleLength), getHandle(index + 1, -handleLength), end];
  });
}

function evaluateSegment([start, startHandle, endHandle, end]: BezierSegment, t: number): Point {
  const evaluateAxis = (axis: 'x' | 'y'): number =>
    (1 - t) ** 3 * start[axis] +
    3 * (1 - t) ** 2 * t * startHandle[axis] +
    3 * (1 - t) * t ** 2 * endHandle[axis] +
    t ** 3 * end[axis];
  return { x: evaluateAxis('x'), y: evaluateAxis('y') };
}

/** Returns SVG path data for the spline through `pointList`. */
export function buildPathData(pointList: PointList, closure: Closure): string {
  const commands = buildSegments(pointList, closure).map(
    ([start, ...controls], index) =>
      `${index === 0 ? `M${formatPoint(start)}` : ''}C${controls.map(formatPoint).join(' ')}`,
  );
  return commands.join('') + (closure === 'closed' ? 'Z' : '');
}

/** Returns points about `spacing` units apart along the spline, including both ends. */
export function sampleSpline(pointList: PointList, closure: Closure, spacing: number): Point[] {
  return buildSegments(pointList, closure).flatMap((segment, index) => {
    const [start, , , end] = segment;
    const stepCount = Math.max(1, Math.round(getDistance(start, end) / spacing));
    const samples = Array.from({ length: stepCount }, (_, step) =>
      evaluateSegment(segment, (step + 1) / stepCount),
    );
    return index === 0 ? [start, ...samples] : samples;
  });
}

/** Returns a factor that is 0 at the first and last of `sampleCount` samples, and 1 at the middle. */
export function getTaper(index: number, sampleCount: number): number {
  return Math.abs(Math.sin((Math.PI * index) / (sampleCount - 1))) ** 0.7;
}

export function getBounds(points: Point[], margin: number): Bounds {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.floor(Math.min(...xValues) - margin);
  const y = Math.floor(Math.min(...yValues) - margin);
  return {
    x,
    y,
    width: Math.ceil(Math.max(...xValues) + margin) - x,
    height: Math.ceil(Math.max(...yValues) + margin) - y,
  };
}
