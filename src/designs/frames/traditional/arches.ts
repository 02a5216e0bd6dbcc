import type { DrawContext } from '../../motifs/context';
import { formatPath } from '../../motifs/geometry';
import { drawLotus, drawLotusRosette, drawPetalMoulding } from '../../motifs/lotus';
import { drawMandala } from '../../motifs/mandala';
import { drawChaityaWindow } from '../../motifs/monuments';
import { repeatAlong, repeatDown } from '../../motifs/repeat';
import { drawFlourish } from '../../motifs/scroll';
import { getGoldColors, type MotifColors } from '../../motifs/style';
import {
  applyPaint,
  drawBeads,
  drawPath,
  drawRect,
  fillPath,
  mirrorX,
  mirrorY,
  placeAt,
  strokePath,
  type Markup,
} from '../../motifs/svg';
import { drawWheel } from '../../motifs/wheel';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBar,
  drawRule,
  mirrorLeftToRight,
  repeatAcross,
} from '../page';

/** A fluted column 11 mm wide at its lotus capital and base, centred on x = 0. */
function drawColumn(
  context: DrawContext,
  { top, bottom, fill, detail, outline }: MotifColors & { top: number; bottom: number },
): Markup {
  const middle = (top + bottom) / 2;
  const capital = context.defineSymbol(
    applyPaint({ fill: detail, stroke: outline, strokeWidth: 0.25 }, [
      drawPath('M-5.5 0H5.5V1.6H-5.5ZM-4.6 1.6H4.6V3.2H-4.6ZM-3.6 3.2H3.6V4.6H-3.6Z'),
      drawPath(
        'M-3 4.6C-5.6 6-3.6 10-5 12H5C3.6 10 5.6 6 3 4.6ZM-1.8 4.6C-3.4 7-2.2 10-3 12M-.6 4.6L-1 12M.6 4.6L1 12M1.8 4.6C3.4 7 2.2 10 3 12',
      ),
      drawRect({ x: -4.2, y: 12, width: 8.4, height: 1.5, radius: 0.7 }),
    ]),
  );
  const collar = [
    drawRect({ x: -3.5, y: -4.4, width: 7, height: 8.8, fill: outline }),
    mirrorY(
      drawRect({
        x: -4.1,
        y: 4,
        width: 8.2,
        height: 1.4,
        radius: 0.7,
        fill: detail,
        stroke: outline,
        strokeWidth: 0.2,
      }),
    ),
    drawLotusRosette(context, { size: 3.2, lineWidth: 0.12, ...getGoldColors(context) }),
  ];
  return [
    drawRect({ x: -3.5, y: top, width: 7, height: bottom - top, fill }),
    [-2.2, 0, 2.2].map((x) => strokePath(formatPath`M${x} ${top + 1}V${bottom - 1}`, detail, 0.35)),
    repeatDown(context, { start: top + 14, end: bottom - 14, spacing: 70 }, collar),
    mirrorY(placeAt({ y: top }, capital), middle),
  ];
}

