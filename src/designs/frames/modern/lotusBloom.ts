import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../frame';
import { mixColors } from '../../motifs/context';
import { drawLotus } from '../../motifs/lotus';
import { drawBeadRow } from '../../motifs/repeat';
import { getSolidColors } from '../../motifs/style';
import { placeAt } from '../../motifs/svg';
import { CENTRE_X, createFrame, createInsets, drawBar, mirrorLeftToRight } from '../page';

/** Large soft lotuses in overlapping tints that rise from the foot of the page, under a pale wash at the head. */
export const lotusBloom = createFrame(createInsets({ sides: 16, top: 16, bottom: 37 }), (context) => {
  const { primary, accent, secondary, secondaryLight, tint, paper } = context;
  const paleLotus = drawLotus(context, {
    size: 27,
    lineWidth: 0.35,
    fill: secondaryLight,
    detail: mixColors(secondaryLight, paper, 0.45),
    outline: paper,
  });
  const middleLotus = drawLotus(context, {
    size: 21,
    lineWidth: 0.35,
    fill: secondary,
    detail: mixColors(secondary, paper, 0.3),
    outline: paper,
  });
  return [
    drawBar({ top: 0, bottom: 13, fill: context.defineGradient([tint, tint, paper], 'vertical') }),
    drawBar({ top: 0, bottom: 4.4, fill: primary }),
    placeAt({ y: 6.4 }, drawBeadRow({ end: PAGE_WIDTH_MM, spacing: 2.5, color: accent, diameter: 0.9 })),
    drawBar({ top: 263, bottom: PAGE_HEIGHT_MM, fill: context.defineGradient([paper, tint], 'vertical') }),
    placeAt({ y: PAGE_HEIGHT_MM }, [
      mirrorLeftToRight(context, [
        placeAt({ x: 4, scale: 1.2 }, paleLotus),
        placeAt({ x: 68 }, paleLotus),
        placeAt({ x: 40 }, middleLotus),
      ]),
      placeAt(
        { x: CENTRE_X },
        drawLotus(context, { size: 33, lineWidth: 0.45, ...getSolidColors(context), outline: accent }),
      ),
    ]),
  ];
});
