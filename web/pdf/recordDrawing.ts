import type {
  Drawing,
  DrawingNode,
  Gradient,
  GroupNode,
  PathNode,
  Stroke,
} from '../../src/sheet/page/drawing/drawing';
import { drawForm, recordForm, type Form, type Pdf } from './pdfkitInternals';

function toPdfColor(pdf: Pdf, color: string | Gradient): string | PDFKit.PDFGradient {
  if (typeof color === 'string') return color;
  const gradient =
    color.kind === 'linear' ? pdf.linearGradient(...color.points) : pdf.radialGradient(...color.circles);
  for (const stop of color.stops) gradient.stop(stop.offset, stop.color);
  return gradient;
}

function applyStroke(
  pdf: Pdf,
  { color, opacity, width, cap, join, miterLimit, dashes, dashOffset }: Stroke,
): void {
  pdf.strokeColor(toPdfColor(pdf, color)).lineWidth(width).lineCap(cap).lineJoin(join).miterLimit(miterLimit);
  if (opacity < 1) pdf.strokeOpacity(opacity);
  // `pdf.dash` rejects the zero-length dashes that draw dots.
  if (dashes.length > 0) pdf.addContent(`[${dashes.join(' ')}] ${dashOffset} d`);
}

function drawPath(pdf: Pdf, { path, fill, stroke }: PathNode): void {
  if (!fill && !stroke) return;
  pdf.save();
  if (fill) pdf.fillColor(toPdfColor(pdf, fill.color));
  if (fill && fill.opacity < 1) pdf.fillOpacity(fill.opacity);
  if (stroke) applyStroke(pdf, stroke);
  pdf.path(path);
  if (fill && stroke) pdf.fillAndStroke(fill.rule);
  else if (fill) pdf.fill(fill.rule);
  else pdf.stroke();
  pdf.restore();
}

/**
 * Converts a drawing to a form that fills the unit square. Each symbol becomes a form of its own, so a
 * frame costs time and bytes for its distinct motifs, not for their thousands of copies.
 */
export function recordDrawing(pdf: Pdf, { root, symbols }: Drawing): Form {
  const symbolForms: Form[] = [];

  function drawSymbol(index: number): void {
    symbolForms[index] ??= recordForm(pdf, () => symbols[index]?.forEach(drawNode));
    drawForm(pdf, symbolForms[index]);
  }

  function drawGroup({ matrix, clip, children }: GroupNode): void {
    pdf.save();
    if (matrix) pdf.transform(...matrix);
    if (clip) pdf.path(clip.path).clip(clip.rule);
    children.forEach(drawNode);
    pdf.restore();
  }

  function drawNode(node: DrawingNode): void {
    if (node.kind === 'path') drawPath(pdf, node);
    else if (node.kind === 'group') drawGroup(node);
    else drawSymbol(node.symbolIndex);
  }

  return recordForm(pdf, () => drawNode(root));
}
