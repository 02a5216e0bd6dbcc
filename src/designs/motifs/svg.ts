/** SVG source, or a nested list of it in painting order. */
export type Markup = string | readonly Markup[];

export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** Applied in the order scale, rotation (clockwise degrees), translation. */
export interface Placement {
  x?: number;
  y?: number;
  rotation?: number;
  scale?: number;
  scaleX?: number;
  scaleY?: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Attributes = Record<string, string | number | undefined>;

const UNTRANSFORMED_ELEMENT = /^<(?![^>]* transform=)[^>]*\/>$/;

export function formatNumber(value: number, decimalCount = 2): string {
  const factor = 10 ** decimalCount;
  return String(Math.round(value * factor) / factor);
}

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

/** Omits attributes whose value is `undefined`, so that the element inherits them. */
export function createElement(tagName: string, attributes: Attributes, children?: Markup): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${typeof value === 'number' ? formatNumber(value) : value}"`)
    .join('');
  return children === undefined
    ? `<${tagName}${attributeText}/>`
    : `<${tagName}${attributeText}>${joinMarkup(children)}</${tagName}>`;
}

function toAttributes({ fill, stroke, strokeWidth }: Paint): Attributes {
  return { fill, stroke, 'stroke-width': strokeWidth };
}

export function applyPaint(paint: Paint, children: Markup): string {
  return createElement('g', toAttributes(paint), children);
}

export function drawPath(pathData: string, paint: Paint = {}): string {
  return createElement('path', { d: pathData, ...toAttributes(paint) });
}

export function fillPath(pathData: string, fill: string): string {
  return drawPath(pathData, { fill, stroke: 'none' });
}

export function strokePath(pathData: string, stroke?: string, strokeWidth?: number): string {
  return drawPath(pathData, { fill: 'none', stroke, strokeWidth });
}

export function drawCircle({
  x,
  y,
  radius,
  ...paint
}: Paint & { x?: number; y?: number; radius: number }): string {
  return createElement('circle', { cx: x, cy: y, r: radius, ...toAttributes(paint) });
}

export function drawRect({
  x,
  y,
  width,
  height,
  radius,
  ...paint
}: Paint & Box & { radius?: number }): string {
  return createElement('rect', { x, y, width, height, rx: radius, ...toAttributes(paint) });
}

/** Draws round dots along `pathData` as one dashed stroke, which is far smaller than a circle for each. */
export function drawBeads(pathData: string, { color, diameter, spacing }: BeadStyle): string {
  const dashLength = 0.01;
  return createElement('path', {
    d: pathData,
    ...toAttributes({ fill: 'none', stroke: color, strokeWidth: diameter }),
    'stroke-dasharray': `${dashLength} ${formatNumber(spacing - dashLength, 4)}`,
  });
}

export interface BeadStyle {
  color: string;
  diameter: number;
  spacing: number;
}

export function placeAt(placement: Placement, children: Markup): string {
  const { x = 0, y = 0, rotation = 0, scale = 1, scaleX = scale, scaleY = scale } = placement;
  const steps = [];
  if (x !== 0 || y !== 0) steps.push(`translate(${formatNumber(x)} ${formatNumber(y)})`);
  if (rotation !== 0) steps.push(`rotate(${formatNumber(rotation)})`);
  if (scaleX !== 1 || scaleY !== 1)
    steps.push(`scale(${formatNumber(scaleX, 4)} ${formatNumber(scaleY, 4)})`);
  const source = joinMarkup(children);
  if (steps.length === 0) return source;
  const transform = steps.join(' ');
  // Renderers clone every node under a <use>, so a lone element takes the transform without a group.
  return UNTRANSFORMED_ELEMENT.test(source)
    ? source.replace('/>', ` transform="${transform}"/>`)
    : createElement('g', { transform }, source);
}

/** Returns `children` and their reflection in the vertical line `x = axisX`. */
export function mirrorX(children: Markup, axisX = 0): Markup {
  return [children, placeAt({ x: 2 * axisX, scaleX: -1 }, children)];
}

/** Returns `children` and their reflection in the horizontal line `y = axisY`. */
export function mirrorY(children: Markup, axisY = 0): Markup {
  return [children, placeAt({ y: 2 * axisY, scaleY: -1 }, children)];
}

/** Returns `children` and their reflection in the line `y = x`, which makes an L-shaped corner piece. */
export function mirrorDiagonal(children: Markup): Markup {
  return [children, createElement('g', { transform: 'matrix(0 1 1 0 0 0)' }, children)];
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}
