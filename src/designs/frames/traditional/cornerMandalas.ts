import { drawLotusRosette } from '../../motifs/lotus';
import { drawMandala } from '../../motifs/mandala';
import { drawCircle, drawRect, mirrorDiagonal, placeAt } from '../../motifs/svg';
import {
  CENTRE_Y,
  createFrame,
  createInsets,
  drawBand,
  drawBeadRule,
  drawPetalRule,
  mirrorLeftToRight,
  repeatInCorners,
  tracePageRect,
} from '../page';

/** A quarter mandala in each corner, with smaller half mandalas stepping away along a deep pearl border. */
export const cornerMandalas = createFrame(createInsets({ sides: 25, top: 29.5 }), (context) => {
  const { primary, accent, accentLight, paper } = context;
  const colors = { fill: primary, detail: accent, outline: paper };
  const medium = drawMandala(context, { size: 12.5, lineWidth: 0.14, ...colors });
  const small = drawLotusRosette(context, { size: 7, lineWidth: 0.18, ...colors });
  return [
    drawPetalRule(context, { inset: 7.6, size: 3, fill: accent, detail: paper, outline: 'none' }),
    context.clipToPath(tracePageRect(6), [
      repeatInCorners(context, 7, [
        mirrorDiagonal([
          drawRect({ x: 0, y: 0, width: 63, height: 5, fill: paper }),
          placeAt({ x: 55.6 }, small),
          placeAt({ x: 37 }, medium),
        ]),
        drawMandala(context, { size: 26, ...colors }),
      ]),
      mirrorLeftToRight(
        context,
        placeAt({ x: 7, y: CENTRE_Y }, [drawCircle({ radius: 13, fill: paper }), medium]),
      ),
    ]),
    drawBand({ outer: 5, inner: 7.6, fill: primary }),
    drawBeadRule(context, { inset: 6.3, color: accentLight, diameter: 0.9, spacing: 1.8 }),
  ];
});
