import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../frame';
import { defineFoil } from '../../motifs/context';
import { traceDiamond, traceRing } from '../../motifs/geometry';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawBeadRow, repeatAlong, repeatDown, tileAlong } from '../../motifs/repeat';
import { getGoldColors } from '../../motifs/style';
import {
  drawCircle,
  drawPath,
  drawRect,
  fillPath,
  mirrorDiagonal,
  mirrorX,
  placeAt,
  strokePath,
} from '../../motifs/svg';
import {
  createFrame,
  createInsets,
  drawBand,
  drawOpenRule,
  drawRule,
  mirrorLeftToRight,
  mirrorTopToBottom,
  repeatAcross,
  repeatInCorners,
  repeatOnSides,
  traceNotchedRect,
  tracePageRect,
} from '../page';

/** Slim: deep bars with a fine gold lattice across the head and foot, and open sides. */
export const edgeBars = createFrame(createInsets({ sides: 13, top: 14 }), (context) => {
  const { primary, accent, accentLight } = context;
  const lattice = [
    strokePath('M-3.5 0A3.5 3.5 0 0 0 3.5 0M-3.5 7A3.5 3.5 0 0 1 3.5 7', accent, 0.2),
    drawCircle({ y: 3.5, radius: 3.5, stroke: accent, strokeWidth: 0.2 }),
    drawCircle({ y: 3.5, radius: 0.4, fill: accentLight }),
  ];
  return mirrorTopToBottom(context, [
    drawRect({ x: 0, y: 0, width: PAGE_WIDTH_MM, height: 8.4, fill: primary }),
    repeatAlong(context, { end: PAGE_WIDTH_MM, spacing: 7 }, lattice),
    drawRect({ x: 0, y: 8.2, width: PAGE_WIDTH_MM, height: 1.1, fill: defineFoil(context) }),
  ]);
});

/** Slim: a solid deep mount to the paper's edge, with notched corners and a gold keyline. */
export const solidMount = createFrame(createInsets({ sides: 14 }), (context) => [
  fillPath(tracePageRect(0) + traceNotchedRect(8, 5), context.primary),
  strokePath(traceNotchedRect(8, 5), defineFoil(context), 0.8),
  repeatOnSides(context, 6, (length) =>
    drawBeadRow({ start: 8, end: length - 8, spacing: 1.8, color: context.accent, diameter: 0.55 }),
  ),
  repeatInCorners(
    context,
    7.2,
    drawLotusRosette(context, { size: 4, lineWidth: 0.15, ...getGoldColors(context) }),
  ),
]);

/** Slim: a border of deep and gold tiles, with a four-petalled flower and a lotus in turn. */
export const petalTiles = createFrame(createInsets({ sides: 14, top: 15 }), (context) => {
  const { primary, accent, secondary, paper } = context;
  const flower = context.defineSymbol([
    fillPath(traceRing('M0 0Q0-3.8 3.8-3.8Q3.8 0 0 0Z', 4), secondary),
    drawCircle({ radius: 0.9, fill: paper }),
  ]);
  const lotusTile = [
    drawRect({ x: -4.5, y: -4.5, width: 9, height: 9, fill: accent }),
    fillPath(
      'M0 2.5Q-2.7-.5 0-3.3Q2.7-.5 0 2.5ZM-.3 3.1Q-3.5 3.1-3.6-.5Q-1.9-.1-.3 3.1ZM.3 3.1Q3.5 3.1 3.6-.5Q1.9-.1 .3 3.1Z',
      paper,
    ),
  ];
  const spacing = 18;
  return [
    drawBand({ outer: 0, inner: 9, fill: primary }),
    mirrorLeftToRight(
      context,
      placeAt(
        { x: 4.5 },
        repeatDown(context, { start: -13.5, end: PAGE_HEIGHT_MM - 4.5, spacing }, [
          lotusTile,
          placeAt({ y: 9 }, flower),
        ]),
      ),
    ),
    [4.5, PAGE_HEIGHT_MM - 4.5].map((y) => [
      repeatAcross(context, { inset: 4.5, y, spacing }, lotusTile),
      repeatAcross(context, { inset: 13.6, y, spacing }, flower),
    ]),
    drawRule({ inset: 9.2, color: primary, width: 0.6 }),
    drawRule({ inset: 10.4, color: accent, width: 0.3 }),
  ];
});

/** Slim: Art Deco rules in deep colour and gold that step and interlock at the corners. */
export const decoSteps = createFrame(createInsets({ sides: 14 }), (context) => {
  const { primary, accent, paper } = context;
  return [
    drawOpenRule(context, { inset: 5.5, gap: 11, color: primary, width: 0.9 }),
    drawOpenRule(context, { inset: 7.4, gap: 11, color: accent, width: 0.35 }),
    repeatInCorners(context, 5.5, [
      mirrorDiagonal([
        strokePath('M11 0V3.6H3.6', primary, 0.9),
        strokePath('M13 1.9H7.6V0H5.6V5.6H30M14 3.8H44', accent, 0.35),
      ]),
      drawRect({ x: -0.45, y: -0.45, width: 2.7, height: 2.7, fill: accent }),
    ]),
    repeatOnSides(context, 7.4, (length) =>
      placeAt({ x: length / 2 }, [
        mirrorX(
          placeAt(
            { x: 7 },
            drawPath(traceDiamond(3.4, 1.3), { fill: paper, stroke: accent, strokeWidth: 0.35 }),
          ),
        ),
        drawPath(traceDiamond(6, 2.2), { fill: primary, stroke: accent, strokeWidth: 0.35 }),
      ]),
    ),
  ];
});

/** Slim: a gold foil mount to the paper's edge, engraved with a lattice, round a soft-cornered page. */
export const foilMount = createFrame(createInsets({ sides: 13 }), (context) => {
  const { primary, paper } = context;
  const opening =
    'M13 7.6A5.4 5.4 0 0 0 7.6 13V284A5.4 5.4 0 0 0 13 289.4H197A5.4 5.4 0 0 0 202.4 284V13A5.4 5.4 0 0 0 197 7.6Z';
  const lattice = [
    strokePath('M-3.6 0Q-.8-.8 0-3.2Q.8-.8 3.6 0Q.8 .8 0 3.2Q-.8 .8-3.6 0Z', paper, 0.25),
    drawCircle({ radius: 0.5, fill: primary }),
  ];
  return [
    fillPath(tracePageRect(0) + opening, defineFoil(context)),
    repeatOnSides(context, 3.8, (length) =>
      tileAlong(context, { start: 3.6, end: length - 3.6, spacing: 7.2 }, lattice),
    ),
    repeatInCorners(context, 3.8, lattice),
    strokePath(opening, primary, 0.8),
  ];
});
