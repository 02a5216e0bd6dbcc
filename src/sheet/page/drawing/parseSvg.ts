import type { Drawing, DrawingNode, GroupNode, UseNode } from './drawing';
import { findDefinition, readNumber, traceShape } from './svgGeometry';
import { inheritPaint, INITIAL_PAINT, resolveFill, resolveStroke, type Paint } from './svgPaint';

export const SVG_URI_PREFIX = 'data:image/svg+xml,';

const drawingsByUri = new Map<string, Drawing>();

function readClip(element: Element): GroupNode['clip'] {
  const reference = element.getAttribute('clip-path');
  if (!reference) return undefined;
  const clipPath = findDefinition(element, reference);
  const rule = clipPath.querySelector('[clip-rule=evenodd]') ? 'evenodd' : 'nonzero';
  return { path: Array.from(clipPath.children, traceShape).join(''), rule };
}

function readMatrix(element: Element): GroupNode['matrix'] {
  if (!element.hasAttribute('transform')) return undefined;
  const matrix = (element as SVGGraphicsElement).transform.baseVal.consolidate()?.matrix;
  return matrix && [matrix.a, matrix.b, matrix.c, matrix.d, matrix.e, matrix.f];
}

function parseSvg(svgUri: string): Drawing {
  const symbols: DrawingNode[][] = [];
  const symbolIndexesByKey = new Map<string, number>();

  function addSymbol(nodes: DrawingNode[]): number {
    symbols.push(nodes);
    return symbols.length - 1;
  }

  function readUse(element: Element, paint: Paint): DrawingNode {
    const href = element.getAttribute('href') ?? '';
    const key = [href, ...Object.values(paint)].join();
    const symbolIndex =
      symbolIndexesByKey.get(key) ?? addSymbol(readElement(findDefinition(element, href), paint));
    symbolIndexesByKey.set(key, symbolIndex);
    const use: UseNode = { kind: 'use', symbolIndex };
    const [x, y] = [readNumber(element, 'x'), readNumber(element, 'y')];
    return x === 0 && y === 0 ? use : { kind: 'group', matrix: [1, 0, 0, 1, x, y], children: [use] };
  }

  function readContent(element: Element, paint: Paint): DrawingNode[] {
    switch (element.tagName) {
      case 'defs':
        return [];
      case 'svg':
      case 'g':
        return Array.from(element.children).flatMap((child) => readElement(child, paint));
      case 'use':
        return [readUse(element, paint)];
      default:
        return [
          {
            kind: 'path',
            path: traceShape(element),
            fill: resolveFill(element, paint),
            stroke: resolveStroke(element, paint),
          },
        ];
    }
  }

  function readElement(element: Element, parentPaint: Paint): DrawingNode[] {
    const children = readContent(element, inheritPaint(element, parentPaint));
    const [matrix, clip] = [readMatrix(element), readClip(element)];
    return matrix || clip ? [{ kind: 'group', matrix, clip, children }] : children;
  }

  const source = decodeURIComponent(svgUri.slice(SVG_URI_PREFIX.length));
  const root = new DOMParser().parseFromString(source, 'image/svg+xml').querySelector('svg');
  if (!root) throw new Error('svgUri has no <svg> element');
  const { x, y, width, height } = root.viewBox.baseVal;
  const matrix: GroupNode['matrix'] = [1 / width, 0, 0, 1 / height, -x / width, -y / height];
  return { root: { kind: 'group', matrix, children: readElement(root, INITIAL_PAINT) }, symbols };
}

/** Returns the drawing of an SVG `data:` URI, which is parsed once. Its viewBox fills the unit square. */
export function getDrawing(svgUri: string): Drawing {
  const drawing = drawingsByUri.get(svgUri) ?? parseSvg(svgUri);
  drawingsByUri.set(svgUri, drawing);
  return drawing;
}
