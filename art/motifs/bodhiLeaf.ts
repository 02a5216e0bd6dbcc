import { completeOutline } from '../drawing/spline';
import { drawMirrored, fillShape, stackLayers, strokeTapered } from '../drawing/svg';
import type { Markup, Paint } from '../drawing/svg';

export const BODHI_LEAF_BLADE = completeOutline(
  '0,-200! 5,-170 20,-142 50,-112 71,-76 72,-38 54,-9 26,-1 0,-12!',
);
export const BODHI_LEAF_STEM = '-2.5,-16! 2.5,-16! 3,6 7,24! 1,25! -2.5,6';
const MIDRIB = '0,-10 0,-60 0,-172';
const SIDE_VEINS = [
  '0,-20 26,-20 54,-32',
  '0,-36 30,-46 61,-68',
  '0,-62 25,-76 47,-100',
  '0,-90 16,-104 27,-123',
];

/** Draws a Bodhi leaf, tip up, 200 units tall, with its base at the origin. */
export function drawBodhiLeaf(bladePaint: Paint, veinColor: string): Markup {
  return stackLayers(
    fillShape(BODHI_LEAF_STEM, bladePaint),
    fillShape(BODHI_LEAF_BLADE, bladePaint),
    strokeTapered(MIDRIB, veinColor, 4.5),
    drawMirrored(...SIDE_VEINS.map((vein) => strokeTapered(vein, veinColor, 3.2))),
  );
}
