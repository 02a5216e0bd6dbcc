import type { DrawContext } from './context';
import { defineMotif, type MotifStyle } from './style';
import { drawCircle, drawPath, fillPath, mapRange, placeAt, strokePath } from './svg';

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

/** The hamsa of Ajanta's ceilings, walking to the right with a raised wing. The feet are at the origin. */
export function drawGoose(context: DrawContext, style: MotifStyle): string {
  const { detail, outline } = style;
  return defineMotif(context, style, [
    strokePath('M-4-15L-9 0H2M14-15L18 0H29', detail, 3.5),
    drawPath(
      'M-44-30C-62-24-78-30-86-42C-76-39-70-40-64-42C-76-46-82-56-82-68C-74-58-68-56-61-55C-66-62-66-72-61-80C-58-64-46-58-38-46Z',
      { fill: detail },
    ),
    fillPath('M43-92L61-82L43-81Z', detail),
    drawPath(
      'M-58-52C-40-44-30-52-8-52C6-52 16-46 22-50C28-55 14-68 17-84C20-100 40-102 45-91V-81C40-79 34-81 33-77C33-68 50-58 49-40C48-20 24-12 0-13C-28-14-48-28-58-52Z',
    ),
    drawPath(
      'M20-38C18-64-14-62-38-80C-39-70-36-64-31-60L-38-60C-36-52-31-48-25-46L-31-44C-20-26 12-22 20-38Z',
    ),
    strokePath('M-31-60Q-16-50-2-50M-25-46Q-12-41-1-42M6-52Q-2-44 6-34'),
    drawCircle({ x: 35, y: -89, radius: 2.4, fill: outline, stroke: 'none' }),
  ]);
}
