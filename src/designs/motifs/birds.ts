import type { DrawContext } from './context';
import { drawTendril } from './scroll';
import { defineMotif, type MotifStyle } from './style';
import { applyPaint, drawCircle, drawPath, fillPath, mapRange, placeAt, strokePath } from './svg';

/** A standing peacock that faces right with its train half raised. The feet are at the origin. */
export function drawPeacock(context: DrawContext, style: MotifStyle): string {
  const { fill, detail, outline } = style;
  const feather = context.defineSymbol([
    drawPath('M0 0C-4-30-13-62-12-80C-11-92-4-95 0-100C4-95 11-92 12-80C13-62 4-30 0 0Z', { fill: detail }),
    fillPath('M0-66C-12-78-8-91 0-91C8-91 12-78 0-66Z', outline),
    drawCircle({ y: -81, radius: 4.6, stroke: 'none' }),
  ]);
  const train = [
    mapRange(7, (index) => placeAt({ rotation: -102 + index * 14, scale: 1 - index * 0.055 }, feather)),
    mapRange(6, (index) => placeAt({ rotation: -95 + index * 14, scale: 0.68 - index * 0.04 }, feather)),
  ];
  return defineMotif(context, style, [
    placeAt({ x: -12, y: -32 }, train),
    strokePath('M4-21L1-10L4 0H12M15-22L14-10L19 0H27M20-87L12-98M20-87L19-100M20-87L26-99', fill, 2),
    strokePath('M12-98h.1M19-100h.1M26-99h.1', fill, 5),
    fillPath(
      'M-26-36C-10-54 10-48 16-56C20-62 10-70 12-80C13-89 25-91 29-83L39-78L28-76C25-71 37-60 36-46C35-26 14-16-4-20C-12-22-22-28-26-36Z',
      fill,
    ),
    drawPath('M20-42C14-54-10-50-30-30C-10-22 22-24 20-42Z', { fill: detail }),
    strokePath('M12-42Q0-34-18-33M12-35Q2-29-10-29M5-45Q-4-40-12-39'),
    drawCircle({ x: 23, y: -82, radius: 1.8, fill: outline, stroke: 'none' }),
  ]);
}

/** The hamsa of Ajanta's ceilings, with a scrolling tail, walking to the right. The feet are at the origin. */
export function drawGoose(context: DrawContext, style: MotifStyle): string {
  const { detail, outline } = style;
  const plume = { color: detail, width: 4.6 };
  const feather = context.defineSymbol(drawPath('M0 0C-12-14-10-40 3-60C5-42 14-16 0 0Z'));
  return defineMotif(context, style, [
    strokePath('M-2-13L-8 0H3M14-13L19 0H30', detail, 3),
    drawTendril('-26,-30 -44,-46', { x: -63, y: -72, radius: 17, startAngle: 10, sweep: -470 }, plume),
    drawTendril('-26,-24 -48,-34', { x: -71, y: -27, radius: 16, startAngle: -80, sweep: -450 }, plume),
    fillPath(
      'M-40-36C-56-56-74-46-94-58C-82-38-60-48-40-36ZM-44-54C-46-72-40-88-28-96C-33-82-28-68-44-54Z',
      detail,
    ),
    fillPath('M46-93L64-80L44-84Z', detail),
    drawPath(
      'M-48-42C-30-36-20-44 0-44C12-44 22-38 27-44C33-52 16-68 20-86C24-104 46-102 49-90L46-83C40-83 33-90 30-84C27-72 49-58 48-38C47-18 24-10 4-11C-20-12-38-22-48-42Z',
    ),
    strokePath('M27-60L37-65M29-55L40-60', detail, 2.4),
    placeAt({ x: 16, y: -28 }, [
      mapRange(5, (index) => placeAt({ rotation: -90 + index * 15, scale: 0.8 + index * 0.05 }, feather)),
      applyPaint(
        { fill: detail },
        mapRange(3, (index) => placeAt({ rotation: -88 + index * 27, scale: 0.46 }, feather)),
      ),
    ]),
    drawCircle({ x: 40, y: -92, radius: 1.7, fill: outline, stroke: 'none' }),
  ]);
}
