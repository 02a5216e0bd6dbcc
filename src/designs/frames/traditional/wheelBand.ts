import { traceDiamond } from '../../motifs/geometry';
import { drawLotusBud, drawLotusRosette } from '../../motifs/lotus';
import { tileAlong } from '../../motifs/repeat';
import { getGoldColors } from '../../motifs/style';
import { drawRect, fillPath, mirrorX, mirrorY, placeAt } from '../../motifs/svg';
import { drawWheel } from '../../motifs/wheel';
import {
  createFrame,
  createInsets,
  drawBand,
  drawBeadRule,
  drawRule,
  repeatInCorners,
  repeatOnSides,
} from '../page';

/** Gold 24-spoke wheels linked by paired buds on a deep band between strings of pearls. */
export const wheelBand = createFrame(createInsets({ sides: 24 }), (context) => {
  const { primary, primaryDark, accent, accentLight } = context;
  const bud = drawLotusBud(context, { size: 3.8, ...getGoldColors(context) });
  const tile = [
    drawWheel(context, { radius: 4.3, color: accentLight }),
    mirrorX(
      context.defineSymbol([
        placeAt({ x: 8.7, rotation: -90 }, bud),
        mirrorY(placeAt({ x: 9, y: 2.7 }, fillPath(traceDiamond(0.7, 1.3), accent))),
      ]),
    ),
  ];
  return [
    drawBand({ outer: 5, inner: 19.4, fill: primaryDark }),
    drawBand({ outer: 7, inner: 17.4, fill: primary }),
    [7, 17.4].map((inset) => drawRule({ inset, color: accent, width: 0.3 })),
    [6, 18.4].map((inset) =>
      drawBeadRule(context, { inset, color: accentLight, diameter: 0.9, spacing: 1.6 }),
    ),
    drawRule({ inset: 20.4, color: accent, width: 0.5 }),
    repeatOnSides(context, 12.2, (length) =>
      tileAlong(context, { start: 8.6, end: length - 8.6, spacing: 18 }, tile),
    ),
    repeatInCorners(context, 13, [
      drawRect({
        x: -7.8,
        y: -7.8,
        width: 15.6,
        height: 15.6,
        fill: primaryDark,
        stroke: accent,
        strokeWidth: 0.4,
      }),
      drawLotusRosette(context, { size: 7.2, ...getGoldColors(context) }),
    ]),
  ];
});
