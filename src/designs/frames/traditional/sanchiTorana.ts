import type { DrawContext } from '../../motifs/context';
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

const PILLAR_X = 17.4;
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

function drawPillar(context: DrawContext): Markup {
  const { primary, accent } = context;
  const gold = { lineWidth: 0.15, ...getGoldColors(context) };
  const panels = [
    placeAt({ y: -7 }, drawWheel(context, { radius: 3, color: context.accentLight })),
    placeAt({ y: 9.2 }, drawBodhiLeaf(context, { size: 9.4, ...gold })),
    strokePath('M-4-2.4H4M-4-1.6H4M-4 11H4M-4 11.8H4', accent, 0.25),
  ];
  return [
    drawRect({ x: -4.2, y: 10, width: 8.4, height: 270, fill: primary, stroke: accent, strokeWidth: 0.4 }),
    placeAt({ y: 9.4 }, drawLotus(context, { size: 4.3, ...gold })),
    repeatDown(context, { start: 46, end: 277, spacing: 23 }, panels),
    applyPaint({ fill: accent, stroke: primary, strokeWidth: 0.25 }, [
      drawPath(
        'M-3.8 37C-5.4 39-4 42-5 44H5C4 42 5.4 39 3.8 37ZM-2.3 37Q-3.2 40-2.9 44M-.8 37L-1 44M.8 37L1 44M2.3 37Q3.2 40 2.9 44',
      ),
      drawPath('M-5.6 33.4H5.6V35.4H-5.6ZM-4.7 35.4H4.7V37H-4.7ZM-5 44H5V45.4H-5Z'),
    ]),
  ];
}

/** The vedika: thick posts, three lens-shaped crossbars and a rounded coping. */
function drawVedika(context: DrawContext): Markup {
  const { primary, primaryLight, accent, accentLight } = context;
  return [
    [280.8, 283.9, 287].map((top) => [
      drawBar({ inset: 8, top, bottom: top + 2.5, fill: accent }),
      drawBar({ inset: 8, top: top + 0.4, bottom: top + 1.1, fill: accentLight }),
    ]),
    repeatAcross(context, { inset: 3.6, y: 280, spacing: 10.6 }, [
      drawRect({ x: -2.8, y: 0, width: 5.6, height: 10.4, fill: primary }),
      drawRect({ x: -1.2, y: 0, width: 2.4, height: 10.4, fill: primaryLight }),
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
  const stupa = [
    fillPath(
      'M-2.2 1A2.2 2.1 0 0 1 2.2 1ZM-2.8 1.3H2.8V2H-2.8ZM-.5-1H.5V-1.6H-.5ZM-1-1.8Q0-2.6 1-1.8Z',
      context.accentLight,
    ),
  ];
  const beams = [
    { y: 13.8, carving: lotus },
    { y: 22.1, carving: stupa },
    { y: 30.4, carving: lotus },
  ];
  return [
    repeatAcross(
      context,
      { inset: 27.6, y: 13, spacing: 8.6 },
      drawRect({ x: -1.1, y: 0, width: 2.2, height: 15.5, fill: context.accent }),
    ),
    mirrorLeftToRight(context, placeAt({ x: PILLAR_X }, drawPillar(context))),
    beams.map(({ y, carving }) => [
      placeAt({ x: CENTRE_X, y }, drawBeam(context, carving)),
      mirrorLeftToRight(
        context,
        placeAt({ x: PILLAR_X, y }, drawLotusRosette(context, { size: 2.5, ...gold })),
      ),
    ]),
    placeAt({ x: CENTRE_X, y: 13.8 }, drawWheelMedallion(context, 8.4)),
    drawVedika(context),
  ];
});
