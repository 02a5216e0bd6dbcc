import { completeOutline } from '../drawing/spline';
import type { PointList } from '../drawing/spline';
import { createLinearGradient, drawMirrored, fillShape, stackLayers, strokeOutline } from '../drawing/svg';
import type { Markup, Paint } from '../drawing/svg';

/** Each row lists its right half, from the outside to the center. */
const LOWER_PETALS = [
  '140,270! 220,262! 246,286 256,318! 190,316',
  '70,280! 176,276! 186,318 172,356! 104,336',
  '-4,284! 104,284! 96,336 56,374! 10,338',
];
const UPPER_PETALS = [
  '146,292! 186,248 240,230 288,204! 272,256 216,294',
  '96,306! 130,258 208,234! 204,278 160,308',
  '36,314! 54,266 114,236! 134,280 102,316',
];
const CENTER_PETAL = completeOutline('0,236! 38,260 52,292 34,318 0,325');
const UPPER_PAINT = createLinearGradient([
  [0, '#e8809b'],
  [0.45, '#f8c9d2'],
  [1, '#fff6f0'],
]);
const LOWER_PAINT = createLinearGradient([
  [0.2, '#b24668'],
  [0.6, '#e693a9'],
  [1, '#f7c6cf'],
]);

function drawPetal(petal: PointList, paint: Paint): Markup {
  const shadow = fillShape(petal, '#7d2a3c', { opacity: 0.6, blur: 3.5 });
  return stackLayers(shadow, fillShape(petal, paint), strokeOutline(petal, '#b9566f', 1.8));
}

/** Draws the petals behind the figure. */
export function drawThroneBack(): Markup {
  return drawMirrored(
    ...LOWER_PETALS.map((petal) => drawPetal(petal, LOWER_PAINT)),
    fillShape('-1,220! 226,220! 220,270 -1,300!', '#7d2a3c'),
  );
}

/** Draws the petals in front of the figure's legs. */
export function drawThroneFront(): Markup {
  return stackLayers(
    drawMirrored(...UPPER_PETALS.map((petal) => drawPetal(petal, UPPER_PAINT))),
    drawPetal(CENTER_PETAL, UPPER_PAINT),
  );
}
