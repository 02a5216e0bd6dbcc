import { drawGoose } from '../../motifs/birds';
import type { DrawContext } from '../../motifs/context';
import { drawLotus, drawLotusBud, drawLotusRosette } from '../../motifs/lotus';
import { drawBeadRing, drawBeadRow, repeatAlong, repeatAround, tileAlong } from '../../motifs/repeat';
import { drawLeaflets, drawLotusScrollTile, LOTUS_SCROLL_WIDTH } from '../../motifs/scroll';
import { getBloomColors } from '../../motifs/style';
import {
  drawCircle,
  drawRect,
  fillPath,
  mapRange,
  mirrorX,
  placeAt,
  strokePath,
  type Markup,
} from '../../motifs/svg';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  drawBar,
  drawBeadRule,
  mirrorLeftToRight,
  repeatOnSides,
} from '../page';

/** Ajanta's painted ceiling: white geese among lotuses at the head and foot, and a flowering scroll at the sides. */
export const ajantaGeese = createFrame(createInsets({ sides: 24, top: 28 }), (context) => {
  const { primary, primaryDark, accent, accentLight, paper } = context;
  const bloom = { lineWidth: 0.15, ...getBloomColors(context) };
  const lotusPlant = context.defineSymbol([
    strokePath('M0 0Q-1-3 0-5', accent, 0.4),
    mirrorX(drawLeaflets(accent, [{ rotation: -14, scale: 1.3 }])),
    placeAt({ y: -4.6 }, drawLotus(context, { size: 6.2, ...bloom })),
  ]);
  const goose = drawGoose(context, {
    size: 11.8,
    lineWidth: 0.14,
    fill: paper,
    detail: accent,
    outline: primaryDark,
  });
  const frieze = context.defineSymbol([
    drawBar({ inset: 5, top: 0, bottom: 18.6, fill: primaryDark }),
    drawBar({ inset: 6.4, top: 2.2, bottom: 16.4, fill: primary, stroke: accent, strokeWidth: 0.3 }),
    [1.1, 17.5].map((y) =>
      placeAt(
        { y },
        drawBeadRow({ start: 6.6, end: 203.4, spacing: 1.7, color: accentLight, diameter: 0.9 }),
      ),
    ),
    mirrorLeftToRight(
      context,
      placeAt(
        { y: 15.1 },
        repeatAlong(context, { start: 7, end: 99, spacing: 31 }, [
          placeAt({ x: -9.4 }, lotusPlant),
          placeAt({ x: 7.6 }, goose),
        ]),
      ),
    ),
    placeAt({ x: CENTRE_X, y: 15.1 }, lotusPlant),
  ]);
  const scroll = drawLotusScrollTile(
    context,
    accent,
    placeAt({ x: 2, rotation: -90 }, drawLotus(context, { size: 4.3, ...bloom })),
  );
  return [
    mirrorLeftToRight(context, [
      drawRect({ x: 5, y: 23, width: 15, height: 251, fill: primary }),
      strokePath('M6.4 23V274M18.6 23V274M20.9 23V274', accent, 0.3),
      placeAt(
        { x: 12.5, rotation: 90 },
        tileAlong(context, { start: 23.6, end: 273.4, spacing: LOTUS_SCROLL_WIDTH }, scroll),
      ),
    ]),
    [5, 273.4].map((y) => placeAt({ y }, frieze)),
  ];
});

const COFFER_PITCH = 15.3;

function drawCoffer({ accent, defineSymbol }: DrawContext, fill: string, motif: Markup): string {
  return defineSymbol([
    drawRect({ x: -6.7, y: -6.5, width: 13.4, height: 13, fill, stroke: accent, strokeWidth: 0.35 }),
    motif,
  ]);
}

/** Ajanta's coffered ceiling: square panels of lotus medallions and four-leaf flowers, deep and pale in turn. */
export const ajantaCeiling = createFrame(createInsets({ sides: 25 }), (context) => {
  const { primary, primaryDark, accent, accentLight, secondary } = context;
  const medallion = drawCoffer(context, primary, [
    drawLotusRosette(context, { size: 5.9, lineWidth: 0.16, ...getBloomColors(context) }),
    placeAt({ rotation: 45 }, drawBeadRing({ radius: 7.4, count: 4, color: accent, diameter: 1.2 })),
  ]);
  const flower = drawCoffer(context, accentLight, [
    repeatAround(context, 4, [
      placeAt(
        { rotation: 45 },
        drawLotusBud(context, { size: 7.8, fill: primary, detail: secondary, outline: accentLight }),
      ),
      fillPath('M0-3.4Q-1.3-4.8 0-5.9Q1.3-4.8 0-3.4Z', context.accentDark),
    ]),
    drawCircle({ radius: 1.3, fill: accent, stroke: accentLight, strokeWidth: 0.3 }),
  ]);
  return [
    drawBand({ outer: 5, inner: 20.2, fill: primaryDark }),
    drawBeadRule(context, { inset: 21.3, color: accent, diameter: 1, spacing: 1.7 }),
    repeatOnSides(context, 12.6, (length) => {
      const cofferCount = 2 * Math.round(length / COFFER_PITCH / 2);
      return mapRange(cofferCount, (index) =>
        placeAt({ x: (index * length) / cofferCount }, index % 2 === 0 ? medallion : flower),
      );
    }),
  ];
});
