import type { DrawContext } from '../../motifs/context';
import { traceCopies } from '../../motifs/geometry';
import { drawLotus, drawRosetteMedallion } from '../../motifs/lotus';
import { tileAlong } from '../../motifs/repeat';
import { drawPath, drawRect, mapRange, placeAt, type Markup } from '../../motifs/svg';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  mirrorLeftToRight,
  repeatInCorners,
  repeatOnSides,
} from '../page';

const RIPPLE = 'M-6 0C-5 7.4 5 7.4 6 0ZM-4.2 0C-3.4 5.2 3.4 5.2 4.2 0M-2.4 0C-1.8 3 1.8 3 2.4 0';
const RIPPLE_WIDTH = 12;
const RIPPLES_PER_TILE = 4;

/** Three staggered rows along the x axis, from the palest and innermost to the deepest. */
function drawRippleRows(context: DrawContext, length: number): Markup {
  const { primary, secondary, secondaryLight, accentLight, paper } = context;
  const ripples = traceCopies(
    RIPPLE,
    mapRange(RIPPLES_PER_TILE, (index) => ({ x: (index - (RIPPLES_PER_TILE - 1) / 2) * RIPPLE_WIDTH })),
  );
  const rows = [
    { y: 7, fill: secondaryLight, stroke: paper },
    { x: RIPPLE_WIDTH / 2, y: 4.2, fill: secondary, stroke: paper },
    { y: 1.4, fill: primary, stroke: accentLight },
  ];
  return rows.map(({ x, y, ...paint }) =>
    placeAt(
      { x, y },
      tileAlong(
        context,
        { start: 7, end: length - 7, spacing: RIPPLES_PER_TILE * RIPPLE_WIDTH },
        drawPath(ripples, { ...paint, strokeWidth: 0.25 }),
      ),
    ),
  );
}

/** A border of overlapping ripples, with lotuses afloat at the foot. */
export const lotusRipples = createFrame(createInsets({ sides: 18, bottom: 25 }), (context) => {
  const { primary, accentLight, paper } = context;
  const lotus = drawLotus(context, { size: 13, fill: accentLight, detail: paper, outline: primary });
  return [
    drawBand({ outer: 0, inner: 7.2, fill: primary }),
    repeatOnSides(context, 0, (length) => drawRippleRows(context, length)),
    repeatInCorners(context, 8.4, [
      drawRect({ x: -8.4, y: -8.4, width: 8.4, height: 8.4, fill: primary }),
      drawRosetteMedallion(context, 7),
    ]),
    mirrorLeftToRight(context, [
      placeAt({ x: 80, y: 288, scale: 0.72 }, lotus),
      placeAt({ x: 60, y: 288, scale: 0.54 }, lotus),
    ]),
    placeAt({ x: CENTRE_X, y: 288 }, lotus),
  ];
});
