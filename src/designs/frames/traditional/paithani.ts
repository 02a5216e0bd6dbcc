import { PAGE_HEIGHT_MM } from '../../frame';
import { drawPeacock } from '../../motifs/birds';
import { mixColors, type DrawContext } from '../../motifs/context';
import { traceCopies, traceDiamond } from '../../motifs/geometry';
import { drawLotus } from '../../motifs/lotus';
import { drawBeadRow, repeatDown } from '../../motifs/repeat';
import { drawLeaflets } from '../../motifs/scroll';
import { getSolidColors } from '../../motifs/style';
import { drawBeads, drawPath, drawRect, fillPath, mirrorX, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, drawBar, mirrorLeftToRight, repeatAcross } from '../page';

const PALLU_HEIGHT = 21;

/** The sari's end panel: pairs of peacocks that face a lotus on gold, from y = 0 to `PALLU_HEIGHT`. */
function drawPallu(context: DrawContext, zari: string): string {
  const { primary, secondary, accentLight, ink, paper } = context;
  const peacock = drawPeacock(context, {
    size: 14,
    lineWidth: 0.15,
    fill: primary,
    detail: mixColors(secondary, ink, 0.2),
    outline: paper,
  });
  return context.defineSymbol([
    drawBar({ inset: 5, top: 0, bottom: PALLU_HEIGHT, fill: primary }),
    drawBar({ inset: 7, top: 2.2, bottom: PALLU_HEIGHT - 2.2, fill: zari }),
    [1.1, PALLU_HEIGHT - 1.1].map((y) =>
      placeAt({ y }, drawBeadRow({ start: 7, end: 203, spacing: 1.6, color: accentLight, diameter: 0.75 })),
    ),
    repeatAcross(context, { inset: 7, y: 17.8, spacing: 65 }, [
      mirrorX(placeAt({ x: -15.2 }, peacock)),
      strokePath('M0 0V-6', primary, 0.4),
      mirrorX(drawLeaflets(primary, [{ y: -0.3, rotation: -12, scale: 1.5 }])),
      placeAt({ y: -5.2 }, drawLotus(context, { size: 8, ...getSolidColors(context), detail: secondary })),
    ]),
  ]);
}

/** A Paithani sari: gold zari sides with the narali (coconut) motif, and peacocks at the head and foot. */
export const paithani = createFrame(createInsets({ sides: 24, top: 29.5 }), (context) => {
  const { primary, secondary, accent, accentLight, paper } = context;
  const zari = mixColors(accent, accentLight, 0.45);
  const coconut = 'M0-4.6C1-3.2 3-2.4 3 0C3 2.4 1 3.2 0 4.6C-1 3.2-3 2.4-3 0C-3-2.4-1-3.2 0-4.6Z';
  const narali = [
    fillPath(
      traceCopies(
        'M-5.6-1.25L-4 0L-5.6 1.25ZM5.6-1.25L4 0L5.6 1.25Z',
        [-3.75, -1.25, 1.25, 3.75].map((y) => ({ y })),
      ),
      primary,
    ),
    fillPath(coconut, primary),
    placeAt({ scale: 0.6 }, drawPath(coconut, { fill: secondary, stroke: paper, strokeWidth: 0.35 })),
    fillPath(traceDiamond(0.6, 1), paper),
    mirrorX(placeAt({ x: 2, y: 5 }, fillPath(traceDiamond(1, 1.3), primary))),
  ];
  const span = { start: 26, end: 271 };
  return [
    mirrorLeftToRight(
      context,
      placeAt({ x: 12.5 }, [
        drawRect({ x: -7.5, y: 25, width: 15, height: 247, fill: primary }),
        drawRect({ x: -5.5, y: 25, width: 11, height: 247, fill: zari }),
        drawRect({ x: 7.5, y: 25, width: 0.9, height: 247, fill: secondary }),
        mirrorX(drawBeads('M6.5 26.5V271', { color: accentLight, diameter: 0.7, spacing: 1.6 })),
        repeatDown(context, { ...span, spacing: 10 }, narali),
      ]),
    ),
    [5, PAGE_HEIGHT_MM - 5 - PALLU_HEIGHT].map((y) => placeAt({ y }, drawPallu(context, zari))),
  ];
});
