import type { DrawContext } from './context';
import { defineMotif, type MotifStyle } from './style';
import { fillPath, mirrorX, strokePath } from './svg';

const BODHI_RIGHT_EDGE = 'M0-3C8 3 22 4 30-6C39-17 36-33 26-45C17-56 7-61 4-73C2-82 1-92 0-100';
const BODHI_LEFT_EDGE = 'C-1-92-2-82-4-73C-7-61-17-56-26-45C-36-33-39-17-30-6C-22 4-8 3 0-3Z';
const BODHI_VEINS = 'M0-6Q15-6 28-13M0-15Q16-18 29-27M0-26Q13-30 23-40M0-37Q9-41 15-50M0-48Q5-52 7-58';

/** A heart-shaped Bodhi leaf with its drip tip, pointing up from the origin. */
export function drawBodhiLeaf(context: DrawContext, style: MotifStyle): string {
  const { size, fill, detail, lineWidth = 0.2 } = style;
  const outline = BODHI_RIGHT_EDGE + BODHI_LEFT_EDGE;
  const veinWidth = (65 * lineWidth) / size;
  return defineMotif(context, style, [
    fillPath(outline, fill),
    fillPath(BODHI_RIGHT_EDGE, detail),
    strokePath(`${outline}M0-3V-74`),
    mirrorX(strokePath(BODHI_VEINS, undefined, veinWidth)),
  ]);
}

/** A narrow leaf, such as a mango leaf, pointing up from the origin. */
export function drawNarrowLeaf(context: DrawContext, style: MotifStyle): string {
  const rightEdge = 'M0 0C22-18 22-58 0-100';
  const outline = `${rightEdge}C-22-58-22-18 0 0Z`;
  return defineMotif(context, style, [
    fillPath(outline, style.fill),
    fillPath(rightEdge, style.detail),
    strokePath(`${outline}M0 0V-78`),
  ]);
}
