import { defineFoil } from '../../motifs/context';
import { traceDiamond } from '../../motifs/geometry';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawMandala } from '../../motifs/mandala';
import { drawBeadRow, tileAlong } from '../../motifs/repeat';
import { drawFlourish } from '../../motifs/scroll';
import { getGoldColors } from '../../motifs/style';
import { fillPath, mirrorX, mirrorY, placeAt, strokePath } from '../../motifs/svg';
import {
  createFrame,
  createInsets,
  drawRule,
  repeatInCorners,
  repeatOnSides,
  traceNotchedRect,
  tracePageRect,
} from '../page';

/** Gold filigree scrolls and small lotuses on a deep mount with notched corners and a pearl edge. */
export const goldFiligree = createFrame(createInsets({ sides: 25, top: 26 }), (context) => {
  const { primary, primaryDark, accent, accentLight } = context;
  const gold = { lineWidth: 0.15, ...getGoldColors(context) };
  const tile = [
    mirrorX(
      context.defineSymbol(
        mirrorY(placeAt({ x: 2.4, y: 2.7, rotation: -4, scale: 0.64 }, drawFlourish(context, accentLight))),
      ),
    ),
    mirrorX(mirrorY(placeAt({ x: 30.5, y: 3.4 }, fillPath(traceDiamond(1, 1.5), accent)))),
    drawLotusRosette(context, { size: 4.6, ...gold }),
  ];
  return [
    fillPath(
      tracePageRect(5) + traceNotchedRect(19, 6),
      context.defineGradient([primaryDark, primary, primaryDark], 'diagonal'),
    ),
    drawRule({ inset: 6.1, color: accent, width: 0.4 }),
    strokePath(traceNotchedRect(19, 6), defineFoil(context), 1.1),
    repeatOnSides(context, 20.8, (length) =>
      drawBeadRow({ start: 6, end: length - 6, spacing: 1.6, color: primary, diameter: 0.7 }),
    ),
    repeatOnSides(context, 12.3, (length) =>
      tileAlong(context, { start: 12, end: length - 12, spacing: 61 }, tile),
    ),
    repeatInCorners(context, 14.8, drawMandala(context, { size: 7.9, ...gold, lineWidth: 0.1 })),
  ];
});
