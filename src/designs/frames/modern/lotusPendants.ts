import { formatPath } from '../../motifs/geometry';
import { drawLotus, drawLotusBud } from '../../motifs/lotus';
import { drawFlourish } from '../../motifs/scroll';
import { getBloomColors, getGoldColors } from '../../motifs/style';
import { drawBeads, mirrorX, placeAt, strokePath } from '../../motifs/svg';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  drawPetalRule,
  drawRule,
  mirrorLeftToRight,
} from '../page';

/** The position of each string's lotus. */
const PENDANTS = [
  { x: 14.4, y: 74, scale: 0.8 },
  { x: 14.4, y: 48, scale: 0.8 },
  { x: 14.4, y: 24, scale: 0.8 },
  { x: 29, y: 18, scale: 0.8 },
  { x: 43, y: 16, scale: 0.66 },
  { x: 55, y: 14.4, scale: 0.52 },
];

/** Strings of pearls with lotuses and buds that hang down both sides from a deep, petal-edged border. */
export const lotusPendants = createFrame(createInsets({ sides: 21, top: 23.5, bottom: 22 }), (context) => {
  const { primary, accent } = context;
  const lotus = drawLotus(context, { size: 8, lineWidth: 0.18, ...getBloomColors(context) });
  const pendant = context.defineSymbol([
    placeAt(
      { y: 1.2, rotation: 180 },
      drawLotusBud(context, { size: 4.6, lineWidth: 0.14, ...getGoldColors(context) }),
    ),
    lotus,
  ]);
  const strings = PENDANTS.map(({ x, y }) => formatPath`M${x} 6V${y}`).join('');
  return [
    mirrorLeftToRight(context, [
      strokePath(strings, accent, 0.2),
      drawBeads(strings, { color: accent, diameter: 1.1, spacing: 2 }),
      PENDANTS.map((placement) => placeAt(placement, pendant)),
    ]),
    drawBand({ outer: 0, inner: 6, fill: primary }),
    drawRule({ inset: 6, color: accent, width: 0.7 }),
    drawPetalRule(context, { inset: 6.2, size: 1.8, fill: accent, detail: accent, outline: 'none' }),
    placeAt({ x: CENTRE_X, y: 285.4 }, [
      mirrorX(placeAt({ x: 8, y: -2.4, scale: 0.9 }, drawFlourish(context, accent))),
      lotus,
    ]),
  ];
});
