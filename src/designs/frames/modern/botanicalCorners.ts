import { mixColors } from '../../motifs/context';
import { drawBodhiLeaf } from '../../motifs/leaf';
import { drawLeaflets, drawStem } from '../../motifs/scroll';
import { getSolidColors } from '../../motifs/style';
import { fillPath, mapRange, mirrorDiagonal, mirrorY, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, drawRule, repeatOpposite } from '../page';

/** Sprays of large Bodhi leaves and gold sprigs on a pale wash, in two opposite corners of a gold hairline. */
export const botanicalCorners = createFrame(createInsets({ sides: 23, top: 26 }), (context) => {
  const { primary, accent, secondary, tint, paper } = context;
  const size = 22;
  const deepLeaf = drawBodhiLeaf(context, { size, lineWidth: 0.25, ...getSolidColors(context) });
  const middleLeaf = drawBodhiLeaf(context, {
    size,
    lineWidth: 0.25,
    fill: secondary,
    detail: mixColors(secondary, paper, 0.25),
    outline: paper,
  });
  const lineLeaf = drawBodhiLeaf(context, {
    size,
    lineWidth: 0.32,
    fill: paper,
    detail: paper,
    outline: accent,
  });
  const sprig = context.defineSymbol([
    strokePath('M0 0H26', accent, 0.3),
    mirrorY(
      drawLeaflets(
        accent,
        mapRange(6, (index) => ({ x: 6 + index * 4, rotation: -24, scale: 1.25 - index * 0.09 })),
      ),
    ),
  ]);
  return [
    repeatOpposite(
      context,
      fillPath('M0 0H98C88 15 66 11 52 17C38 23 24 14 19 27C15 40 21 54 14 68C9 78 8 90 0 98Z', tint),
    ),
    drawRule({ inset: 9, color: accent, width: 0.35 }),
    repeatOpposite(context, [
      [
        { x: 56, y: 2, rotation: 22 },
        { x: 68, y: 5, rotation: -4 },
        { x: 2, y: 58, rotation: 68 },
        { x: 4, y: 72, rotation: 92 },
      ].map((placement) => placeAt(placement, sprig)),
      mirrorDiagonal(drawStem('0,0 14,3 32,4 48,5 58,7', { color: primary, width: 0.8 })),
      [
        { x: 24, y: 3, rotation: 132 },
        { x: 44, y: 3, rotation: 84, scale: 0.8 },
        { x: 2, y: 26, rotation: 138 },
        { x: 6.6, y: 56, rotation: 170, scale: 0.75 },
      ].map((placement) => placeAt(placement, lineLeaf)),
      [
        { x: 12, y: 3, rotation: 104, scale: 1.05 },
        { x: 56, y: 6.5, rotation: 108, scale: 0.72 },
        { x: 3, y: 14, rotation: 160, scale: 1.05 },
      ].map((placement) => placeAt(placement, middleLeaf)),
      [
        { x: 2, y: 2, rotation: 136, scale: 1.15 },
        { x: 39, y: 4.5, rotation: 126, scale: 0.92 },
        { x: 4.5, y: 41, rotation: 148, scale: 0.92 },
      ].map((placement) => placeAt(placement, deepLeaf)),
    ]),
  ];
});
