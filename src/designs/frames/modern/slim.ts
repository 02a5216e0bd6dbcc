import { PAGE_WIDTH_MM } from '../../frame';
import { defineFoil } from '../../motifs/context';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawBeadRow, repeatAlong } from '../../motifs/repeat';
import { getGoldColors } from '../../motifs/style';
import { drawCircle, drawRect, fillPath, strokePath } from '../../motifs/svg';
import {
  createFrame,
  createInsets,
  mirrorTopToBottom,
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
