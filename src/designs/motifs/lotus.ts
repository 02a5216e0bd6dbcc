import type { DrawContext } from './context';
import { drawBeadRing, repeatAround } from './repeat';
import { defineMotif, type MotifStyle } from './style';
import { drawCircle, drawPath, fillPath, mirrorX, placeAt, strokePath, type Markup } from './svg';

const PETALS = {
  centre: 'M0 0C-22-14-29-48-14-74C-9-83-3-90 0-100C3-90 9-83 14-74C29-48 22-14 0 0Z',
  upper: 'M0 0C-4-34 14-64 38-75C43-77 47-80 50-84C51-77 53-70 53-60C53-28 32-4 0 0Z',
  middle: 'M0 0C12-30 40-51 69-50C75-50 80-51 85-53C81-46 79-38 74-31C58-6 30 4 0 0Z',
  lower: 'M0 0C22-16 52-23 72-14C78-11 84-10 90-11C83-5 78 2 68 7C46 17 20 12 0 0Z',
  radial: 'M0 0C-14-20-27-50-21-70C-17-85-5-90 0-100C5-90 17-85 21-70C27-50 14-20 0 0Z',
};

/** A petal with a smaller copy of itself in the `detail` colour. */
function drawPetal(shape: keyof typeof PETALS, detail: string): Markup {
  return [drawPath(PETALS[shape]), placeAt({ y: -2, scale: 0.74 }, fillPath(PETALS[shape], detail))];
}

/** A lotus in side view, 1.8 times as wide as high, with its base at the origin. */
export function drawLotus(context: DrawContext, style: MotifStyle): string {
  const centrePetal = drawPetal('centre', style.detail);
  const rightHalf = context.defineSymbol([
    [17, 45].map((rotation) => placeAt({ rotation, scale: 0.98 }, centrePetal)),
    drawPetal('lower', style.detail),
    drawPetal('middle', style.detail),
    drawPetal('upper', style.detail),
  ]);
  const veinColor = style.fill === style.detail ? style.outline : style.fill;
  return defineMotif(context, style, [mirrorX(rightHalf), centrePetal, strokePath('M0-12V-50', veinColor)]);
}

/** A closed bud with its base at the origin. */
export function drawLotusBud(context: DrawContext, style: MotifStyle): string {
  return defineMotif(context, style, [
    drawPath(PETALS.centre, { fill: style.detail }),
    mirrorX(drawPath('M0 0C-10-26 0-58 22-82C23-68 34-54 33-34C32-14 18-2 0 0Z')),
  ]);
}

/** One petal pointing up from the origin, for petal mouldings. */
export function drawLotusPetal(context: DrawContext, style: MotifStyle): string {
  const petal = 'M-50 0C-54-56-14-70 0-100C14-70 54-56 50 0Z';
  return defineMotif(context, style, [
    drawPath(petal),
    placeAt({ scale: 0.6 }, drawPath(petal, { fill: style.detail })),
  ]);
}

/** A lotus seen from above, with three rings of petals round a seed pod. */
export function drawLotusRosette(context: DrawContext, style: MotifStyle): string {
  const ring = context.defineSymbol(repeatAround(context, 8, drawPetal('radial', style.detail)));
  return defineMotif(context, style, [
    placeAt({ rotation: 22.5 }, ring),
    ring,
    placeAt({ rotation: 22.5, scale: 0.64 }, ring),
    drawCircle({ radius: 24 }),
    drawBeadRing({ radius: 13, count: 7, color: style.outline, diameter: 6 }),
    drawCircle({ radius: 3.5, fill: style.outline, stroke: 'none' }),
  ]);
}

/** A floating leaf in perspective, centred on the origin. `size` is half its width. */
export function drawLotusPad(context: DrawContext, style: MotifStyle): string {
  return defineMotif(context, style, [
    drawPath(
      'M0 0L22 35C0 40-22 34-42 33C-72 30-100 18-100 0C-98-16-72-24-52-29C-24-36 20-36 48-30C76-26 100-16 100 0C100 16 74 28 46 32Z',
    ),
    strokePath(
      'M0 0Q-16 12-24 29M0 0Q-44 4-72 19M0 0Q-50-8-88-3M0 0Q-28-18-54-23M0 0Q-4-16-10-29M0 0Q16-18 36-26M0 0Q44-14 80-13M0 0Q48-2 82 13',
      style.detail,
    ),
  ]);
}
