import { completeOutline, formatPoint, getPoint, parsePoints } from '../drawing/spline';
import type { PointList } from '../drawing/spline';
import { clipToShape, drawMirrored, fillShape, strokeTapered } from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { HAIR_COLOR, SKIN_SHADOW } from './materials';

const BACK_HAIR = completeOutline(
  '0,-230 76,-222 146,-166 176,-70 184,30 180,130 196,230 190,310 160,380 0,380',
);
const FRONT_HAIR =
  '0,-232! 40,-235 100,-212 152,-160 176,-76 172,-6 158,-14 143,14! 132,-44 106,-96 60,-136 22,-152 1.5,-160!';
const INNERMOST_STRAND = '2,-160 60,-138 108,-96 134,-44 148,4';
const OUTERMOST_STRAND = '2,-230 84,-220 150,-160 174,-76 170,0';
const SHEEN = '44,-180 92,-176 128,-132 144,-84';
const STRAND_COUNT = 26;

/** Interpolates from the innermost strand (`fraction` 0) to the outermost (1). */
function buildStrand(fraction: number): PointList {
  const outerPoints = parsePoints(OUTERMOST_STRAND);
  return parsePoints(INNERMOST_STRAND)
    .map(({ x, y }, index) => {
      const outer = getPoint(outerPoints, index, 'open');
      return formatPoint({ x: x + (outer.x - x) * fraction, y: y + (outer.y - y) * fraction });
    })
    .join(' ');
}

export function drawBackHair(): Markup {
  return fillShape(BACK_HAIR, HAIR_COLOR, { blur: 1.5 });
}

export function drawHairShadow(): Markup {
  return drawMirrored(fillShape(FRONT_HAIR, SKIN_SHADOW, { blur: 8 }));
}

export function drawFrontHair(): Markup {
  const strands = Array.from({ length: STRAND_COUNT }, (_, index) =>
    strokeTapered(buildStrand(index / STRAND_COUNT), index % 3 === 0 ? '#5d4842' : '#0d0808', 1.6, {
      opacity: 0.5,
    }),
  );
  return drawMirrored(
    fillShape(FRONT_HAIR, HAIR_COLOR, { blur: 1.5 }),
    clipToShape(FRONT_HAIR, strokeTapered(SHEEN, '#6b5550', 34, { opacity: 0.55, blur: 11 }), ...strands),
  );
}
