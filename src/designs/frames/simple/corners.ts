import { traceDiamond } from '../../motifs/geometry';
import { drawEndlessKnot } from '../../motifs/knot';
import { drawBodhiLeaf } from '../../motifs/leaf';
import { drawLotus, drawLotusBud, drawLotusRosette } from '../../motifs/lotus';
import { drawBeadRing, drawBeadRow } from '../../motifs/repeat';
import { drawFlourish, drawStem } from '../../motifs/scroll';
import { getLineColors } from '../../motifs/style';
import {
  drawCircle,
  drawPath,
  fillPath,
  mapRange,
  mirrorDiagonal,
  placeAt,
  strokePath,
} from '../../motifs/svg';
import { drawWheel } from '../../motifs/wheel';
import { createFrame, createInsets, drawOpenRule, drawRule, repeatInCorners, repeatOnSides } from '../page';

/** Low ink: a fine rule that turns into sprigs of line-drawn Bodhi leaves at the corners. */
export const leafCorners = createFrame(createInsets({ sides: 20 }), (context) => {
  const { primary, accent } = context;
  const leaf = context.defineSymbol([
    strokePath('M0 0V-2.2', primary, 0.25),
    placeAt({ y: -1.8 }, drawBodhiLeaf(context, { size: 8.4, lineWidth: 0.25, ...getLineColors(context) })),
  ]);
  const sprig = [
    drawStem('0,0 8,-0.5 18,0.4 28,-0.3 38,0', { color: primary, width: 0.55 }),
    mapRange(5, (index) =>
      placeAt({ x: 5 + index * 6.6, rotation: index % 2 === 0 ? 56 : 124, scale: 1 - index * 0.07 }, leaf),
    ),
    placeAt({ x: 38, rotation: 90, scale: 0.7 }, leaf),
    [47, 49].map((x) => drawCircle({ x, radius: 0.45, fill: accent })),
  ];
  return [
    drawOpenRule(context, { inset: 11.5, gap: 51, color: primary, width: 0.3 }),
    repeatInCorners(context, 11.5, [
      mirrorDiagonal(context.defineSymbol(sprig)),
      placeAt({ x: 0.8, y: 0.8, rotation: -45 }, leaf),
    ]),
  ];
});

/** Low ink: a double rule with a line-drawn lotus and leafy scrolls in each corner. */
export const lotusCorners = createFrame(createInsets({ sides: 20 }), (context) => {
  const { primary, accent } = context;
  return [
    drawRule({ inset: 6, color: primary, width: 0.5 }),
    drawRule({ inset: 7.1, color: primary, width: 0.15 }),
    drawOpenRule(context, { inset: 12, gap: 45, color: accent, width: 0.25 }),
    repeatInCorners(context, 12, [
      mirrorDiagonal(placeAt({ x: 7, scale: 0.82 }, drawFlourish(context, accent))),
      placeAt(
        { x: 3.6, y: 3.6, rotation: -45 },
        drawLotus(context, { size: 7.4, lineWidth: 0.25, ...getLineColors(context) }),
      ),
    ]),
  ];
});

/** Low ink: thick and thin rules that end in buds beside a 24-spoke wheel in each corner. */
export const wheelCorners = createFrame(createInsets({ sides: 19 }), (context) => {
  const { primary, accent } = context;
  const bud = drawLotusBud(context, { size: 5, lineWidth: 0.25, ...getLineColors(context) });
  return [
    drawOpenRule(context, { inset: 12, gap: 13, color: primary, width: 0.55 }),
    [10.8, 13.2].map((inset) => drawOpenRule(context, { inset, gap: 29 - inset, color: accent, width: 0.2 })),
    repeatInCorners(context, 12, [
      drawWheel(context, { radius: 5.2, color: primary }),
      drawBeadRing({ radius: 6.4, count: 24, color: accent, diameter: 0.65 }),
      mirrorDiagonal(placeAt({ x: 13, rotation: -90 }, bud)),
    ]),
  ];
});

/** Low ink: twin hairlines tied with an endless knot in each corner. */
export const knotCorners = createFrame(createInsets({ sides: 19 }), (context) => {
  const { primary, accent, paper } = context;
  return [
    [11.4, 12.6].map((inset) =>
      drawOpenRule(context, { inset, gap: 23 - inset, color: primary, width: 0.25 }),
    ),
    repeatOnSides(context, 12, (length) =>
      [11, length / 2, length - 11].map((x) =>
        placeAt({ x }, [
          drawPath(traceDiamond(2.4, 1.6), { fill: paper, stroke: primary, strokeWidth: 0.25 }),
          fillPath(traceDiamond(1.2, 0.8), accent),
        ]),
      ),
    ),
    repeatInCorners(context, 12, drawEndlessKnot(context, { size: 7, color: primary })),
  ];
});

/** Low ink: long filigree scrolls that grow from a small rosette in each corner, with open sides. */
export const scrollCorners = createFrame(createInsets({ sides: 20.5 }), (context) => {
  const { primary, accent } = context;
  return [
    repeatOnSides(context, 11.8, (length) =>
      drawBeadRow({ start: 61, end: length - 61, spacing: 2.4, color: accent, diameter: 0.6 }),
    ),
    repeatInCorners(context, 11.8, [
      mirrorDiagonal(placeAt({ x: 3.6, scaleX: 1.27, scaleY: -1.27 }, drawFlourish(context, primary))),
      drawLotusRosette(context, { size: 5, ...getLineColors(context), detail: context.accentLight }),
    ]),
  ];
});
