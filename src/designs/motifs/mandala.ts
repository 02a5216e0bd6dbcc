import type { DrawContext } from './context';
import { traceRing } from './geometry';
import { drawBeadRing } from './repeat';
import { defineMotif, type MotifStyle } from './style';
import { drawCircle, drawPath, placeAt } from './svg';

/** Concentric rings of petals and pearls round a lotus, centred on the origin. */
export function drawMandala(context: DrawContext, style: MotifStyle): string {
  const { fill, detail, outline } = style;
  const petalRing = [
    drawPath(traceRing('M-9.8-75C-12-88-4-91 0-99C4-91 12-88 9.8-75Z', 24)),
    drawPath(traceRing('M-5-76C-7-84-2-86 0-91C2-86 7-84 5-76Z', 24), { fill: detail }),
  ];
  const lotusRing = context.defineSymbol([
    drawPath(traceRing('M-7-30C-18-46-6-55 0-65C6-55 18-46 7-30Z', 12)),
    drawPath(traceRing('M0-35C-9-45-3-50 0-56C3-50 9-45 0-35Z', 12), { fill: detail }),
  ]);
  return defineMotif(context, style, [
    placeAt({ rotation: 7.5 }, drawBeadRing({ radius: 95, count: 24, color: detail, diameter: 4 })),
    petalRing,
    drawCircle({ radius: 76, fill: detail }),
    drawBeadRing({ radius: 71.5, count: 72, color: fill, diameter: 3.4 }),
    drawCircle({ radius: 67, fill: outline }),
    placeAt({ rotation: 15 }, lotusRing),
    lotusRing,
    drawCircle({ radius: 34, fill: detail }),
    drawCircle({ radius: 30, fill: outline }),
    drawPath(traceRing('M0-6C-7-18-4-24 0-29C4-24 7-18 0-6Z', 12)),
    drawCircle({ radius: 9, fill: detail }),
  ]);
}
