import type { DrawContext } from '../../motifs/context';
import { getPolarPoint, traceDiamond } from '../../motifs/geometry';
import { drawNarrowLeaf } from '../../motifs/leaf';
import { drawLotusBud } from '../../motifs/lotus';
import { drawBeadRing } from '../../motifs/repeat';
import { getBloomColors, getSolidColors, type MotifColors } from '../../motifs/style';
import {
  drawBeads,
  drawCircle,
  fillPath,
  mapRange,
  mirrorX,
  placeAt,
  strokePath,
  type Markup,
} from '../../motifs/svg';
import {
  createFrame,
  createInsets,
  drawBand,
  drawBar,
  mirrorLeftToRight,
  mirrorTopToBottom,
  repeatAcross,
} from '../page';

const SWAG_WIDTH = 36;

/** A ruffled flower head, 2.3 mm in radius. */
function drawFlowerHead(context: DrawContext, { fill, detail, outline }: MotifColors): string {
  return context.defineSymbol([
    drawBeadRing({ radius: 1.8, count: 12, color: outline, diameter: 1.1 }),
    drawCircle({ radius: 1.8, fill }),
    drawBeadRing({ radius: 1.15, count: 8, color: detail, diameter: 0.75 }),
    drawCircle({ radius: 0.45, fill: outline }),
  ]);
}

/** A doorway toran: swags of marigold and jasmine with mango leaves, and long flower strings at the sides. */
export const garlandToran = createFrame(createInsets({ sides: 23, top: 31.5, bottom: 20 }), (context) => {
  const { primary, accent, accentLight, secondary } = context;
  const goldFlower = drawFlowerHead(context, { fill: accentLight, detail: accent, outline: accent });
  const brightFlower = drawFlowerHead(context, {
    fill: context.paper,
    detail: context.secondaryLight,
    outline: secondary,
  });
  const leaf = drawNarrowLeaf(context, { size: 12, ...getSolidColors(context), outline: accentLight });
  const bud = drawLotusBud(context, { size: 7, ...getBloomColors(context) });

  function drawFlowerString(flowerCount: number): Markup {
    const length = flowerCount * 3.9;
    return [
      mirrorX(placeAt({ y: length - 3, rotation: 152, scale: 0.55 }, leaf)),
      placeAt({ y: length - 2.4, rotation: 180 }, bud),
      mapRange(flowerCount, (index) =>
        placeAt({ y: index * 3.9 }, index % 5 < 3 ? goldFlower : brightFlower),
      ),
    ];
  }

  const swag = [
    [-38, 38, 0].map((angle) => placeAt({ y: -1, rotation: 180 + angle, scale: 0.85 }, leaf)),
    drawBeads('M-16 0C-12 14.4 12 14.4 16 0', { color: primary, diameter: 0.9, spacing: 1.5 }),
    mapRange(13, (index) => {
      const { x, y } = getPolarPoint(18.4, 15 + index * 12.5);
      return placeAt({ x, y: y - 3.6 }, index % 3 === 0 ? brightFlower : goldFlower);
    }),
  ];
  return [
    drawBand({ outer: 5, inner: 6.4, fill: primary }),
    repeatAcross(context, { inset: 15, y: 10, spacing: SWAG_WIDTH }, swag),
    repeatAcross(context, { inset: 33, y: 12, spacing: SWAG_WIDTH }, drawFlowerString(3)),
    mirrorLeftToRight(context, [
      placeAt({ x: 10.4, y: 12 }, drawFlowerString(66)),
      placeAt({ x: 15.8, y: 12 }, drawFlowerString(28)),
    ]),
    repeatAcross(context, { inset: 8, y: 284.4, spacing: 19.4 }, [
      mirrorX([
        placeAt({ x: 2, rotation: 88, scale: 0.62 }, leaf),
        placeAt({ x: 1, rotation: 52, scale: 0.55 }, leaf),
        placeAt({ x: 3, y: 0.6, scale: 0.75 }, brightFlower),
      ]),
      goldFlower,
    ]),
    mirrorTopToBottom(context, [
      drawBar({ inset: 5, top: 5, bottom: 10, fill: primary }),
      repeatAcross(context, { inset: 6, y: 7.5, spacing: 4.4 }, [
        strokePath(traceDiamond(2.2, 1.6), accent, 0.25),
        fillPath(traceDiamond(0.9, 0.65), accentLight),
      ]),
    ]),
  ];
});
