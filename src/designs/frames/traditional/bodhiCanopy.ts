import { mixColors } from '../../motifs/context';
import { parsePoints } from '../../motifs/geometry';
import { drawBodhiLeaf } from '../../motifs/leaf';
import { drawFlourish, drawStem } from '../../motifs/scroll';
import { drawCircle, placeAt, strokePath, type Markup } from '../../motifs/svg';
import {
  CENTRE_X,
  createFrame,
  createInsets,
  drawBand,
  drawRule,
  mirrorLeftToRight,
  tracePageRect,
} from '../page';

/** A deterministic pseudo-random number from -1 to 1. */
function getJitter(seed: number): number {
  return Math.sin(seed * 12.9898);
}

/** Draws `leaf` tip down at each of `points`, with jitter in its rotation and scale. */
function drawHangingLeaves(leaf: string, points: string): Markup {
  return parsePoints(points).map((point) => {
    const seed = point.x * 3 + point.y * 7;
    const scale = 1 - point.y / 300 - point.x / 500 + 0.08 * getJitter(seed + 1);
    return placeAt({ ...point, rotation: 180 + 30 * getJitter(seed), scale }, leaf);
  });
}

/** Boughs of the Bodhi tree that meet overhead, with deep, pale and gold leaves trailing down both sides. */
export const bodhiCanopy = createFrame(createInsets({ sides: 24, top: 36, bottom: 21 }), (context) => {
  const { primary, accent, accentLight, accentDark, secondary, secondaryLight, paper, ink } = context;
  const bark = mixColors(accentDark, ink, 0.3);
  function drawLeaf(fill: string, detail: string): string {
    return context.defineSymbol([
      strokePath('M0 0Q0 1.4 .4 2.4', bark, 0.3),
      drawBodhiLeaf(context, { size: 14, fill, detail, outline: paper }),
    ]);
  }
  const paleLeaf = drawLeaf(secondaryLight, mixColors(secondaryLight, paper, 0.3));
  const middleLeaf = drawLeaf(secondary, mixColors(secondary, paper, 0.2));
  const deepLeaf = drawLeaf(primary, context.primaryLight);
  const goldLeaf = drawLeaf(accent, mixColors(accent, accentLight, 0.5));
  return [
    drawRule({ inset: 8.6, color: accent, width: 0.35 }),
    context.clipToPath(
      tracePageRect(6),
      mirrorLeftToRight(context, [
        drawHangingLeaves(
          paleLeaf,
          '14,9 24,9 35,8 46,9 57,8 68,9 79,8 90,9 100,9 20,21 31,20 43,20 54,19 66,19 78,17 12,30 15,42 11,55 14,69 12,86 12,104',
        ),
        drawStem('6,34 11,21 24,13.5 44,13.5 64,11.5 84,12.5 104,10', { color: bark, width: 2.6 }),
        drawStem('7,20 11,38 10,58 12,78 10.5,98 12,116', { color: bark, width: 1.2 }),
        drawHangingLeaves(middleLeaf, '18,9 40,17 51,8 62,15 73,8 86,15 24,18 15,33 10,47 14,62 11,94'),
        drawHangingLeaves(
          deepLeaf,
          '11,11 30,8 33,18 50,17 62,7 73,15 84,7 97,13 15,22 10,36 15,51 11,72 12,118',
        ),
        drawHangingLeaves(goldLeaf, '41,7 57,20 93,7 22,14 10,60 15,82 13,108'),
        placeAt({ x: 101, y: 284, rotation: -90, scale: 0.75 }, deepLeaf),
        placeAt({ x: 89, y: 284, scaleX: -0.7, scaleY: 0.7 }, drawFlourish(context, accent)),
        placeAt({ x: 12.4, y: 284.6 }, [
          placeAt({ y: -5, scale: 0.66 }, goldLeaf),
          placeAt({ x: 5, rotation: 90, scale: 0.66 }, goldLeaf),
          placeAt({ rotation: 45, scale: 0.76 }, deepLeaf),
        ]),
      ]),
    ),
    placeAt({ x: CENTRE_X, y: 12.4, rotation: 180 }, goldLeaf),
    drawBand({ outer: 5, inner: 7.4, fill: primary }),
    drawCircle({ x: CENTRE_X, y: 284, radius: 1.3, fill: accent }),
  ];
});
