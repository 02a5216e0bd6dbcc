import type { DrawContext } from './context';
import { traceRing } from './geometry';
import { drawBeadRing } from './repeat';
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
    drawPath(traceRing('M0-12L3.3-40L0.6-91L-0.6-91L-3.3-40Z', SPOKE_COUNT)),
    placeAt({ rotation: 180 / SPOKE_COUNT }, drawPath(traceRing('M-5-91Q0-80 5-91Z', SPOKE_COUNT))),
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
