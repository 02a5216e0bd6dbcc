import { setGradientBounds, type Pdf } from './pdfkitInternals';
import { findDefinition, measureShape, readNumber, traceShape } from './svgGeometry';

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
};

export type Paint = typeof INITIAL_PAINT;

export function inheritPaint(element: Element, parentPaint: Paint): Paint {
  const names = element.getAttributeNames().filter((name) => name in INITIAL_PAINT);
  return { ...parentPaint, ...Object.fromEntries(names.map((name) => [name, element.getAttribute(name)])) };
}

function createGradient(pdf: Pdf, definition: Element): PDFKit.PDFGradient {
  const read = (name: string, defaultValue: number): number => readNumber(definition, name, defaultValue);
  if (definition.tagName === 'linearGradient') {
    return pdf.linearGradient(read('x1', 0), read('y1', 0), read('x2', 1), read('y2', 0));
  }
  const [centerX, centerY] = [read('cx', 0.5), read('cy', 0.5)];
  return pdf.radialGradient(read('fx', centerX), read('fy', centerY), 0, centerX, centerY, read('r', 0.5));
}

/** `value` is the `fill` or `stroke` of `shape`. */
function resolveColor(pdf: Pdf, shape: Element, value: string): string | PDFKit.PDFGradient {
  if (!value.startsWith('url(')) return value;
  const definition = findDefinition(shape, value);
  const gradient = createGradient(pdf, definition);
  for (const stop of definition.children) {
    if (stop.hasAttribute('stop-opacity')) throw new Error('SVG stop-opacity is not supported in a PDF');
    gradient.stop(readNumber(stop, 'offset'), stop.getAttribute('stop-color') ?? INITIAL_PAINT.fill);
  }
  if (definition.getAttribute('gradientUnits') !== 'userSpaceOnUse')
    setGradientBounds(gradient, measureShape(shape));
  return gradient;
}

function applyFill(pdf: Pdf, shape: Element, paint: Paint): void {
  pdf.fillColor(resolveColor(pdf, shape, paint.fill));
  if (paint['fill-opacity'] !== '1') pdf.fillOpacity(Number(paint['fill-opacity']));
}

function applyStroke(pdf: Pdf, shape: Element, paint: Paint): void {
  pdf
    .strokeColor(resolveColor(pdf, shape, paint.stroke))
    .lineWidth(Number(paint['stroke-width']))
    .lineCap(paint['stroke-linecap'])
    .lineJoin(paint['stroke-linejoin'])
    .miterLimit(Number(paint['stroke-miterlimit']));
  if (paint['stroke-opacity'] !== '1') pdf.strokeOpacity(Number(paint['stroke-opacity']));
  if (paint['stroke-dasharray'] !== 'none') {
    // `pdf.dash` rejects the zero-length dashes that draw dots.
    pdf.addContent(`[${paint['stroke-dasharray'].replaceAll(',', ' ')}] ${paint['stroke-dashoffset']} d`);
  }
}

export function paintShape(pdf: Pdf, shape: Element, paint: Paint): void {
  const hasFill = paint.fill !== 'none';
  const hasStroke = paint.stroke !== 'none' && Number(paint['stroke-width']) > 0;
  if (!hasFill && !hasStroke) return;
  if (hasFill) applyFill(pdf, shape, paint);
  if (hasStroke) applyStroke(pdf, shape, paint);
  traceShape(pdf, shape);
  if (hasFill && hasStroke) pdf.fillAndStroke(paint['fill-rule']);
  else if (hasFill) pdf.fill(paint['fill-rule']);
  else pdf.stroke();
}
