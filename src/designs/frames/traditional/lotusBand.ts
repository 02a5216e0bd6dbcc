import { defineFoil, mixColors } from '../../motifs/context';
import { drawLotus, drawLotusBud, drawLotusPetal } from '../../motifs/lotus';
import { repeatAlong, tileAlong } from '../../motifs/repeat';
import { getGoldColors } from '../../motifs/style';
import { drawCircle, drawRect, mirrorX, placeAt, strokePath } from '../../motifs/svg';
import { drawWheelMedallion } from '../../motifs/wheel';
import {
  createFrame,
  createInsets,
  drawBand,
  drawBeadRule,
  drawRule,
  repeatInCorners,
  repeatOnSides,
} from '../page';

const BAND_CENTRE = 12;
const TILE_WIDTH = 21;

/** A deep band of layered lotuses and buds, edged with gold petals, with a wheel in each corner. */
export const lotusBand = createFrame(createInsets({ sides: 25 }), (context) => {
  const { primary, accent, accentLight, secondary, secondaryLight, paper } = context;
  const gold = getGoldColors(context);
  const petalColor = mixColors(secondary, paper, 0.2);
  const tile = [
    mirrorX(
      context.defineSymbol([
        strokePath('M0-3C2-5.6 8-5.4 10.5-2.2', accent, 0.35),
        drawCircle({ x: 10.5, y: 4, radius: 0.45, fill: accentLight }),
      ]),
    ),
    placeAt(
      { y: -3, scaleY: -1 },
      drawLotus(context, {
        size: 7.8,
        fill: petalColor,
        detail: mixColors(secondaryLight, paper, 0.6),
        outline: primary,
      }),
    ),
    mirrorX(
      placeAt({ x: TILE_WIDTH / 2, y: -2.4, scaleY: -1 }, drawLotusBud(context, { size: 5.2, ...gold })),
    ),
  ];
  const edgePetal = drawLotusPetal(context, { size: 2.2, fill: accent, detail: paper, outline: 'none' });
  return [
    drawBand({ outer: 5, inner: 19.9, fill: primary }),
    drawRule({ inset: 5.9, color: accent, width: 0.35 }),
    drawBand({ outer: 18, inner: 19.4, fill: defineFoil(context) }),
    drawBeadRule(context, { inset: 18.7, color: primary, diameter: 0.6, spacing: 1.4 }),
    repeatOnSides(context, 19.9, (length) =>
      repeatAlong(context, { end: length, spacing: 2.5 }, placeAt({ scaleY: -1 }, edgePetal)),
    ),
    repeatOnSides(context, BAND_CENTRE, (length) =>
      tileAlong(context, { start: 11, end: length - 11, spacing: TILE_WIDTH }, tile),
    ),
    repeatInCorners(context, 13.3, [
      drawRect({ x: -8.3, y: -8.3, width: 17, height: 17, fill: primary }),
      drawRect({ x: -7.4, y: -7.4, width: 15.2, height: 15.2, fill: accent }),
      placeAt({ x: 0.2, y: 0.2 }, drawWheelMedallion(context, 7.3)),
    ]),
  ];
});
