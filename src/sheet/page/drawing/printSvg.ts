// Rewrites an SVG so that Chromium prints it in few bytes. Chromium writes out every copy of a symbol, the outline
// of every dash, up to 64 curves for a quarter circle, and up to nine digits for a coordinate with a fraction.
import svgpath from 'svgpath';
import { createElement } from '../../../designs/motifs/svg';
import { expandDottedStroke } from './dottedStrokes';
import type { DrawingNode, Gradient, GroupNode, Matrix, PathNode, Stroke } from './drawing';
import { getDrawing, SVG_URI_PREFIX } from './parseSvg';
import { SVG_NAMESPACE } from './svgGeometry';

/** Every length is multiplied by this, so that coordinates can be rounded to integers. */
const UNIT_SCALE = 100;

function scaleLength(length: number): number {
  return length * UNIT_SCALE;
}

function scalePath(path: string): string {
  return svgpath(path).abs().unarc().scale(UNIT_SCALE).round(0).toString();
}

function renderTransform([a, b, c, d, e, f]: Matrix): string {
  return `matrix(${[a, b, c, d, scaleLength(e), scaleLength(f)].join()})`;
}

function renderGradient(id: string, gradient: Gradient): string {
  const attributes = { id, gradientUnits: 'userSpaceOnUse' };
  const stops = gradient.stops
    .map(({ offset, color }) => createElement('stop', { offset, 'stop-color': color }))
    .join('');
  if (gradient.kind === 'linear') {
    const [x1, y1, x2, y2] = gradient.points.map(scaleLength);
    return createElement('linearGradient', { ...attributes, x1, y1, x2, y2 }, stops);
  }
  const [cx, cy, r] = gradient.circles.slice(3).map(scaleLength);
  return createElement('radialGradient', { ...attributes, cx, cy, r }, stops);
}

function getStrokeAttributes(stroke: Stroke): Record<string, string | number | undefined> {
  return {
    'stroke-opacity': stroke.opacity,
    'stroke-width': scaleLength(stroke.width),
    'stroke-linecap': stroke.cap,
    'stroke-linejoin': stroke.join,
    'stroke-miterlimit': stroke.miterLimit,
    'stroke-dasharray': stroke.dashes.map(scaleLength).join() || undefined,
    'stroke-dashoffset': scaleLength(stroke.dashOffset),
  };
}

/** Returns an SVG `data:` URI that looks like `svgUri`, with integer coordinates, no arcs and no dashed dots. */
export function toPrintSvgUri(svgUri: string): string {
  const { root, symbols } = getDrawing(svgUri);
  const definitions: string[] = [];

  function addDefinition(render: (id: string) => string): string {
    const id = `definition${definitions.length}`;
    definitions.push(render(id));
    return id;
  }

  function renderColor(color: string | Gradient = 'none'): string {
    return typeof color === 'string' ? color : `url(#${addDefinition((id) => renderGradient(id, color))})`;
  }

  function renderPath({ path, fill, stroke }: PathNode): string {
    return createElement('path', {
      d: scalePath(path),
      fill: renderColor(fill?.color),
      'fill-opacity': fill?.opacity,
      'fill-rule': fill?.rule,
      ...(stroke && { stroke: renderColor(stroke.color), ...getStrokeAttributes(stroke) }),
    });
  }

  function renderClip({ path, rule }: NonNullable<GroupNode['clip']>): string {
    const outline = createElement('path', { d: scalePath(path), 'clip-rule': rule });
    return `url(#${addDefinition((id) => createElement('clipPath', { id }, outline))})`;
  }

  function renderGroup({ matrix, clip, children }: GroupNode): string {
    const attributes = {
      transform: matrix && renderTransform(matrix),
      'clip-path': clip && renderClip(clip),
    };
    return createElement('g', attributes, children.map(renderNode).join(''));
  }

  function renderNode(node: DrawingNode): string {
    if (node.kind === 'path') return renderPath(expandDottedStroke(node));
    return node.kind === 'group'
      ? renderGroup(node)
      : createElement('use', { href: `#symbol${node.symbolIndex}` });
  }

  const symbolGroups = symbols.map((nodes, index) =>
    createElement('g', { id: `symbol${index}` }, nodes.map(renderNode)),
  );
  const body = renderNode(root);
  const svg = createElement(
    'svg',
    { xmlns: SVG_NAMESPACE, viewBox: `0 0 ${UNIT_SCALE} ${UNIT_SCALE}`, preserveAspectRatio: 'none' },
    createElement('defs', {}, [definitions, symbolGroups]) + body,
  );
  return SVG_URI_PREFIX + encodeURIComponent(svg);
}
