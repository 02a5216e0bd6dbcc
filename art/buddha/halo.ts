import { createRadialGradient, fillCircle, stackLayers, strokeCircle } from '../drawing/svg';
import type { Markup } from '../drawing/svg';

const GLOW = createRadialGradient([
  [0.55, '#ffffff'],
  [0.82, '#fffaea'],
  [1, '#fae6ae'],
]);

export function drawHalo(centerY: number, radius: number): Markup {
  return stackLayers(fillCircle(0, centerY, radius, GLOW), strokeCircle(0, centerY, radius, '#dab052', 4));
}
