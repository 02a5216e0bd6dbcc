import { drawFlower } from '../../motifs/flower';
import { drawSlimVine } from '../../motifs/scroll';
import { createFrame, createInsets, drawRule, repeatInCorners, repeatOnSides } from '../page';

/** Low ink: a slim flowering vine between two hairlines. */
export const vineRule = createFrame(createInsets({ sides: 18, top: 18.5 }), (context) => {
  const { primary } = context;
  return [
    drawRule({ inset: 5.5, color: primary, width: 0.5 }),
    drawRule({ inset: 14.5, color: primary, width: 0.25 }),
    repeatOnSides(context, 10, (length) =>
      drawSlimVine(context, { start: 4, end: length - 4, flowerColor: primary }),
    ),
    repeatInCorners(context, 10, drawFlower(context, { radius: 3.6, color: primary })),
  ];
});
