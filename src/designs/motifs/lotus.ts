import type { DrawContext } from './context';
import { traceCopies } from './geometry';
import { drawBeadRing, tileAlong } from './repeat';
import { defineMotif, getGoldColors, MOTIF_UNITS, type MotifStyle } from './style';
import {
  drawCircle,
  drawPath,
  fillPath,
  mapRange,
  mirrorX,
  placeAt,
  strokePath,
  type Markup,
  type Placement,
} from './svg';

const PETAL_PITCH = 1.12;
const PETALS = {
  centre: 'M0 0C-22-14-29-48-14-74C-9-83-3-90 0-100C3-90 9-83 14-74C29-48 22-14 0 0Z',
  upper: 'M0 0C-4-34 14-64 38-75C43-77 47-80 50-84C51-77 53-70 53-60C53-28 32-4 0 0Z',
  middle: 'M0 0C12-30 40-51 69-50C75-50 80-51 85-53C81-46 79-38 74-31C58-6 30 4 0 0Z',
  lower: 'M0 0C22-16 52-23 72-14C78-11 84-10 90-11C83-5 78 2 68 7C46 17 20 12 0 0Z',
  bud: 'M0 0C-10-26 0-58 22-82C23-68 34-54 33-34C32-14 18-2 0 0Z',
  moulding: 'M-50 0C-54-56-14-70 0-100C14-70 54-56 50 0Z',
  radial: 'M0 0C-14-20-27-50-21-70C-17-85-5-90 0-100C5-90 17-85 21-70C27-50 14-20 0 0Z',
};

/** A petal at each placement, each with a smaller copy of itself in the `detail` colour. */
function drawPetals(petal: string, placements: readonly Placement[], detail: string): Markup {
  const innerPetal = traceCopies(petal, [{ y: -2, scale: 0.74 }]);
  return [drawPath(traceCopies(petal, placements)), fillPath(traceCopies(innerPetal, placements), detail)];
}

/** A lotus in side view, 1.8 times as wide as high, with its base at the origin. */
export function drawLotus(context: DrawContext, style: MotifStyle): string {
  const backToFront = [
    { petal: PETALS.centre, rotation: 17 },
    { petal: PETALS.centre, rotation: 45 },
    { petal: PETALS.lower, rotation: 0 },
    { petal: PETALS.middle, rotation: 0 },
    { petal: PETALS.upper, rotation: 0 },
  ];
  const sidePetals = backToFront.map(({ petal, rotation }) =>
    drawPetals(petal, [{ rotation }, { rotation: -rotation, scaleX: -1 }], style.detail),
  );
  const veinColor = style.fill === style.detail ? style.outline : style.fill;
  return defineMotif(context, style, [
    sidePetals,
    drawPetals(PETALS.centre, [{ rotation: 0 }], style.detail),
    strokePath('M0-12V-50', veinColor),
  ]);
}

/** A closed bud with its base at the origin. */
export function drawLotusBud(context: DrawContext, style: MotifStyle): string {
  return defineMotif(context, style, [
    drawPath(PETALS.centre, { fill: style.detail }),
    mirrorX(drawPath(PETALS.bud)),
  ]);
}

/** `count` petals side by side, each `PETAL_PITCH * size` wide, pointing up and centred on the origin. */
export function drawPetalRow(context: DrawContext, count: number, style: MotifStyle): string {
  const placements = mapRange(count, (index) => ({
    x: (index - (count - 1) / 2) * PETAL_PITCH * MOTIF_UNITS,
  }));
  const innerPetal = traceCopies(PETALS.moulding, [{ scale: 0.6 }]);
  return defineMotif(context, style, [
    drawPath(traceCopies(PETALS.moulding, placements)),
    drawPath(traceCopies(innerPetal, placements), { fill: style.detail }),
  ]);
}

/** A moulding of petals that point down from the x axis, from `start` to `end`. */
export function drawPetalMoulding(
  context: DrawContext,
  { start, end, ...style }: MotifStyle & { start: number; end: number },
): Markup {
  const petalsPerTile = 8;
  const tile = placeAt({ scaleY: -1 }, drawPetalRow(context, petalsPerTile, style));
  return tileAlong(context, { start, end, spacing: petalsPerTile * PETAL_PITCH * style.size }, tile);
}

/** A lotus seen from above, with three rings of petals round a seed pod. */
export function drawLotusRosette(context: DrawContext, style: MotifStyle): string {
  const placements = mapRange(8, (index) => ({ rotation: index * 45 }));
  const ring = context.defineSymbol(drawPetals(PETALS.radial, placements, style.detail));
  return defineMotif(context, style, [
    placeAt({ rotation: 22.5 }, ring),
    ring,
    placeAt({ rotation: 22.5, scale: 0.64 }, ring),
    drawCircle({ radius: 24 }),
    drawBeadRing({ radius: 13, count: 7, color: style.outline, diameter: 6 }),
    drawCircle({ radius: 3.5, fill: style.outline, stroke: 'none' }),
  ]);
}

/** A gold rosette on a deep, gold-edged disc. */
export function drawRosetteMedallion(context: DrawContext, radius: number): Markup {
  return [
    drawCircle({ radius, fill: context.primary, stroke: context.accent, strokeWidth: 0.6 }),
    drawLotusRosette(context, { size: radius * 0.82, lineWidth: 0.15, ...getGoldColors(context) }),
  ];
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
