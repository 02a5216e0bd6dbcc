import type { DrawContext } from './context';
import { traceRing } from './geometry';
import { defineMotif } from './style';
import { drawCircle, drawPath } from './svg';

/** A small flat flower with eight petals and an `accent` centre. */
export function drawFlower(
  context: DrawContext,
  { radius, color }: { radius: number; color: string },
): string {
  return defineMotif(context, { size: radius, fill: color, detail: color, outline: 'none' }, [
    drawPath(traceRing('M0-30C-31-55-22-79 0-100C22-79 31-55 0-30Z', 8)),
    drawCircle({ radius: 23, fill: context.accent }),
  ]);
}
