import type { DrawContext } from '../../../designs/motifs/context';
import { defineMotif, type MotifStyle } from '../../../designs/motifs/style';
import { drawPath, placeAt } from '../../../designs/motifs/svg';

const PETAL = 'M-50 0C-54-56-14-70 0-100C14-70 54-56 50 0Z';

/** One petal, as wide as it is high, pointing up from the origin. */
export function drawLotusPetal(context: DrawContext, style: MotifStyle): string {
  return defineMotif(context, style, [
    drawPath(PETAL),
    placeAt({ scale: 0.6 }, drawPath(PETAL, { fill: style.detail })),
  ]);
}
