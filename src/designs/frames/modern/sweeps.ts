import { defineFoil } from '../../motifs/context';
import { formatPath } from '../../motifs/geometry';
import { drawLotusRosette } from '../../motifs/lotus';
import { getGoldColors } from '../../motifs/style';
import { fillPath, mapRange, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, repeatOpposite } from '../page';

/** Layered waves in deep, middle and pale colour with gold threads, across the head and foot. */
export const softWaves = createFrame(createInsets({ sides: 16, top: 26 }), (context) => {
  const { primary, primaryLight, accent, secondary, tint } = context;
  return repeatOpposite(context, [
    fillPath('M0 0H210V16C176 28 150 8 108 14C66 20 40 26 0 21Z', tint),
    fillPath('M0 0H210V8C176 18 150 4 110 9C70 14 44 26 0 16Z', secondary),
    fillPath(
      'M0 0H210V5C170 11 146 1 104 7C64 13 36 20 0 19.5Z',
      context.defineGradient([primary, primary, primaryLight], 'horizontal'),
    ),
    mapRange(4, (index) =>
      strokePath(
        formatPath`M0 ${8 + index * 2}C40 ${26 - index} 70 ${18 - index * 0.6} 108 ${11 + index * 0.5}S176 ${21 - index * 0.8} 210 ${10 + index * 2.6}`,
        accent,
        index === 0 ? 0.55 : 0.2,
      ),
    ),
  ]);
});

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
