import { applyTransform, drawMirrored, strokeTapered } from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawBodhiLeaf } from './bodhiLeaf';

const BRANCH = '236,222 304,111 324,0 304,-111 269,-181';
const BRANCH_RADIUS = 324;
/** `angle` is the position on the branch, clockwise from 3 o'clock; `tilt` is relative to the branch. */
const LEAVES = [
  { angle: 30, tilt: 28, scale: 0.36 },
  { angle: 23, tilt: -48, scale: 0.38 },
  { angle: 13, tilt: 28, scale: 0.36 },
  { angle: 5, tilt: -46, scale: 0.36 },
  { angle: -4, tilt: 28, scale: 0.34 },
  { angle: -12, tilt: -44, scale: 0.31 },
  { angle: -20, tilt: 28, scale: 0.31 },
  { angle: -32, tilt: 0, scale: 0.3 },
];

/** Draws two pale gold Bodhi branches that follow the sides of a medallion. */
export function drawBodhiBranches(): Markup {
  const leaf = drawBodhiLeaf('#e6c678', '#faedc8');
  return drawMirrored(
    strokeTapered(BRANCH, '#dcb760', 5),
    ...LEAVES.map(({ angle, tilt, scale }) =>
      applyTransform(
        `rotate(${angle}) translate(${BRANCH_RADIUS} 0) rotate(${tilt}) scale(${scale}) translate(-4 -25)`,
        leaf,
      ),
    ),
  );
}
