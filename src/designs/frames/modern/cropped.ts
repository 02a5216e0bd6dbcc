import { PAGE_HEIGHT_MM } from '../../frame';
import { defineFoil } from '../../motifs/context';
import { drawLotusRosette } from '../../motifs/lotus';
import { drawMandala } from '../../motifs/mandala';
import { repeatDown } from '../../motifs/repeat';
import { drawRect, fillPath, placeAt, strokePath } from '../../motifs/svg';
import { createFrame, createInsets, repeatOpposite } from '../page';

/** A deep panel down the left edge filled with large half mandalas in gold. */
export const mandalaPanel = createFrame({ top: 15, right: 14, bottom: 15, left: 31 }, (context) => {
  const { primary, accent, accentLight } = context;
  const panel = 'M0 0H24V297H0Z';
  const large = drawMandala(context, { size: 22.5, fill: accent, detail: accentLight, outline: primary });
  const small = drawLotusRosette(context, {
    size: 14,
    lineWidth: 0.25,
    fill: primary,
    detail: context.primaryLight,
    outline: accent,
  });
  const spacing = PAGE_HEIGHT_MM / 5;
  return [
    fillPath(panel, primary),
    context.clipToPath(panel, [
      repeatDown(context, { end: PAGE_HEIGHT_MM, spacing }, large),
      placeAt(
        { x: 24 },
        repeatDown(context, { start: -spacing / 2, end: PAGE_HEIGHT_MM + spacing / 2, spacing }, small),
      ),
    ]),
    drawRect({ x: 23.8, y: 0, width: 1.4, height: PAGE_HEIGHT_MM, fill: defineFoil(context) }),
    strokePath('M25 7H203V290H25', accent, 0.3),
  ];
});

/** Large mandalas cropped by two opposite corners of the paper, with pale ones behind them. */
export const croppedMandalas = createFrame(createInsets({ sides: 22, top: 26 }), (context) => {
  const { primary, accent, accentLight, tint, paper } = context;
  const pale = drawMandala(context, { size: 21, fill: accentLight, detail: tint, outline: paper });
  return repeatOpposite(context, [
    strokePath('M78 8H202V215', accent, 0.35),
    [
      { x: 53, y: -1 },
      { x: -3, y: 58 },
    ].map((placement) => placeAt(placement, pale)),
    placeAt(
      { x: -4, y: -3 },
      drawMandala(context, { size: 36, lineWidth: 0.3, fill: primary, detail: accent, outline: paper }),
    ),
  ]);
});
