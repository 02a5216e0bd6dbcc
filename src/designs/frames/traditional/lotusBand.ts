import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../frame';
import { defineFoil, type DrawContext } from '../../motifs/context';
import { drawLotus, drawLotusBud } from '../../motifs/lotus';
import { repeatAround, tileAlong } from '../../motifs/repeat';
import { getBloomColors, getGoldColors } from '../../motifs/style';
import { drawCircle, drawRect, placeAt, strokePath, type Markup } from '../../motifs/svg';
import { drawWheelMedallion } from '../../motifs/wheel';
import {
  createFrame,
  createInsets,
  drawBand,
  drawBeadRule,
  drawPetalRule,
  drawRule,
  mirrorLeftToRight,
  repeatInCorners,
} from '../page';

const BAND_CENTRE = 12;
const TILE_WIDTH = 21;

/** Lotuses joined by looped stems to the buds between them, from x = 0 to `length`. */
function drawLotusRow(context: DrawContext, length: number): Markup {
  const { accent, accentLight } = context;
  const margin = 24.6;
  const bud = context.defineSymbol([
    placeAt({ y: 2.4 }, drawLotusBud(context, { size: 5.2, ...getGoldColors(context) })),
    drawCircle({ y: -4, radius: 0.45, fill: accentLight }),
  ]);
  const tile = [
    strokePath('M-10.5 2.2C-8 5.4-2 5.6 0 3C2 5.6 8 5.4 10.5 2.2', accent, 0.4),
    placeAt({ y: 3 }, drawLotus(context, { size: 8, ...getBloomColors(context) })),
    placeAt({ x: TILE_WIDTH / 2 }, bud),
  ];
  return [
    tileAlong(context, { start: margin, end: length - margin, spacing: TILE_WIDTH }, tile),
    placeAt({ x: margin }, bud),
  ];
}

/** A deep band of layered lotuses and buds, edged with gold petals, with a wheel in each corner. */
export const lotusBand = createFrame(createInsets({ sides: 25, top: 26 }), (context) => {
  const { primary, accent, paper } = context;
  const uprightRow = context.defineSymbol(drawLotusRow(context, PAGE_WIDTH_MM));
  return [
    drawBand({ outer: 5, inner: 19.7, fill: primary }),
    drawRule({ inset: 5.9, color: accent, width: 0.35 }),
    drawBand({ outer: 17.9, inner: 19.3, fill: defineFoil(context) }),
    drawBeadRule(context, { inset: 18.6, color: primary, diameter: 0.6, spacing: 1.4 }),
    drawPetalRule(context, { inset: 19.7, size: 1.7, fill: accent, detail: paper, outline: 'none' }),
    [BAND_CENTRE, PAGE_HEIGHT_MM - BAND_CENTRE].map((y) => placeAt({ y }, uprightRow)),
    mirrorLeftToRight(
      context,
      placeAt({ x: BAND_CENTRE, rotation: 90 }, drawLotusRow(context, PAGE_HEIGHT_MM)),
    ),
    repeatInCorners(context, 13.2, [
      drawRect({ x: -8.2, y: -8.2, width: 16.4, height: 16.4, fill: primary }),
      drawRect({ x: -7.45, y: -7.45, width: 14.9, height: 14.9, fill: accent }),
      repeatAround(context, 4, drawCircle({ x: 6.15, y: 6.15, radius: 0.6, fill: primary })),
      drawWheelMedallion(context, 7.2),
    ]),
  ];
});
