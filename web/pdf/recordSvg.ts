import { drawForm, recordForm, type Form, type Pdf } from './pdfkitInternals';
import { applyTransform, findDefinition, readNumber, traceShape } from './svgGeometry';
import { inheritPaint, INITIAL_PAINT, paintShape, type Paint } from './svgPaint';

/**
 * Converts an SVG to a form whose viewBox fills the unit square. Each `<use>` target becomes a form of its own,
 * so a frame costs time and bytes for its distinct motifs, not for their thousands of copies.
 */
export function recordSvg(pdf: Pdf, svgSource: string): Form {
  const formsByKey = new Map<string, Form>();

  function drawUse(element: Element, paint: Paint): void {
    const href = element.getAttribute('href') ?? '';
    // A form sets all of its paint, so a target that inherits other paint needs another form.
    const key = [href, ...Object.values(paint)].join();
    const form =
      formsByKey.get(key) ?? recordForm(pdf, () => drawElement(findDefinition(element, href), paint));
    formsByKey.set(key, form);
    pdf.translate(readNumber(element, 'x'), readNumber(element, 'y'));
    drawForm(pdf, form);
  }

  function drawChildren(element: Element, paint: Paint): void {
    for (const child of element.children) {
      if (child.tagName !== 'defs') drawElement(child as SVGGraphicsElement, paint);
    }
  }

  function drawContent(element: Element, paint: Paint): void {
    if (element.tagName === 'g') drawChildren(element, paint);
    else if (element.tagName === 'use') drawUse(element, paint);
    else paintShape(pdf, element, paint);
  }

  function applyClipPath(clipPath: Element): void {
    for (const shape of clipPath.children) traceShape(pdf, shape);
    pdf.clip(clipPath.querySelector('[clip-rule=evenodd]') ? 'evenodd' : 'nonzero');
  }

  function drawElement(element: SVGGraphicsElement, parentPaint: Paint): void {
    const paint = inheritPaint(element, parentPaint);
    const clipReference = element.getAttribute('clip-path');
    const opacity = readNumber(element, 'opacity', 1);
    pdf.save();
    applyTransform(pdf, element);
    if (clipReference) applyClipPath(findDefinition(element, clipReference));
    if (opacity === 1) {
      drawContent(element, paint);
    } else {
      pdf.opacity(opacity);
      drawForm(
        pdf,
        recordForm(pdf, () => drawContent(element, paint), { isTransparencyGroup: true }),
      );
    }
    pdf.restore();
  }

  const root = new DOMParser().parseFromString(svgSource, 'image/svg+xml').querySelector('svg');
  if (!root) throw new Error('svgSource has no <svg> element');
  const { x, y, width, height } = root.viewBox.baseVal;
  return recordForm(pdf, () => {
    pdf.scale(1 / width, 1 / height).translate(-x, -y);
    drawChildren(root, inheritPaint(root, INITIAL_PAINT));
  });
}
