import type { Pdf } from './pdfkitInternals';

/** A percentage is returned as a fraction. */
export function readNumber(element: Element, name: string, defaultValue = 0): number {
  const value = element.getAttribute(name);
  if (value === null) return defaultValue;
  return parseFloat(value) / (value.endsWith('%') ? 100 : 1);
}

/** `reference` is `#id` or `url(#id)`. */
export function findDefinition(element: Element, reference: string): SVGGraphicsElement {
  const selector = reference.replace(/^url\((.*)\)$/, '$1');
  const definition = element.ownerDocument.querySelector<SVGGraphicsElement>(selector);
  if (!definition) throw new Error(`The SVG has no definition for "${reference}"`);
  return definition;
}

export function applyTransform(pdf: Pdf, element: SVGGraphicsElement): void {
  const matrix = element.transform.baseVal.consolidate()?.matrix;
  if (matrix) pdf.transform(matrix.a, matrix.b, matrix.c, matrix.d, matrix.e, matrix.f);
}

/** Appends the outline of `shape` to the current path. */
export function traceShape(pdf: Pdf, shape: Element): Pdf {
  const read = (name: string): number => readNumber(shape, name);
  switch (shape.tagName) {
    case 'path':
      return pdf.path(shape.getAttribute('d') ?? '');
    case 'rect':
      return pdf.roundedRect(read('x'), read('y'), read('width'), read('height'), read('rx'));
    case 'circle':
      return pdf.circle(read('cx'), read('cy'), read('r'));
    case 'ellipse':
      return pdf.ellipse(read('cx'), read('cy'), read('rx'), read('ry'));
    case 'line':
      return pdf.moveTo(read('x1'), read('y1')).lineTo(read('x2'), read('y2'));
    case 'polyline':
      return pdf.path(`M${shape.getAttribute('points')}`);
    case 'polygon':
      return pdf.path(`M${shape.getAttribute('points')}Z`);
    default:
      throw new Error(`SVG element <${shape.tagName}> is not supported in a PDF`);
  }
}

export function measureShape(shape: Element): DOMRect {
  // getBBox works only on a rendered element.
  const svg = document.body.appendChild(document.createElementNS('http://www.w3.org/2000/svg', 'svg'));
  svg.style.position = 'fixed';
  const bounds = svg.appendChild(shape.cloneNode() as SVGGraphicsElement).getBBox();
  svg.remove();
  return bounds;
}
