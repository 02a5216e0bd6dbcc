import { traceDiamond } from '../../motifs/geometry';
import { tileAlong } from '../../motifs/repeat';
import { drawCircle, drawPath, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, drawBand, drawRule, repeatInCorners, repeatOnSides } from '../page';

/** A necklace of deep stones and pearls in gold settings, on a pale band inside a deep edge. */
export const jewelBand = createFrame(createInsets({ sides: 17, top: 18 }), (context) => {
  const { primary, secondary, accent, tint, paper } = context;
  const setting = { fill: primary, stroke: accent, strokeWidth: 0.6 };
  const link = [
    strokePath('M-6 0H6', accent, 0.4),
    drawPath(traceDiamond(3.6, 2.5), setting),
    strokePath(`${traceDiamond(1.6, 1.1)}M1.6 0H3M-1.6 0H-3M0 1.1V2M0-1.1V-2`, secondary, 0.15),
    strokePath('M-5 0h.01M5 0h.01', accent, 1.9),
    strokePath('M-5 0h.01M5 0h.01', paper, 1.1),
  ];
  return [
    drawBand({ outer: 0, inner: 5, fill: primary }),
    drawBand({ outer: 5, inner: 12, fill: tint }),
    [5, 12].map((inset) => drawRule({ inset, color: accent, width: 0.6 })),
    repeatOnSides(context, 8.5, (length) =>
      tileAlong(context, { start: 2.6, end: length - 2.6, spacing: 12 }, link),
    ),
    repeatInCorners(context, 8.5, drawCircle({ radius: 2.3, ...setting })),
  ];
});
