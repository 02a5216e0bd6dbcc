import { formatNumber, mapRange, type Placement } from './svg';

export interface Point {
  x: number;
  y: number;
}

/** A template tag for path data that rounds the interpolated numbers. */
export function formatPath(parts: TemplateStringsArray, ...values: (number | string)[]): string {
  const texts = values.map((value) => (typeof value === 'number' ? formatNumber(value) : value));
  return parts.map((part, index) => part + (texts[index] ?? '')).join('');
}

/** Parses the format of SVG's `points` attribute: `"x,y x,y"`. */
export function parsePoints(source: string): Point[] {
  return source.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  });
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
}

/** Pairs each point with the unit vector from its predecessor to its successor. */
function addTangents(points: readonly Point[]): (Point & { tangent: Point })[] {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const distance = Math.hypot(next.x - previous.x, next.y - previous.y) || 1;
    return {
      ...point,
      tangent: { x: (next.x - previous.x) / distance, y: (next.y - previous.y) / distance },
    };
  });
}

/** Returns the path data of a smooth curve through `points`. `L` continues the preceding subpath. */
export function traceSpline(points: readonly Point[], startCommand: 'M' | 'L' = 'M'): string {
  const knots = addTangents(points);
  const segments = knots.map((end, index) => {
    const start = knots[index - 1];
    if (!start) return formatPath`${startCommand}${end.x} ${end.y}`;
    const handleLength = Math.hypot(end.x - start.x, end.y - start.y) * 0.35;
    const startHandle = formatPath`${start.x + start.tangent.x * handleLength} ${start.y + start.tangent.y * handleLength}`;
    const endHandle = formatPath`${end.x - end.tangent.x * handleLength} ${end.y - end.tangent.y * handleLength}`;
    return formatPath`C${startHandle} ${endHandle} ${end.x} ${end.y}`;
  });
  return segments.join('');
}

/** Returns the outline of a stroke through `points`. `getWidth` receives the progress from 0 to 1. */
export function traceTaperedStroke(points: readonly Point[], getWidth: (progress: number) => number): string {
  function offsetPoints(side: 1 | -1): Point[] {
    return addTangents(points).map(({ x, y, tangent }, index) => {
      const offset = (side * getWidth(index / (points.length - 1))) / 2;
      return { x: x - tangent.y * offset, y: y + tangent.x * offset };
    });
  }
  return `${traceSpline(offsetPoints(1))}${traceSpline(offsetPoints(-1).reverse(), 'L')}Z`;
}

export interface Spiral extends Point {
  radius: number;
  startAngle: number;
  /** Degrees turned on the way to the centre; positive is clockwise. */
  sweep: number;
}

export function sampleSpiral({ x, y, radius, startAngle, sweep }: Spiral): Point[] {
  const stepCount = Math.ceil(Math.abs(sweep) / 50);
  return mapRange(stepCount + 1, (index) => {
    const progress = index / stepCount;
    const offset = getPolarPoint(radius * (1 - 0.8 * progress), startAngle + sweep * progress);
    return { x: x + offset.x, y: y + offset.y };
  });
}

export function traceCircle(radius: number): string {
  return formatPath`M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius} ${radius} 0 0 1 0 ${-radius}`;
}

export function traceDiamond(halfWidth: number, halfHeight = halfWidth): string {
  return formatPath`M${-halfWidth} 0L0 ${-halfHeight}L${halfWidth} 0L0 ${halfHeight}Z`;
}

const COORDINATE_PAIR = /(-?[\d.]+)(?: |(?=-))(-?[\d.]+) ?/g;

/**
 * Returns one path that holds a copy of `pathData` at each placement. It renders much faster than an
 * element for each copy, but the copies cannot hide each other.
 * `pathData` may use only the absolute commands M, L, C, Q and Z.
 */
export function traceCopies(pathData: string, placements: readonly Placement[]): string {
  const copies = placements.map(
    ({ x = 0, y = 0, rotation = 0, scale = 1, scaleX = scale, scaleY = scale }) => {
      const { x: cosine, y: sine } = getPolarPoint(1, rotation);
      return pathData.replace(COORDINATE_PAIR, (_match, sourceX: string, sourceY: string) => {
        const scaledX = Number(sourceX) * scaleX;
        const scaledY = Number(sourceY) * scaleY;
        return formatPath`${x + scaledX * cosine - scaledY * sine} ${y + scaledX * sine + scaledY * cosine} `;
      });
    },
  );
  return copies.join('');
}

/** `traceCopies` with `count` copies rotated evenly about the origin. */
export function traceRing(pathData: string, count: number): string {
  return traceCopies(
    pathData,
    mapRange(count, (index) => ({ rotation: (index * 360) / count })),
  );
}
