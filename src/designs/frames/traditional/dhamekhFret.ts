import { mixColors } from '../../motifs/context';
import { drawFlower } from '../../motifs/flower';
import { drawLotusRosette } from '../../motifs/lotus';
import { tileAlong } from '../../motifs/repeat';
import { drawLotusScrollTile, LOTUS_SCROLL_WIDTH } from '../../motifs/scroll';
import { drawRect, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, drawBand, drawRule, repeatInCorners, repeatOnSides } from '../page';

/** The carved courses of the Dhamekh stupa at Sarnath: a deep key fret round a flowering scroll on pale stone. */
export const dhamekhFret = createFrame(createInsets({ sides: 25 }), (context) => {
  const { primary, accent, accentLight, paper } = context;
  const stone = mixColors(accentLight, paper, 0.4);
  const key = strokePath('M-3.3 2.2H-2.2V-2.2H2.8V.8H.9V-.7H-.6V2.2H3.3', accentLight, 0.55);
  const flower = drawFlower(context, { radius: 3.4, color: primary });
  const scrollScale = 0.68;
  const scroll = placeAt({ scale: scrollScale }, drawLotusScrollTile(context, context.accentDark, flower));
  return [
    drawBand({ outer: 5, inner: 21.6, fill: primary }),
    drawBand({ outer: 12.4, inner: 20.8, fill: stone }),
    drawRule({ inset: 12.4, color: accent, width: 0.5 }),
    repeatOnSides(context, 8.6, (length) =>
      tileAlong(context, { start: 13, end: length - 13, spacing: 6.6 }, key),
    ),
    repeatOnSides(context, 16.7, (length) =>
      tileAlong(context, { start: 5, end: length - 5, spacing: LOTUS_SCROLL_WIDTH * scrollScale }, scroll),
    ),
    repeatInCorners(context, 13.3, [
      drawRect({ x: -8.3, y: -8.3, width: 16.6, height: 16.6, fill: primary }),
      drawRect({ x: -7.3, y: -7.3, width: 14.6, height: 14.6, stroke: accentLight, strokeWidth: 0.45 }),
      drawLotusRosette(context, { size: 6.6, fill: accent, detail: stone, outline: primary }),
    ]),
  ];
});
