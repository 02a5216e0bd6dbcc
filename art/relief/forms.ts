import { getBounds, getDirection, getDistance, getPoint, getTaper, sampleSpline } from '../drawing/spline';
import type { PointList } from '../drawing/spline';
import { addToRegion, blurMap, createHeightMap, getValue, rasterizeMask } from './heightMap';
import type { HeightMap } from './heightMap';

/** Adds a shape to a height map. Every form with a negative `height` carves a hollow instead. */
export type Form = (map: HeightMap) => void;

/** A Gaussian is negligible beyond this many standard deviations. */
const GAUSSIAN_EXTENT = 4;

/** A Gaussian bump. `radiusX` and `radiusY` are its standard deviations. */
export function createDome(x: number, y: number, radiusX: number, radiusY: number, height: number): Form {
  const region = getBounds([{ x, y }], GAUSSIAN_EXTENT * Math.max(radiusX, radiusY));
  return (map) =>
    addToRegion(
      map,
      region,
      (cellX, cellY) => height * Math.exp(-(((cellX - x) / radiusX) ** 2 + ((cellY - y) / radiusY) ** 2) / 2),
    );
}

/** Raises the inside of `outline`, with an edge blurred by `blur`. */
export function createPlateau(outline: PointList, height: number, blur: number): Form {
  return (map) => {
    const mask = blurMap(rasterizeMask(outline, GAUSSIAN_EXTENT * blur), blur);
    addToRegion(map, mask, (x, y) => height * getValue(mask, x, y));
  };
}

/**
 * An asymmetric ridge that fades out at both ends of `line`. The widths are standard deviations;
 * for a line that runs left to right, `upperWidth` applies above it and `lowerWidth` below it.
 */
export function createFold(line: PointList, height: number, upperWidth: number, lowerWidth: number): Form {
  const maxWidth = Math.max(upperWidth, lowerWidth);
  const stampLength = Math.max(2, maxWidth / 2);
  return (map) => {
    const samples = sampleSpline(line, 'open', stampLength / 1.5);
    samples.forEach((point, index) => {
      const previous = getPoint(samples, index - 1, 'open');
      const next = getPoint(samples, index + 1, 'open');
      const tangent = getDirection(previous, next);
      const taper = getTaper(index, samples.length);
      const weight = getDistance(previous, next) / 2 / (stampLength * Math.sqrt(2 * Math.PI));
      addToRegion(map, getBounds([point], GAUSSIAN_EXTENT * Math.max(maxWidth, stampLength)), (x, y) => {
        const along = ((x - point.x) * tangent.x + (y - point.y) * tangent.y) / stampLength;
        const offset = (y - point.y) * tangent.x - (x - point.x) * tangent.y;
        const across = offset / (offset < 0 ? upperWidth : lowerWidth);
        const squaredDistance = along * along + across * across;
        return squaredDistance > GAUSSIAN_EXTENT ** 2
          ? 0
          : height * taper * weight * Math.exp(-squaredDistance / 2);
      });
    });
  };
}

export function createRidge(line: PointList, height: number, width: number): Form {
  return createFold(line, height, width, width);
}

/** Applies `forms` and their reflection across x = 0. The target map must be symmetric about that axis. */
export function mirrorForms(...forms: Form[]): Form {
  return (map) => {
    const half = createHeightMap(map);
    forms.forEach((applyForm) => applyForm(half));
    addToRegion(map, map, (x, y) => getValue(half, x, y) + getValue(half, -x, y));
  };
}
