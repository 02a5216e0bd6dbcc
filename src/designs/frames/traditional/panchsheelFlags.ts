import { PAGE_WIDTH_MM } from '../../frame';
import type { DrawContext } from '../../motifs/context';
import { formatPath } from '../../motifs/geometry';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawPanchsheelFlag } from '../../motifs/panchsheel';
import { getGoldColors } from '../../motifs/style';
import { drawRect, mapRange, placeAt, strokePath } from '../../motifs/svg';
import { drawWheelMedallion } from '../../motifs/wheel';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  drawPetalRule,
  drawRule,
  repeatInCorners,
} from '../page';

const CORD = { startX: 14, span: 82, y: 13, sag: 4.5 };
const FLAG_COUNT = 6;

/** A sagging cord of Panchsheel flags that starts at the origin. */
function drawBunting(context: DrawContext): string {
  const { span, sag } = CORD;
  const flag = context.defineSymbol(
    drawPanchsheelFlag({ x: -5.4, y: 0, width: 10.8, height: 7 }, context.accentDark),
  );
  return context.defineSymbol([
    mapRange(FLAG_COUNT, (index) => {
      const progress = (index + 0.6) / (FLAG_COUNT + 0.2);
      const slope = (4 * sag * (1 - 2 * progress)) / span;
      return placeAt(
        {
          x: span * progress,
          y: 4 * sag * progress * (1 - progress),
          rotation: (Math.atan(slope) * 180) / Math.PI,
        },
        flag,
      );
    }),
    strokePath(formatPath`M0 0Q${span / 2} ${2 * sag} ${span} 0`, context.primary, 0.4),
  ]);
}

/** Strings of Panchsheel flags on both sides of a wheel, inside a deep border of gold lotus petals. */
export const panchsheelFlags = createFrame(createInsets({ sides: 20, top: 29, bottom: 20 }), (context) => {
  const { primary, accent } = context;
  const bunting = drawBunting(context);
  return [
    drawBand({ outer: 5, inner: 12.6, fill: primary }),
    drawPetalRule(context, {
      inset: 6.4,
      size: 5,
      fill: accent,
      detail: primary,
      outline: context.accentLight,
    }),
    drawRule({ inset: 6.2, color: accent, width: 0.5 }),
    drawRule({ inset: 13.6, color: accent, width: 0.45 }),
    [CORD.startX, PAGE_WIDTH_MM - CORD.startX - CORD.span].map((x) => placeAt({ x, y: CORD.y }, bunting)),
    repeatInCorners(context, 10, [
      drawRect({
        x: -4.8,
        y: -4.8,
        width: 9.6,
        height: 9.6,
        fill: primary,
        stroke: accent,
        strokeWidth: 0.4,
      }),
      drawLotusRosette(context, { size: 4.2, lineWidth: 0.14, ...getGoldColors(context) }),
    ]),
    placeAt({ x: CENTRE_X, y: 14.8 }, drawWheelMedallion(context, 9.4)),
  ];
});
