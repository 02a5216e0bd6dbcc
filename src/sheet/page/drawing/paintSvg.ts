import type { Rect } from '../../scene';
import type { DrawingNode, Gradient, GroupNode, PathNode } from './drawing';
import { getDrawing } from './parseSvg';

const outlinesByNode = new WeakMap<PathNode, Path2D>();

function toCanvasStyle(context: CanvasRenderingContext2D, color: string | Gradient): string | CanvasGradient {
  if (typeof color === 'string') return color;
  const gradient =
    color.kind === 'linear'
      ? context.createLinearGradient(...color.points)
      : context.createRadialGradient(...color.circles);
  for (const stop of color.stops) gradient.addColorStop(stop.offset, stop.color);
  return gradient;
}

function paintPath(context: CanvasRenderingContext2D, node: PathNode): void {
  const { path, fill, stroke } = node;
  const outline = outlinesByNode.get(node) ?? new Path2D(path);
  outlinesByNode.set(node, outline);
  if (fill) {
    context.fillStyle = toCanvasStyle(context, fill.color);
    context.globalAlpha = fill.opacity;
    context.fill(outline, fill.rule);
  }
  if (stroke) {
    context.strokeStyle = toCanvasStyle(context, stroke.color);
    context.globalAlpha = stroke.opacity;
    context.lineWidth = stroke.width;
    context.lineCap = stroke.cap;
    context.lineJoin = stroke.join;
    context.miterLimit = stroke.miterLimit;
    context.lineDashOffset = stroke.dashOffset;
    context.setLineDash(stroke.dashes);
    context.stroke(outline);
  }
}

/** Paints an SVG `data:` URI, stretched to a rectangle. */
export function paintSvg(
  context: CanvasRenderingContext2D,
  svgUri: string,
  { x, y, width, height }: Rect,
): void {
  const { root, symbols } = getDrawing(svgUri);

  function paintGroup({ matrix, clip, children }: GroupNode): void {
    context.save();
    if (matrix) context.transform(...matrix);
    if (clip) context.clip(new Path2D(clip.path), clip.rule);
    children.forEach(paintNode);
    context.restore();
  }

  function paintNode(node: DrawingNode): void {
    if (node.kind === 'path') paintPath(context, node);
    else if (node.kind === 'group') paintGroup(node);
    else symbols[node.symbolIndex]?.forEach(paintNode);
  }

  paintGroup({ kind: 'group', matrix: [width, 0, 0, height, x, y], children: [root] });
}
