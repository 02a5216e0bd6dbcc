import {
  createDocument,
  createLinearGradient,
  createRadialGradient,
  fillCircle,
  fillRectangle,
  repeatRadially,
  stackLayers,
  strokeCircle,
} from './drawing/svg';
import type { Markup, Paint } from './drawing/svg';

const RADIUS = 420;
const BOUNDS = { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS };
const GROUND_RADIUS = 380;
/** The rim extends this far beyond the inscribed circle, so that a circular clip shows no white fringe. */
const BLEED = 7;

const DARK_GOLD = '#8f6218';
const RIM_GOLD = '#c2922f';
const BEAD_GOLD = createRadialGradient([
  [0, '#fff6d2'],
  [0.6, '#f3d47e'],
  [1, '#d7a73f'],
]);
const BAND_GOLD = createLinearGradient(
  [
    [0, '#c99a35'],
    [0.3, '#a1701b'],
    [0.55, '#c4932f'],
    [1, '#8d5f15'],
  ],
  { x: 1, y: 1 },
);

export const IVORY_GROUND = createRadialGradient(
  [
    [0.35, '#fffdf5'],
    [0.75, '#fbefcd'],
    [1, '#f1dba4'],
  ],
  { x: 0.5, y: 0.42 },
  0.58,
);

function drawRing(): Markup {
  return stackLayers(
    BAND_GOLD.definition,
    strokeCircle(0, 0, 398, `url(#${BAND_GOLD.id})`, 32),
    repeatRadially(108, fillCircle(0, -398, 8, BEAD_GOLD)),
    strokeCircle(0, 0, RADIUS, RIM_GOLD, 2 * BLEED),
    strokeCircle(0, 0, 412.5, '#f0d181', 5),
    strokeCircle(0, 0, 384, '#f0d181', 5),
    strokeCircle(0, 0, GROUND_RADIUS, DARK_GOLD, 3),
  );
}

/** Sets `figure` in a beaded gold ring. The origin is the disc's center, and the visible radius is 380. */
export function createMedallion(ground: Paint, ...figure: Markup[]): Markup {
  const cornerMask = strokeCircle(0, 0, 1.5 * RADIUS, '#ffffff', RADIUS);
  return createDocument(BOUNDS, fillRectangle(BOUNDS, ground), ...figure, cornerMask, drawRing());
}
