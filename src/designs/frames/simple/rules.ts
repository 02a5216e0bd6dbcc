import { drawFlower } from '../../motifs/flower';
import { drawLotus, drawLotusBud, drawPetalRow } from '../../motifs/lotus';
import { drawPanchsheelFlag } from '../../motifs/panchsheel';
import { drawBeadRing, drawBeadRow, repeatAlong, repeatAround } from '../../motifs/repeat';
import { drawFlourish } from '../../motifs/scroll';
import { getLineColors } from '../../motifs/style';
import {
  drawBeads,
  drawCircle,
  fillPath,
  mirrorDiagonal,
  mirrorX,
  placeAt,
  strokePath,
} from '../../motifs/svg';
import { drawWheel } from '../../motifs/wheel';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  drawBeadRule,
  drawRule,
  mirrorLeftToRight,
  repeatInCorners,
  repeatOnSides,
  traceNotchedRect,
} from '../page';

/** Low ink: a string of beads between two notched hairlines, with a small flower in each notch. */
export const beadedRule = createFrame(createInsets({ sides: 17 }), (context) => {
  const { primary, accent } = context;
  const beadAndReel = [
    fillPath('M-1.7 0Q0-1.3 1.7 0Q0 1.3-1.7 0Z', primary),
    mirrorX(drawCircle({ x: 2.4, radius: 0.42, fill: accent })),
  ];
  return [
    strokePath(traceNotchedRect(7.5, 6), primary, 0.45),
    strokePath(traceNotchedRect(10.9, 4), primary, 0.2),
    repeatOnSides(context, 9.2, (length) =>
      repeatAlong(context, { start: 5.4, end: length - 5.4, spacing: 6 }, beadAndReel),
    ),
    repeatInCorners(context, 8.4, drawFlower(context, { radius: 3.3, color: primary })),
  ];
});

/** Low ink: a lace edging of line-drawn lotus petals and dots all round the page. */
export const petalLace = createFrame(createInsets({ sides: 18 }), (context) => {
  const { primary, accent } = context;
  const petal = drawPetalRow(context, 1, { size: 5, ...getLineColors(context) });
  const lace = [
    petal,
    drawCircle({ y: -1, radius: 0.45, fill: accent }),
    drawCircle({ y: -5.9, radius: 0.35, fill: primary }),
  ];
  return [
    repeatInCorners(
      context,
      11.6,
      placeAt({ rotation: -45 }, drawLotusBud(context, { size: 7.4, ...getLineColors(context) })),
    ),
    repeatOnSides(context, 11.6, (length) =>
      repeatAlong(context, { start: 0.6, end: length - 0.6, spacing: 5.3 }, lace),
    ),
    drawRule({ inset: 11.6, color: primary, width: 0.4 }),
    drawBeadRule(context, { inset: 12.9, color: accent, diameter: 0.6, spacing: 1.5 }),
  ];
});

/** Low ink: a double-line ogee arch with a lotus bud at its point and scrolls in its shoulders. */
export const archLine = createFrame(createInsets({ sides: 18, top: 31, bottom: 18 }), (context) => {
  const { primary, accent } = context;
  const line = { lineWidth: 0.25, ...getLineColors(context) };
  return [
    mirrorLeftToRight(context, [
      strokePath('M96 288.6H9V42C9 27 19 21 36 21H68C88 21 99 19 105 12.4', primary, 0.55),
      strokePath('M96 287H10.6V42C10.6 28 20 22.6 36 22.6H68C88 22.6 98 20.8 105 14.8', accent, 0.25),
      drawBeads('M7.4 62V42C7.4 26 18 19.4 36 19.4H68C87 19.4 97 17.6 103 12', {
        color: primary,
        diameter: 0.55,
        spacing: 1.8,
      }),
      placeAt({ x: 13.4, y: 13 }, drawWheel(context, { radius: 4.8, color: primary })),
      placeAt({ x: 19, y: 12.4 }, drawFlourish(context, accent)),
    ]),
    placeAt({ x: CENTRE_X, y: 12.4 }, drawLotusBud(context, { size: 6.8, ...line })),
    placeAt({ x: CENTRE_X, y: 290 }, drawLotus(context, { size: 8, ...line })),
  ];
});

/** A double rule with gold scrolls at the corners, and a wheel between two Panchsheel flags at its top. */
export const panchsheelRule = createFrame(createInsets({ sides: 17.5, top: 22.5, bottom: 18 }), (context) => {
  const { primary, accent, accentDark, paper } = context;
  return [
    drawRule({ inset: 6.4, color: primary, width: 1.6 }),
    drawRule({ inset: 8.2, color: accent, width: 0.35 }),
    repeatInCorners(context, 12.6, [
      mirrorDiagonal(placeAt({ x: 3, scale: 0.8 }, drawFlourish(context, accent))),
      drawFlower(context, { radius: 3, color: primary }),
    ]),
    [80, 116].map((x) => drawPanchsheelFlag({ x, y: 8.2, width: 14, height: 8.6 }, accentDark)),
    placeAt({ x: CENTRE_X, y: 11.6 }, [
      drawCircle({ radius: 7.2, fill: paper, stroke: accent, strokeWidth: 0.5 }),
      drawWheel(context, { radius: 6.2, color: primary }),
    ]),
  ];
});

/** A pale band sprinkled with small deep flowers, like a woven shawl's edge. */
export const buttiBand = createFrame(createInsets({ sides: 19 }), (context) => {
  const { primary, accent, tint } = context;
  const flower = context.defineSymbol([
    repeatAround(context, 4, fillPath('M0-.6C-1.2-1.4-.7-2.2 0-2.8C.7-2.2 1.2-1.4 0-.6Z', primary)),
    placeAt({ rotation: 45 }, drawBeadRing({ radius: 2, count: 4, color: accent, diameter: 0.7 })),
  ]);
  return [
    drawBand({ outer: 5.5, inner: 13.5, fill: tint }),
    [5.5, 13.5].map((inset) => drawRule({ inset, color: accent, width: 0.35 })),
    drawRule({ inset: 14.5, color: primary, width: 0.18 }),
    repeatOnSides(context, 9.5, (length) => [
      repeatAlong(context, { start: 5.3, end: length - 5.3, spacing: 10.6 }, flower),
      drawBeadRow({ start: 5.3, end: length - 5.3, spacing: 10.6, color: accent, diameter: 1 }),
    ]),
    repeatInCorners(context, 9.5, flower),
  ];
});
