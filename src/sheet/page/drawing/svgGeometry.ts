export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** A percentage is returned as a fraction. */
export function readNumber(element: Element, name: string, defaultValue = 0): number {
  const value = element.getAttribute(name);
  if (value === null) return defaultValue;
  return parseFloat(value) / (value.endsWith('%') ? 100 : 1);
}

/** `reference` is `#id` or `url(#id)`. */
export function findDefinition(element: Element, reference: string): Element {
  const definition = element.ownerDocument.querySelector(reference.replace(/^url\((.*)\)$/, '$1'));
  if (!definition) throw new Error(`The SVG has no definition for "${reference}"`);
  return definition;
}

function traceRect(x: number, y: number, width: number, height: number, cornerRadius: number): string {
  if (cornerRadius === 0) return `M${x} ${y}h${width}v${height}h${-width}Z`;
  const radiusX = Math.min(cornerRadius, width / 2);
  const radiusY = Math.min(cornerRadius, height / 2);
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${x + radiusX} ${y}`,
    `H${x + width - radiusX}${arc} ${radiusX} ${radiusY}`,
    `V${y + height - radiusY}${arc} ${-radiusX} ${radiusY}`,
    `H${x + radiusX}${arc} ${-radiusX} ${-radiusY}`,
    `V${y + radiusY}${arc} ${radiusX} ${-radiusY}Z`,
  ].join('');
}

function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x + radiusX} ${y}${arc} ${x - radiusX} ${y}${arc} ${x + radiusX} ${y}Z`;
}

/** Returns the outline of `shape` as path data. */
export function traceShape(shape: Element): string {
  const read = (name: string): number => readNumber(shape, name);
  switch (shape.tagName) {
    case 'path':
      return shape.getAttribute('d') ?? '';
    case 'rect':
      return traceRect(read('x'), read('y'), read('width'), read('height'), read('rx'));
    case 'circle':
      return traceEllipse(read('cx'), read('cy'), read('r'), read('r'));
    case 'ellipse':
      return traceEllipse(read('cx'), read('cy'), read('rx'), read('ry'));
    case 'line':
      return `M${read('x1')} ${read('y1')}L${read('x2')} ${read('y2')}`;
    case 'polyline':
      return `M${shape.getAttribute('points')}`;
    case 'polygon':
      return `M${shape.getAttribute('points')}Z`;
    default:
      throw new Error(`SVG element <${shape.tagName}> is not supported`);
  }
}

export function measureShape(shape: Element): DOMRect {
  // getBBox works only on a rendered element.
  const svg = document.body.appendChild(document.createElementNS(SVG_NAMESPACE, 'svg'));
  svg.style.position = 'fixed';
  const bounds = svg.appendChild(shape.cloneNode() as SVGGraphicsElement).getBBox();
  svg.remove();
  return bounds;
}
