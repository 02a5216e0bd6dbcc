import { drawRosetteMedallion } from '../../motifs/lotus';
import { PANCHSHEEL_COLORS } from '../../motifs/panchsheel';
import { drawCircle, drawPath, placeAt } from '../../motifs/svg';
import {
  createFrame,
  createInsets,
  drawBand,
  drawBeadRule,
  drawRule,
  repeatAcross,
  repeatInCorners,
} from '../page';

const PETAL_WIDTH = 6;

/** A toran of petals in the five Panchsheel colours, hanging from a deep pearl border. */
export const panchsheelToran = createFrame(createInsets({ sides: 14, top: 21, bottom: 15 }), (context) => {
  const { primary, accent, accentDark, accentLight } = context;
  const petals = PANCHSHEEL_COLORS.map((fill, index) =>
    placeAt({ x: (index - 2) * PETAL_WIDTH }, [
      drawPath('M-2.8 0C-3.2 4.4-.8 5.4 0 7.6C.8 5.4 3.2 4.4 2.8 0Z', {
        fill,
        stroke: accentDark,
        strokeWidth: 0.25,
      }),
      drawCircle({ y: 8.6, radius: 0.6, fill: accent }),
    ]),
  );
  return [
    repeatAcross(context, { inset: 15, y: 8.4, spacing: PANCHSHEEL_COLORS.length * PETAL_WIDTH }, petals),
    drawBand({ outer: 0, inner: 8.4, fill: primary }),
    drawRule({ inset: 8.4, color: accent, width: 0.9 }),
    drawBeadRule(context, { inset: 5.6, color: accentLight, diameter: 1.1, spacing: 2.6 }),
    repeatInCorners(context, 7.6, drawRosetteMedallion(context, 6)),
  ];
});
