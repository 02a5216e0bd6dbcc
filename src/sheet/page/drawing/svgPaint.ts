import type { Fill, Gradient, Stroke } from './drawing';
import { findDefinition, readNumber } from './svgGeometry';
import { readGradient } from './svgGradient';

/** The inherited presentation attributes, with their initial values. */
export const INITIAL_PAINT = {
  fill: '#000000',
  'fill-opacity': '1',
  'fill-rule': 'nonzero',
  stroke: 'none',
  'stroke-opacity': '1',
  'stroke-width': '1',
  'stroke-linecap': 'butt',
  'stroke-linejoin': 'miter',
  'stroke-miterlimit': '4',
  'stroke-dasharray': 'none',
  'stroke-dashoffset': '0',
  opacity: 1,
};

export type Paint = typeof INITIAL_PAINT;

/** The `opacity` of a group is applied to each of its shapes. */
export function inheritPaint(element: Element, parentPaint: Paint): Paint {
  const names = element.getAttributeNames().filter((name) => name in INITIAL_PAINT);
  const attributes = Object.fromEntries(names.map((name) => [name, element.getAttribute(name)]));
  return { ...parentPaint, ...attributes, opacity: parentPaint.opacity * readNumber(element, 'opacity', 1) };
}

function resolveColor(shape: Element, value: string): string | Gradient {
  return value.startsWith('url(') ? readGradient(findDefinition(shape, value), shape) : value;
}

export function resolveFill(shape: Element, paint: Paint): Fill | null {
  if (paint.fill === 'none') return null;
  return {
    color: resolveColor(shape, paint.fill),
    opacity: paint.opacity * Number(paint['fill-opacity']),
    rule: paint['fill-rule'] as CanvasFillRule,
  };
}

export function resolveStroke(shape: Element, paint: Paint): Stroke | null {
  const width = Number(paint['stroke-width']);
  if (paint.stroke === 'none' || width === 0) return null;
  return {
    color: resolveColor(shape, paint.stroke),
    opacity: paint.opacity * Number(paint['stroke-opacity']),
    width,
    cap: paint['stroke-linecap'] as CanvasLineCap,
    join: paint['stroke-linejoin'] as CanvasLineJoin,
    miterLimit: Number(paint['stroke-miterlimit']),
    dashes: Array.from(paint['stroke-dasharray'].match(/[\d.]+/g) ?? [], Number),
    dashOffset: Number(paint['stroke-dashoffset']),
  };
}
