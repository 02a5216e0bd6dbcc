import type { DrawContext } from '../../motifs/context';
import { parsePoints, traceSpline } from '../../motifs/geometry';
import { drawLotus, drawLotusBud, drawLotusPad, drawLotusRosette } from '../../motifs/lotus';
import { drawFlourish } from '../../motifs/scroll';
import { getBloomColors } from '../../motifs/style';
import { drawPath, mirrorDiagonal, placeAt, strokePath, type Markup } from '../../motifs/svg';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  drawBar,
  drawRule,
  mirrorLeftToRight,
  repeatAcross,
  tracePageRect,
} from '../page';

function drawWater(context: DrawContext): Markup {
  const { primary, primaryLight, accentLight } = context;
  return [282, 284.6, 287.2, 289.8].map((y, rowIndex) => {
    const ripple = drawPath('M-5 3Q0-3.4 5 3V6H-5ZM-3 3Q0-.8 3 3', {
      fill: rowIndex === 0 ? primaryLight : primary,
      stroke: accentLight,
      strokeWidth: 0.2,
    });
    return repeatAcross(context, { inset: rowIndex % 2 === 0 ? 0 : 5, y, spacing: 10 }, ripple);
  });
}

/** A pond of open lotuses, buds and floating leaves at the foot, with tall stems rising up both sides. */
export const lotusPond = createFrame(createInsets({ sides: 25, top: 19, bottom: 39 }), (context) => {
  const { primary, accent, accentDark, accentLight, paper, tint } = context;
  const bloom = { ...getBloomColors(context), fill: context.secondary };
  const lotus = drawLotus(context, { size: 12, lineWidth: 0.18, ...bloom });
  const bud = drawLotusBud(context, { size: 8, lineWidth: 0.18, ...bloom });
  const pad = drawLotusPad(context, { size: 10, fill: accent, detail: accentLight, outline: accentDark });
  const stems = [
    '13,286 12,266 16,248 14.6,232',
    '11,286 10.6,250 11,220 14.6,194',
    '9.4,286 9.4,240 9.6,200 11,176 14,160',
    '17,286 19,270 18,256',
    '36,286 34,280 35,274',
    '53,286 54,278 52,271',
    '70,286 69,280 70,276',
    '86,286 86,278 84,272',
  ];
  return [
    drawBar({ inset: 7, top: 262, bottom: 288, fill: context.defineGradient([paper, tint], 'vertical') }),
    drawRule({ inset: 8.2, color: accent, width: 0.3 }),
    mirrorLeftToRight(
      context,
      stems.map((points) => strokePath(traceSpline(parsePoints(points)), accentDark, 0.55)),
    ),
    context.clipToPath(tracePageRect(6), drawWater(context)),
    drawBand({ outer: 5, inner: 7.2, fill: primary }),
    mirrorLeftToRight(context, [
      [
        { x: 21, y: 281 },
        { x: 53, y: 282.5, scale: 0.9 },
        { x: 93, y: 282, scale: 1.15 },
        { x: 14.6, y: 213, rotation: -24, scale: 0.64 },
        { x: 15, y: 266, rotation: 16, scale: 0.68 },
      ].map((placement) => placeAt(placement, pad)),
      [
        { x: 35, y: 275, rotation: 6 },
        { x: 70, y: 278, rotation: -5, scale: 0.88 },
        { x: 14.8, y: 233, scale: 0.66 },
        { x: 14.6, y: 195, rotation: 8, scale: 0.56 },
      ].map((placement) => placeAt(placement, lotus)),
      [
        { x: 14, y: 160.5, rotation: 10 },
        { x: 18, y: 257, rotation: -4 },
        { x: 52, y: 272, rotation: -12 },
        { x: 84, y: 272.5, rotation: -18, scale: 0.85 },
      ].map((placement) => placeAt(placement, bud)),
      placeAt({ x: 98, y: 12.4, scaleX: -0.7, scaleY: 0.7 }, drawFlourish(context, accent)),
      placeAt({ x: 12.4, y: 12.4 }, [
        mirrorDiagonal(placeAt({ x: 3, scale: 0.7 }, drawFlourish(context, accent))),
        drawLotusRosette(context, { size: 3.2, lineWidth: 0.1, ...bloom }),
      ]),
    ]),
    placeAt({ x: CENTRE_X, y: 280.4, scale: 1.55 }, lotus),
    placeAt({ x: CENTRE_X, y: 15.2, scale: 0.5 }, lotus),
  ];
});
