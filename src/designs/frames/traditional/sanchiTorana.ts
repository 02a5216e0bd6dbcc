import type { DrawContext } from '../../motifs/context';
import { drawFlower } from '../../motifs/flower';
import { formatPath, sampleSpiral, traceSpline } from '../../motifs/geometry';
import { drawBodhiLeaf } from '../../motifs/leaf';
import { drawLotus, drawLotusRosette } from '../../motifs/lotus';
import { drawBeadRing, repeatDown } from '../../motifs/repeat';
import { getGoldColors } from '../../motifs/style';
import {
  applyPaint,
  drawCircle,
  drawPath,
  drawRect,
  fillPath,
  mapRange,
  mirrorX,
  placeAt,
  strokePath,
  type Markup,
} from '../../motifs/svg';
import { drawWheel, drawWheelMedallion } from '../../motifs/wheel';
import { CENTRE_X, createFrame, createInsets, drawBar, mirrorLeftToRight, repeatAcross } from '../page';

const PILLAR_X = 17;
const BEAM_HALF_SPAN = 83;
const BEAM_RISE = 3;

/** A bowed architrave with spiral ends and a row of `carving`, centred on the origin. */
function drawBeam(context: DrawContext, carving: Markup): Markup {
  const { primary, accent, accentLight } = context;
  const symbol = context.defineSymbol(carving);
  const outline = formatPath`M-97-2.8H${-BEAM_HALF_SPAN}q${BEAM_HALF_SPAN} ${-2 * BEAM_RISE} ${2 * BEAM_HALF_SPAN} 0H97v5.6H${BEAM_HALF_SPAN}q${-BEAM_HALF_SPAN} ${-2 * BEAM_RISE} ${-2 * BEAM_HALF_SPAN} 0H-97Z`;
  const volute = context.defineSymbol([
    drawCircle({ x: 96.2, radius: 3.6, fill: primary, stroke: accent, strokeWidth: 0.35 }),
    strokePath(
      traceSpline(sampleSpiral({ x: 96.2, y: 0, radius: 2.9, startAngle: 90, sweep: -1000 })),
      accentLight,
      0.35,
    ),
  ]);
  return [
    drawPath(outline, { fill: primary, stroke: accent, strokeWidth: 0.4 }),
    mapRange(19, (index) => {
      const x = (index - 9) * 8.6;
      return placeAt({ x, y: -BEAM_RISE * (1 - (x / BEAM_HALF_SPAN) ** 2) }, symbol);
    }),
    mirrorX(volute),
  ];
}

function drawPillar(context: DrawContext, finial: Markup): Markup {
  const { primary, accent } = context;
  const gold = { lineWidth: 0.15, ...getGoldColors(context) };
  const panels = [
    placeAt({ y: -7 }, drawWheel(context, { radius: 3, color: context.accentLight })),
    placeAt({ y: 9.2 }, drawBodhiLeaf(context, { size: 9.4, ...gold })),
    strokePath('M-4-2.4H4M-4-1.6H4M-4 11H4M-4 11.8H4', accent, 0.25),
  ];
  return [
    drawRect({ x: -4.2, y: 10, width: 8.4, height: 270, fill: primary, stroke: accent, strokeWidth: 0.4 }),
    placeAt({ y: 7.6, scale: 1.15 }, finial),
    repeatDown(context, { start: 46, end: 277, spacing: 23 }, panels),
    applyPaint({ fill: accent, stroke: primary, strokeWidth: 0.25 }, [
      drawPath(
        'M-3.8 37C-5.4 39-4 42-5 44H5C4 42 5.4 39 3.8 37ZM-2.3 37Q-3.2 40-2.9 44M-.8 37L-1 44M.8 37L1 44M2.3 37Q3.2 40 2.9 44',
      ),
      drawPath('M-5.1 33.4H5.1V35.4H-5.1ZM-4.7 35.4H4.7V37H-4.7ZM-5 44H5V45.4H-5Z'),
    ]),
  ];
}

/** The vedika: thick posts, three lens-shaped crossbars and a rounded coping. */
function drawVedika(context: DrawContext): Markup {
  const { primary, accent, accentLight } = context;
  const crossbar = fillPath('M-3-.8Q0-1.8 3-.8V.8Q0 1.8-3 .8Z', accentLight);
  return [
    drawBar({ inset: 8, top: 280, bottom: 290, fill: context.primaryDark }),
    repeatAcross(
      context,
      { inset: 8.94, y: 285.1, spacing: 10.6 },
      [-3.1, 0, 3.1].map((y) => placeAt({ y }, crossbar)),
    ),
    repeatAcross(context, { inset: 3.6, y: 280, spacing: 10.6 }, [
      drawRect({ x: -2.8, y: 0, width: 5.6, height: 10.4, fill: accent, stroke: primary, strokeWidth: 0.3 }),
      strokePath('M-1.2 0V10.4M1.2 0V10.4', primary, 0.2),
      drawCircle({ y: 5.1, radius: 1.9, fill: primary, stroke: accentLight, strokeWidth: 0.25 }),
      placeAt({ y: 5.1 }, drawBeadRing({ radius: 1, count: 8, color: accentLight, diameter: 0.6 })),
    ]),
    drawRect({ x: 5, y: 277.2, width: 200, height: 3.1, radius: 1.5, fill: primary }),
    strokePath('M7 278.7H203', accent, 0.3),
    drawBar({ inset: 5, top: 290, bottom: 292, fill: primary }),
  ];
}

/** The Sanchi gateway: three bowed beams with spiral ends, carved pillars and a heavy stone railing. */
export const sanchiTorana = createFrame(createInsets({ sides: 25, top: 36, bottom: 23 }), (context) => {
  const gold = { lineWidth: 0.12, ...getGoldColors(context) };
  const lotus = placeAt({ y: 1.6 }, drawLotus(context, { size: 3.7, ...gold }));
  const flower = [
    drawFlower(context, { radius: 2.2, color: context.accentLight }),
    mirrorX(fillPath('M2.5 0L4.3-1V1Z', context.accent)),
  ];
  const beams = [
    { y: 13.8, carving: lotus },
    { y: 22.1, carving: flower },
    { y: 30.4, carving: lotus },
  ];
  return [
    repeatAcross(
      context,
      { inset: 27.6, y: 13, spacing: 8.6 },
      drawRect({ x: -1.1, y: 0, width: 2.2, height: 15.5, fill: context.accent }),
    ),
    mirrorLeftToRight(context, placeAt({ x: PILLAR_X }, drawPillar(context, lotus))),
    beams.map(({ y, carving }) => [
      placeAt({ x: CENTRE_X, y }, drawBeam(context, carving)),
      mirrorLeftToRight(
        context,
        placeAt({ x: PILLAR_X, y }, drawLotusRosette(context, { size: 2.5, ...gold })),
      ),
    ]),
    placeAt({ x: CENTRE_X, y: 17.7 }, drawWheelMedallion(context, 12.2)),
    drawVedika(context),
  ];
});
