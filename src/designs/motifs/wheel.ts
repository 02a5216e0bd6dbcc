import type { DrawContext } from './context';
import { drawBeadRing, repeatAround } from './repeat';
import { defineMotif } from './style';
import { drawCircle, drawPath, placeAt } from './svg';

const SPOKE_COUNT = 24;

/** The Ashoka chakra in one colour, centred on the origin. */
export function drawWheel(
  context: DrawContext,
  { radius, color }: { radius: number; color: string },
): string {
  return defineMotif(context, { size: radius, fill: color, detail: color, outline: 'none' }, [
    drawCircle({ radius: 95, fill: 'none', stroke: color, strokeWidth: 10 }),
    repeatAround(context, SPOKE_COUNT, [
      drawPath('M0-12L3.3-40L.6-91H-.6L-3.3-40Z'),
      placeAt({ rotation: 180 / SPOKE_COUNT }, drawCircle({ y: -90, radius: 4.6 })),
    ]),
    drawCircle({ radius: 17 }),
  ]);
}

/** The wheel on a deep disc inside a beaded gold ring. */
export function drawWheelMedallion(context: DrawContext, radius: number): string {
  const { primary, accent, accentLight } = context;
  return context.defineSymbol([
    drawCircle({ radius, fill: primary, stroke: accent, strokeWidth: radius * 0.07 }),
    drawBeadRing({ radius: radius * 0.85, count: 36, color: accent, diameter: radius * 0.08 }),
    drawWheel(context, { radius: radius * 0.74, color: accentLight }),
  ]);
}
