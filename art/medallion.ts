import {
  clipToCircle,
  createDocument,
  createLinearGradient,
  createRadialGradient,
  fillCircle,
  fillRectangle,
  repeatRadially,
  strokeCircle,
} from './drawing/svg';
import type { Markup, Paint } from './drawing/svg';

export interface MedallionStyle {
  ground: Paint;
  band: Paint;
  bead: Paint;
}

const RADIUS = 420;
const BOUNDS = { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS };
const GROUND_RADIUS = 380;
/** The rim extends this far beyond the inscribed circle, so that a circular clip shows no white fringe. */
const BLEED = 8;

const DARK_GOLD = '#8f6218';
const RIM_GOLD = '#a3731d';
const LIGHT_GOLD = '#efcf7e';

export const GILDED_STYLE: MedallionStyle = {
  ground: createRadialGradient(
    [
      [0.35, '#fffdf5'],
      [0.75, '#fbefcd'],
      [1, '#f1dba4'],
    ],
    { x: 0.5, y: 0.42 },
    0.58,
  ),
  band: createLinearGradient(
    [
      [0.1, '#cfa13c'],
      [0.33, '#a97820'],
      [0.55, '#c99a35'],
      [0.9, '#96671a'],
    ],
    { x: 1, y: 1 },
  ),
  bead: createRadialGradient([
    [0, '#fff3c8'],
    [0.6, '#f3d47e'],
    [1, '#d7a73f'],
  ]),
};

export const LOW_INK_STYLE: MedallionStyle = { ground: '#fffefa', band: '#fdf5dc', bead: '#bd8d2c' };

/** Sets `figure` in a beaded gold ring. The origin is the disc's center, and the visible radius is 380. */
export function createMedallion({ ground, band, bead }: MedallionStyle, ...figure: Markup[]): Markup {
  return createDocument(
    BOUNDS,
    fillRectangle(BOUNDS, '#ffffff'),
    fillCircle(0, 0, RADIUS + BLEED, RIM_GOLD),
    fillCircle(0, 0, 414, LIGHT_GOLD),
    fillCircle(0, 0, 409, band),
    repeatRadially(96, fillCircle(0, -397, 8, bead)),
    fillCircle(0, 0, 385, LIGHT_GOLD),
    clipToCircle(GROUND_RADIUS, fillRectangle(BOUNDS, ground), ...figure),
    strokeCircle(0, 0, GROUND_RADIUS, DARK_GOLD, 2.4),
  );
}
