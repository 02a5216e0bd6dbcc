import { defineFoil } from '../../motifs/context';
import { drawLotus, drawLotusRosette } from '../../motifs/lotus';
import { drawFlourish } from '../../motifs/scroll';
import { getGoldColors } from '../../motifs/style';
import { drawBeads, fillPath, placeAt, strokePath } from '../../motifs/svg';
import { drawWheelMedallion } from '../../motifs/wheel';
import { CENTRE_X, createFrame, createInsets, mirrorLeftToRight, repeatAcross, tracePageRect } from '../page';

const OPENING =
  'M15 23Q8 23 8 30V278Q8 285 15 285H195Q202 285 202 278V30Q202 23 195 23H136C121 23 120 31 105 31C90 31 89 23 74 23Z';

/** A whole 24-spoke wheel between gold scrolls on the bowed head of a deep mount. */
export const wheelCrest = createFrame(createInsets({ sides: 14, top: 35, bottom: 17 }), (context) => {
  const { primary, accent, accentLight } = context;
  const gold = { lineWidth: 0.15, ...getGoldColors(context) };
  return [
    fillPath(tracePageRect(0) + OPENING, primary),
    strokePath(OPENING, defineFoil(context), 1),
    mirrorLeftToRight(context, [
      placeAt({ x: 91, y: 13, scaleX: -1.45, scaleY: 1.45 }, drawFlourish(context, accentLight)),
      placeAt({ x: 17, y: 13 }, drawLotusRosette(context, { size: 6.4, ...gold })),
      drawBeads('M5.4 30V280', { color: accent, diameter: 1, spacing: 2.4 }),
    ]),
    placeAt({ x: CENTRE_X, y: 16.6 }, drawWheelMedallion(context, 11.2)),
    repeatAcross(context, { inset: 10, y: 292.4, spacing: 17 }, drawLotus(context, { size: 5, ...gold })),
  ];
});
