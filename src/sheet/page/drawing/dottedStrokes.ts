import svgpath from 'svgpath';
import type { PathNode } from './drawing';
import { SVG_NAMESPACE } from './svgGeometry';

/** With round caps, a dash or a line of this length is a dot. */
const DOT_LENGTH = 0.01;

function traceDots(subpath: string, firstDistance: number, spacing: number): string {
  const element = document.createElementNS(SVG_NAMESPACE, 'path');
  element.setAttribute('d', subpath);
  const totalLength = element.getTotalLength();
  let dots = '';
  for (let distance = firstDistance; distance < totalLength; distance += spacing) {
    const { x, y } = element.getPointAtLength(distance);
    dots += `M${x} ${y}h${DOT_LENGTH}`;
  }
  return dots;
}

/** Replaces a dash pattern that draws dots with one short line a dot. Returns any other path unchanged. */
export function expandDottedStroke(node: PathNode): PathNode {
  const { path, fill, stroke } = node;
  if (fill || stroke?.cap !== 'round' || stroke.dashes.length !== 2) return node;
  const [dashLength = 0, gapLength = 0] = stroke.dashes;
  if (dashLength > DOT_LENGTH || gapLength === 0) return node;

  const spacing = dashLength + gapLength;
  const firstDistance = (spacing - (stroke.dashOffset % spacing)) % spacing;
  // A dash pattern restarts on each subpath.
  const subpaths = svgpath(path).abs().toString().split(/(?=M)/);
  const dots = subpaths.map((subpath) => traceDots(subpath, firstDistance, spacing)).join('');
  return { ...node, path: dots, stroke: { ...stroke, dashes: [] } };
}
