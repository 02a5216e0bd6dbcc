// The geometry of a CSS box with rounded corners.
import type { Rect } from '../../scene';

export const SIDES = ['top', 'right', 'bottom', 'left'] as const;
export type Side = (typeof SIDES)[number];
export type SideLengths = Record<Side, number>;

interface Radius {
  x: number;
  y: number;
}

export interface Box extends Rect {
  topLeft: Radius;
  topRight: Radius;
  bottomRight: Radius;
  bottomLeft: Radius;
}

/** `value` is a computed corner radius: one or two lengths or percentages. */
function parseRadius(value: string, { width, height }: Rect): Radius {
  const [horizontal = '0', vertical = horizontal] = value.split(' ');
  const resolveLength = (length: string, base: number): number =>
    parseFloat(length) * (length.endsWith('%') ? base / 100 : 1);
  return { x: resolveLength(horizontal, width), y: resolveLength(vertical, height) };
}

/** Returns the border box of `element`, relative to `origin`. */
export function readBox(element: Element, style: CSSStyleDeclaration, origin: DOMRect): Box {
  const rect = element.getBoundingClientRect();
  const { width, height } = rect;
  const topLeft = parseRadius(style.borderTopLeftRadius, rect);
  const topRight = parseRadius(style.borderTopRightRadius, rect);
  const bottomRight = parseRadius(style.borderBottomRightRadius, rect);
  const bottomLeft = parseRadius(style.borderBottomLeftRadius, rect);

  // CSS shrinks all radii by one factor until no two corners overlap.
  const radiiWidth = Math.max(topLeft.x + topRight.x, bottomLeft.x + bottomRight.x);
  const radiiHeight = Math.max(topLeft.y + bottomLeft.y, topRight.y + bottomRight.y);
  const scale = Math.min(
    radiiWidth > width ? width / radiiWidth : 1,
    radiiHeight > height ? height / radiiHeight : 1,
  );
  for (const radius of [topLeft, topRight, bottomRight, bottomLeft]) {
    radius.x *= scale;
    radius.y *= scale;
  }
  return {
    x: rect.x - origin.x,
    y: rect.y - origin.y,
    width,
    height,
    topLeft,
    topRight,
    bottomRight,
    bottomLeft,
  };
}

/** Reads the four lengths whose property names `getProperty` returns. */
export function readSideLengths(
  style: CSSStyleDeclaration,
  getProperty: (side: Side) => string,
): SideLengths {
  const readLength = (side: Side): number => parseFloat(style.getPropertyValue(getProperty(side)));
  return {
    top: readLength('top'),
    right: readLength('right'),
    bottom: readLength('bottom'),
    left: readLength('left'),
  };
}

export function readBorderWidths(style: CSSStyleDeclaration): SideLengths {
  return readSideLengths(style, (side) => `border-${side}-width`);
}

function shrinkRadius({ x, y }: Radius, insetX: number, insetY: number): Radius {
  return { x: Math.max(0, x - insetX), y: Math.max(0, y - insetY) };
}

export function insetBox(box: Box, { top, right, bottom, left }: SideLengths): Box {
  return {
    x: box.x + left,
    y: box.y + top,
    width: box.width - left - right,
    height: box.height - top - bottom,
    topLeft: shrinkRadius(box.topLeft, left, top),
    topRight: shrinkRadius(box.topRight, right, top),
    bottomRight: shrinkRadius(box.bottomRight, right, bottom),
    bottomLeft: shrinkRadius(box.bottomLeft, left, bottom),
  };
}

function traceCorner(radius: Radius, endX: number, endY: number): string {
  return radius.x > 0 && radius.y > 0 ? `A${radius.x} ${radius.y} 0 0 1 ${endX} ${endY}` : `L${endX} ${endY}`;
}

/** Returns the outline of a box as SVG path data. */
export function traceBox({ x, y, width, height, topLeft, topRight, bottomRight, bottomLeft }: Box): string {
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + topLeft.x} ${y}H${right - topRight.x}`,
    traceCorner(topRight, right, y + topRight.y),
    `V${bottom - bottomRight.y}`,
    traceCorner(bottomRight, right - bottomRight.x, bottom),
    `H${x + bottomLeft.x}`,
    traceCorner(bottomLeft, x, bottom - bottomLeft.y),
    `V${y + topLeft.y}`,
    traceCorner(topLeft, x + topLeft.x, y),
    'Z',
  ].join('');
}