/** A rock-cut cave front: a great chaitya arch between rows of small ones, on fluted columns. */
export const chaityaArch = createFrame(createInsets({ sides: 21, top: 39, bottom: 20 }), (context) => {
  const { primary, primaryDark, accent, accentLight, paper } = context;
  const gold = getGoldColors(context);
  const smallWindow = context.defineSymbol([
    drawChaityaWindow(context, { size: 11.2, ...gold }),
    placeAt(
      { y: -1.7 },
      mirrorX(
        fillPath(
          'M0 0Q1.5-1.9 0-3.9ZM.3 .1Q2.7-.2 2.6-2.7Q1-2.3 .3 .1ZM.4 .4Q1.6-.1 2.5 .4Q1.5 1.2 .4 .4Z',
          accentLight,
        ),
      ),
    ),
  ]);
  const railing = [
    strokePath('M-2-.8H2M-2 .8H2', accent, 0.7),
    fillPath('M-.7-1.8H.7V1.8H-.7Z', accentLight),
  ];
  return [
    repeatAcross(
      context,
      { inset: 5, y: 13.1, spacing: 7 },
      fillPath('M-2.7 0V-1.3H-1.7V-2.6H-.7V-3.9H.7V-2.6H1.7V-1.3H2.7V0Z', primary),
    ),
    drawBar({ inset: 5, top: 13, bottom: 33.4, fill: primary }),
    strokePath('M6 14.2H204M6 28H204M6 32.4H204', accent, 0.4),
    repeatAcross(context, { inset: 6.4, y: 30.2, spacing: 4 }, railing),
    placeAt(
      { y: 33.4 },
      drawPetalMoulding(context, {
        start: 17,
        end: 193,
        size: 2.5,
        fill: accent,
        detail: paper,
        outline: 'none',
      }),
    ),
    mirrorLeftToRight(context, [
      placeAt({ y: 27.2 }, repeatAlong(context, { start: 6, end: 85, spacing: 16 }, smallWindow)),
      placeAt(
        { x: 11.4 },
        drawColumn(context, { top: 33.4, bottom: 281, fill: primary, detail: accent, outline: primaryDark }),
      ),
    ]),
    placeAt({ x: CENTRE_X, y: 32.8 }, drawChaityaWindow(context, { size: 27.4, lineWidth: 0.7, ...gold })),
    placeAt({ x: CENTRE_X, y: 24.8 }, drawWheel(context, { radius: 7.4, color: accentLight })),
    drawBar({ inset: 5, top: 281, bottom: 292, fill: primary }),
    strokePath('M6 282H204M6 291H204', accent, 0.4),
    repeatAcross(context, { inset: 6, y: 290.2, spacing: 11 }, placeAt({ scale: 0.66 }, smallWindow)),
  ];
});

/** The left half of the arch, from the column's capital to the apex. */
const CUSPS =
  'M17 56A10 10 0 0 1 21 40A9 9 0 0 1 33 32A9.5 9.5 0 0 1 47 27.5A10 10 0 0 1 62 24A10 10 0 0 1 77 21.5A10 10 0 0 1 92 19C94 13 102 14 105 8.5';

/** A palace doorway: a cusped arch with gold scrolls in its deep spandrels, on slender gold columns. */
export const cuspedArch = createFrame(createInsets({ sides: 25, top: 40, bottom: 19 }), (context) => {
  const { primary, accent, accentLight } = context;
  const gold = getGoldColors(context);
  return [
    mirrorLeftToRight(context, fillPath(`${CUSPS}h.2V5H5V292H105.2V282H17Z`, primary)),
    drawRule({ inset: 6, color: accent, width: 0.3 }),
    mirrorLeftToRight(context, [
      strokePath(`M105 282H17V56${CUSPS}`, accent, 1.7),
      drawBeads(CUSPS, { color: primary, diameter: 0.7, spacing: 1.5 }),
      placeAt({ x: 16.5, y: 16.5 }, drawMandala(context, { size: 9, lineWidth: 0.12, ...gold })),
      placeAt({ x: 26, y: 14.4, rotation: -3.5, scale: 1.3 }, drawFlourish(context, accentLight)),
      placeAt(
        { x: 13.6, y: 25.6, rotation: 97, scaleX: 0.66, scaleY: -0.66 },
        drawFlourish(context, accentLight),
      ),
      placeAt(
        { x: 11.3, scaleX: 0.8 },
        drawColumn(context, { top: 56, bottom: 282.8, fill: accentLight, detail: accent, outline: primary }),
      ),
    ]),
    repeatAcross(
      context,
      { inset: 7, y: 289.4, spacing: 11 },
      drawLotus(context, { size: 5.2, lineWidth: 0.15, ...gold }),
    ),
  ];
});
