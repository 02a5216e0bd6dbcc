import { createHash } from 'node:crypto';

import {
  buildPathData,
  formatPoint,
  getBounds,
  getDirection,
  getPoint,
  getTaper,
  sampleSpline,
} from './spline';
import type { Bounds, Closure, Point, PointList } from './spline';

/** A fragment of SVG. */
export type Markup = string;

export interface PaintOptions {
  opacity?: number;
  /** Standard deviation of a Gaussian blur, in drawing units. */
  blur?: number;
}

export interface Gradient {
  id: string;
  definition: Markup;
}

export type Paint = string | Gradient;
export type ColorStop = [offset: number, color: string];

/** Derives an element id from `content`, so that drawing functions need no shared counter. */
function createId(content: string): string {
  return `id${createHash('sha1').update(content).digest('hex').slice(0, 12)}`;
}

function createGradient(tag: string, attributes: string, stops: ColorStop[]): Gradient {
  const children = stops
    .map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`)
    .join('');
  const id = createId(attributes + children);
  return { id, definition: `<${tag} id="${id}" ${attributes}>${children}</${tag}>` };
}

/** The gradient runs from the shape's top left corner to `end`, given in fractions of its bounding box. */
export function createLinearGradient(stops: ColorStop[], end: Point = { x: 0, y: 1 }): Gradient {
  return createGradient('linearGradient', `x2="${end.x}" y2="${end.y}"`, stops);
}

/** `center` and `radius` are fractions of the shape's bounding box. */
export function createRadialGradient(
  stops: ColorStop[],
  center: Point = { x: 0.5, y: 0.5 },
  radius = 0.5,
): Gradient {
  return createGradient('radialGradient', `cx="${center.x}" cy="${center.y}" r="${radius}"`, stops);
}

function fillElement(tagAndGeometry: string, paint: Paint): Markup {
  return typeof paint === 'string'
    ? `<${tagAndGeometry} fill="${paint}"/>`
    : `${paint.definition}<${tagAndGeometry} fill="url(#${paint.id})"/>`;
}

/** The filter region is the shape's bounds, because the cost of a blur grows with the region's area. */
function applyOptions(element: Markup, points: Point[], { opacity = 1, blur = 0 }: PaintOptions): Markup {
  if (blur === 0) return applyOpacity(opacity, element);
  const { x, y, width, height } = getBounds(points, blur * 3 + 2);
  const region = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  const id = createId(region + blur);
  return (
    `<filter id="${id}" filterUnits="userSpaceOnUse" ${region} color-interpolation-filters="sRGB">` +
    `<feGaussianBlur stdDeviation="${blur}"/></filter>` +
    `<g opacity="${opacity}" filter="url(#${id})">${element}</g>`
  );
}

export function fillShape(outline: PointList, paint: Paint, options: PaintOptions = {}): Markup {
  const element = fillElement(`path d="${buildPathData(outline, 'closed')}"`, paint);
  return applyOptions(element, sampleSpline(outline, 'closed', 8), options);
}

export function fillCircle(x: number, y: number, radius: number, paint: Paint): Markup {
  return fillElement(`circle cx="${x}" cy="${y}" r="${radius}"`, paint);
}

export function fillRectangle({ x, y, width, height }: Bounds, paint: Paint, cornerRadius = 0): Markup {
  return fillElement(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}"`,
    paint,
  );
}

export function strokeCircle(x: number, y: number, radius: number, color: string, width: number): Markup {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function strokeSpline(pointList: PointList, closure: Closure, color: string, width: number): Markup {
  return (
    `<path d="${buildPathData(pointList, closure)}" fill="none" stroke="${color}" stroke-width="${width}" ` +
    'stroke-linecap="round" stroke-linejoin="round"/>'
  );
}

export function strokeLine(line: PointList, color: string, width: number): Markup {
  return strokeSpline(line, 'open', color, width);
}

export function strokeOutline(outline: PointList, color: string, width: number): Markup {
  return strokeSpline(outline, 'closed', color, width);
}

/** Draws a stroke that is `width` wide at its middle and tapers to a point at both ends. */
export function strokeTapered(
  line: PointList,
  color: string,
  width: number,
  options: PaintOptions = {},
): Markup {
  const samples = sampleSpline(line, 'open', 2);
  const buildEdge = (side: 1 | -1): Point[] =>
    samples.map((point, index) => {
      const tangent = getDirection(
        getPoint(samples, index - 1, 'open'),
        getPoint(samples, index + 1, 'open'),
      );
      const taper = getTaper(index, samples.length);
      const offset = (side * width * taper) / 2;
      return { x: point.x - tangent.y * offset, y: point.y + tangent.x * offset };
    });
  const polygon = [...buildEdge(1), ...buildEdge(-1).reverse()];
  return applyOptions(
    fillElement(`polygon points="${polygon.map(formatPoint).join(' ')}"`, color),
    polygon,
    options,
  );
}

/** Stacks `layers` from back to front. */
export function stackLayers(...layers: Markup[]): Markup {
  return layers.join('');
}

export function applyTransform(transform: string, ...layers: Markup[]): Markup {
  return `<g transform="${transform}">${layers.join('')}</g>`;
}

/** Applies `opacity` to each fill and stroke separately, which needs no offscreen buffer. */
export function applyOpacity(opacity: number, ...layers: Markup[]): Markup {
  return `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${layers.join('')}</g>`;
}

/** Draws `layers` and their reflection across x = 0. */
export function drawMirrored(...layers: Markup[]): Markup {
  return stackLayers(...layers, applyTransform('scale(-1 1)', ...layers));
}

/** Draws `count` copies of `layers`, evenly rotated about the origin. */
export function repeatRadially(count: number, ...layers: Markup[]): Markup {
  return Array.from({ length: count }, (_, index) =>
    applyTransform(`rotate(${(index * 360) / count})`, ...layers),
  ).join('');
}

function clipToElement(element: Markup, layers: Markup[]): Markup {
  const id = createId(element);
  return `<clipPath id="${id}">${element}</clipPath><g clip-path="url(#${id})">${layers.join('')}</g>`;
}

export function clipToShape(outline: PointList, ...layers: Markup[]): Markup {
  return clipToElement(`<path d="${buildPathData(outline, 'closed')}"/>`, layers);
}

/** The circle is centered on the origin. */
export function clipToCircle(radius: number, ...layers: Markup[]): Markup {
  return clipToElement(`<circle r="${radius}"/>`, layers);
}

export function createDocument({ x, y, width, height }: Bounds, ...layers: Markup[]): Markup {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${layers.join('')}</svg>`;
}
