import { traceDiamond } from '../../motifs/geometry';
import {
  applyPaint,
  drawCircle,
  drawPath,
  mapRange,
  placeAt,
  strokePath,
  type Markup,
} from '../../motifs/svg';
import {
  CENTRE_Y,
  createFrame,
  createInsets,
  mirrorLeftToRight,
  mirrorTopToBottom,
  repeatAcross,
} from '../page';

const FAN_WIDTH = 21;

/** Overlapping Art Deco lotus fans in deep colour and gold line, across the head and foot. */
export const decoFans = createFrame(createInsets({ sides: 17, top: 23 }), (context) => {
  const { primary, primaryLight, accent } = context;
  function drawFan(fill: string): Markup {
    const petal = context.defineSymbol(drawPath('M0 0Q-2.6 5.6 0 9Q2.6 5.6 0 0Z'));
    return applyPaint({ fill, stroke: accent, strokeWidth: 0.25 }, [
      drawCircle({ radius: FAN_WIDTH / 2, strokeWidth: 0.6 }),
      mapRange(7, (index) => placeAt({ rotation: (index - 3) * 25 }, petal)),
      drawCircle({ radius: 1.6, fill: accent }),
    ]);
  }
  return [
    mirrorLeftToRight(context, [
      strokePath('M7 10V287', primary, 0.5),
      strokePath('M8.6 10V287', accent, 0.25),
      placeAt(
        { x: 7.8, y: CENTRE_Y },
        drawPath(traceDiamond(2.4, 6), { fill: primary, stroke: accent, strokeWidth: 0.4 }),
      ),
    ]),
    mirrorTopToBottom(context, [
      repeatAcross(context, { inset: -FAN_WIDTH / 2, y: 8.6, spacing: FAN_WIDTH }, drawFan(primary)),
      repeatAcross(context, { y: -1.4, spacing: FAN_WIDTH }, drawFan(primaryLight)),
    ]),
  ];
});
