import { drawBodhiLeaf } from '../../motifs/leaf';
import { repeatAround, tileAlong } from '../../motifs/repeat';
import { drawTendril } from '../../motifs/scroll';
import { getGoldColors } from '../../motifs/style';
import { drawCircle, drawRect, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, drawBand, drawRule, repeatInCorners, repeatOnSides } from '../page';

/** A winding vine of veined Bodhi leaves and figs on a pale band between deep rules. */
export const bodhiVine = createFrame(createInsets({ sides: 25 }), (context) => {
  const { primary, primaryLight, accent, accentDark, accentLight, tint } = context;
  const leaf = drawBodhiLeaf(context, {
    size: 12.5,
    fill: primary,
    detail: primaryLight,
    outline: accentLight,
  });
  const halfWave = context.defineSymbol([
    strokePath('M0 0C4-6 12-6 16 0', accentDark, 0.55),
    strokePath('M-1.6 2Q1-1.6 4.6-.2', accentDark, 0.35),
    placeAt({ x: 4, y: -0.4, rotation: 112 }, leaf),
    drawTendril(
      '10,-4.3 13,-4',
      { x: 16.4, y: -4.4, radius: 1.5, startAngle: 90, sweep: -400 },
      { color: accent, width: 0.35 },
    ),
    drawCircle({ x: 0.8, y: 3.6, radius: 0.65, fill: accent }),
    drawCircle({ x: 2.2, y: 4.7, radius: 0.5, fill: accent }),
  ]);
  const tile = [placeAt({ x: -16 }, halfWave), placeAt({ scaleY: -1 }, halfWave)];
  return [
    drawBand({ outer: 5, inner: 21, fill: tint }),
    drawBand({ outer: 5, inner: 6.4, fill: primary }),
    drawRule({ inset: 20.6, color: primary, width: 0.7 }),
    drawRule({ inset: 21.7, color: accent, width: 0.3 }),
    repeatOnSides(context, 13.3, (length) =>
      tileAlong(context, { start: 7.4, end: length - 7.4, spacing: 32 }, tile),
    ),
    repeatInCorners(context, 13, [
      drawRect({ x: -8, y: -8, width: 16, height: 16, fill: primary }),
      repeatAround(context, 4, [
        placeAt(
          { x: 0.9, y: -0.9, rotation: 45 },
          drawBodhiLeaf(context, { size: 8.6, ...getGoldColors(context) }),
        ),
        drawCircle({ y: -6.2, radius: 0.55, fill: accentLight }),
      ]),
      drawCircle({ radius: 1.3, fill: accentLight, stroke: primary, strokeWidth: 0.3 }),
    ]),
  ];
});
