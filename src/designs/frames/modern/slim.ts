import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../frame';
import { defineFoil } from '../../motifs/context';
import { traceDiamond } from '../../motifs/geometry';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawPanchsheelStripes } from '../../motifs/panchsheel';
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
import { drawWheelMedallion } from '../../motifs/wheel';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBar,
  drawOpenRule,
  mirrorLeftToRight,
  mirrorTopToBottom,
  repeatInCorners,
  repeatOnSides,
  repeatOpposite,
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

/** Slim: bold deep brackets with slanted ends in two corners, answered by gold hairlines in the others. */
export const cornerBrackets = createFrame(createInsets({ sides: 13 }), (context) => {
  const { primary, accent, secondary } = context;
  const arm = [
    fillPath('M0 0H84L77 7H7V8H0Z', primary),
    fillPath('M87 0H93L86 7H80Z', accent),
    fillPath('M96 0H98.4L91.4 7H89Z', secondary),
    strokePath('M8.8 8.8H60', accent, 0.5),
    placeAt({ y: 3.8 }, drawBeadRow({ start: 3.8, end: 40, spacing: 3, color: accent, diameter: 0.9 })),
  ];
  return repeatOpposite(context, [
    mirrorDiagonal(arm),
    strokePath('M96 6.8H203.2V201', accent, 0.35),
    placeAt({ x: 203.2, y: 6.8 }, fillPath(traceDiamond(1.8), primary)),
  ]);
});

/** Slim: a strip of geometric petal tiles in four colours down each side. */
export const petalTiles = createFrame(createInsets({ sides: 14, top: 13 }), (context) => {
  const { primary, accent, secondary, tint, paper } = context;
  const tiles = [
    { ground: primary, color: accent, shape: 'M0 9A9 9 0 0 1 9 0A9 9 0 0 1 0 9Z' },
    {
      ground: tint,
      color: primary,
      shape: 'M0 0A4.5 4.5 0 0 1 0 9A4.5 4.5 0 0 1 9 9A4.5 4.5 0 0 1 9 0A4.5 4.5 0 0 1 0 0Z',
    },
    { ground: primary, color: secondary, shape: 'M0 0A9 9 0 0 1 9 9A9 9 0 0 1 0 0Z' },
    {
      ground: accent,
      color: paper,
      shape:
        'M4.5 7Q1.8 4 4.5 1.2Q7.2 4 4.5 7ZM4.2 7.6Q1 7.6 .9 4Q2.6 4.4 4.2 7.6ZM4.8 7.6Q8 7.6 8.1 4Q6.4 4.4 4.8 7.6Z',
    },
  ];
  const tileSize = 9;
  const period = tileSize * tiles.length;
  const sequence = tiles.map(({ ground, color, shape }, index) =>
    placeAt({ y: index * tileSize - period / 2 }, [
      drawRect({ x: 0, y: 0, width: tileSize, height: tileSize, fill: ground }),
      fillPath(shape, color),
    ]),
  );
  return mirrorLeftToRight(context, [
    repeatDown(context, { end: period * Math.ceil(PAGE_HEIGHT_MM / period), spacing: period }, sequence),
    strokePath('M9.2 0V297', accent, 0.4),
  ]);
});

/** Slim: a Panchsheel ribbon hanging from a deep bar at the head, and a plain bar at the foot. */
export const panchsheelRibbon = createFrame(createInsets({ sides: 12, top: 14, bottom: 13 }), (context) => {
  const { primary, accent } = context;
  const ribbon = 'M87.5-1H122.5V7.6L105 10.8L87.5 7.6Z';
  return [
    mirrorTopToBottom(context, [
      drawBar({ top: 0, bottom: 5.6, fill: primary }),
      drawBar({ top: 6.4, bottom: 6.9, fill: accent }),
    ]),
    context.clipToPath(ribbon, drawPanchsheelStripes({ x: 87.5, y: -1, width: 35, height: 12 }, accent)),
    strokePath(ribbon, accent, 0.5),
    placeAt({ x: CENTRE_X, y: 291.4 }, drawWheelMedallion(context, 4.3)),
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
