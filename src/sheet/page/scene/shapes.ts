import type { Rect, ShapeItem } from '../../scene';
import {
  insetBox,
  readBorderWidths,
  readBox,
  SIDES,
  traceBox,
  type Box,
  type Side,
  type SideLengths,
} from './box';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

/** Returns the region in which `side` shows its colour: the mitre lines, extended until two of them meet. */
function traceSideRegion(
  side: Side,
  { x, y, width, height }: Rect,
  { top, right, bottom, left }: SideLengths,
): string {
  const depth = Math.min(width / (left + right), height / (top + bottom));
  const [outerRight, outerBottom] = [x + width, y + height];
  const [innerLeft, innerRight] = [x + left * depth, outerRight - right * depth];
  const [innerTop, innerBottom] = [y + top * depth, outerBottom - bottom * depth];
  const regions = {
    top: `M${x} ${y}H${outerRight}L${innerRight} ${innerTop}H${innerLeft}Z`,
    right: `M${outerRight} ${y}V${outerBottom}L${innerRight} ${innerBottom}V${innerTop}Z`,
    bottom: `M${x} ${outerBottom}H${outerRight}L${innerRight} ${innerBottom}H${innerLeft}Z`,
    left: `M${x} ${y}V${outerBottom}L${innerLeft} ${innerBottom}V${innerTop}Z`,
  };
  return regions[side];
}

function readBorders(box: Box, style: CSSStyleDeclaration): ShapeItem[] {
  const widths = readBorderWidths(style);
  const path = traceBox(box) + traceBox(insetBox(box, widths));
  const sides = SIDES.filter((side) => widths[side] > 0);
  const readColor = (side: Side): string => style.getPropertyValue(`border-${side}-color`);
  const colors = Array.from(new Set(sides.map(readColor)));
  if (colors.length === 1) return colors.map((color) => ({ kind: 'shape', path, color }));
  return sides.map((side) => ({
    kind: 'shape',
    path,
    color: readColor(side),
    clipPath: traceSideRegion(side, box, widths),
  }));
}

/** Returns the background and the borders of `element`. */
export function readShapes(element: Element, style: CSSStyleDeclaration, origin: DOMRect): ShapeItem[] {
  const { backgroundColor, borderWidth } = style;
  if (backgroundColor === TRANSPARENT && borderWidth === '0px') return [];
  const box = readBox(element, style, origin);
  if (box.width === 0 || box.height === 0) return [];
  const background: ShapeItem = { kind: 'shape', path: traceBox(box), color: backgroundColor };
  return [background, ...readBorders(box, style)].filter(({ color }) => color !== TRANSPARENT);
}
