import { completeOutline } from '../drawing/spline';
import { drawMirrored, fillShape, stackLayers, strokeOutline } from '../drawing/svg';
import type { Markup, Paint } from '../drawing/svg';

export interface LotusStyle {
  frontPaint: Paint;
  backPaint: Paint;
  outlineColor: string;
  outlineWidth: number;
}

const CENTER_PETAL = completeOutline('0,-120! 22,-92 31,-56 21,-20 0,0!');
const INNER_PETAL = '0,0! 12,-56 38,-88 70,-101! 72,-60 50,-20';
const OUTER_PETAL = '0,0! 36,-44 76,-58 116,-55! 94,-20 52,1';
const BASE_PETAL = '0,0! 50,-14 104,0! 70,19 30,17';

/** Draws a lotus from the side, 232 units wide and 120 tall, with its base at the origin. */
export function drawLotus({ frontPaint, backPaint, outlineColor, outlineWidth }: LotusStyle): Markup {
  const drawPetal = (petal: string, paint: Paint): Markup =>
    stackLayers(fillShape(petal, paint), strokeOutline(petal, outlineColor, outlineWidth));
  return stackLayers(
    drawMirrored(
      drawPetal(BASE_PETAL, backPaint),
      drawPetal(OUTER_PETAL, backPaint),
      drawPetal(INNER_PETAL, frontPaint),
    ),
    drawPetal(CENTER_PETAL, frontPaint),
  );
}
