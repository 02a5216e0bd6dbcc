import { defineFoil, mixColors } from '../../motifs/context';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawMandala } from '../../motifs/mandala';
import { drawBeadRow, tileAlong } from '../../motifs/repeat';
import { drawFlourish } from '../../motifs/scroll';
import { getGoldColors } from '../../motifs/style';
import { fillPath, mirrorX, placeAt, strokePath } from '../../motifs/svg';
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
    mirrorX(placeAt({ x: 3, scale: 1 }, drawFlourish(context, mixColors(accent, accentLight, 0.5)))),
    drawLotusRosette(context, { size: 4, ...gold }),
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
      tileAlong(context, { start: 10, end: length - 10, spacing: 94 }, tile),
    ),
    repeatInCorners(context, 15, drawMandala(context, { size: 8.4, ...gold, lineWidth: 0.1 })),
  ];
});
