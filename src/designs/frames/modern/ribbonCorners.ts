import { defineFoil } from '../../motifs/context';
import { drawLotusRosette } from '../../motifs/lotus';
import { getGoldColors } from '../../motifs/style';
import { fillPath, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, repeatOpposite } from '../page';

/** Tapering ribbons in deep colour and gold that sweep round two opposite corners. */
export const ribbonCorners = createFrame(createInsets({ sides: 22, top: 26 }), (context) => {
  const { primary, primaryDark, accent, secondaryLight } = context;
  return repeatOpposite(context, [
    fillPath('M0 0H176C130 13 84 12 48 15C22 17 16 21 14 50C12 90 13 140 0 196Z', secondaryLight),
    fillPath('M0 0H128C100 12 70 13 44 15.2C22 18 16 21 14 46C12 78 11 108 0 140Z', defineFoil(context)),
    fillPath(
      'M0 0H150C110 6 72 8 44 12.4C21 16 14 20 11.4 46C8 80 6 124 0 166Z',
      context.defineGradient([primaryDark, primary, primary], 'diagonal'),
    ),
    strokePath('M100 0C80 5 60 6.4 42 10C20 14.6 12.6 20 9 45C6 66 5 88 0 110', accent, 0.3),
    strokePath('M158 7.4H202.6V124', accent, 0.35),
    placeAt(
      { x: 9.2, y: 9.2 },
      drawLotusRosette(context, { size: 5.6, lineWidth: 0.16, ...getGoldColors(context) }),
    ),
  ]);
});
