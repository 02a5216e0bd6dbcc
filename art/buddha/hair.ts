import { completeOutline, getDistance, sampleSpline } from '../drawing/spline';
import type { Point, PointList } from '../drawing/spline';
import {
  applyTransform,
  createRadialGradient,
  fillCircle,
  fillShape,
  stackLayers,
  strokeLine,
  applyOpacity,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';

export const HAIR = completeOutline(
  '0,-264 28,-258 46,-238 50,-205! 90,-184 120,-146 133,-100 134,-55 127,-22! 122,-42 116,-78 96,-108 54,-121 0,-122',
);

/** Right halves of the rows of curls, from the top of the ushnisha down to the hairline. */
const CURL_ROWS = [
  '0,-266 26,-260 44,-243 49,-219',
  '0,-254 17,-252 32,-246',
  '0,-239 20,-238 39,-232',
  '0,-223 22,-222 44,-212',
  '0,-205 50,-201 90,-183 117,-153 130,-114 132,-70',
  '0,-191 48,-187 84,-173 108,-150',
  '0,-176 48,-172 86,-158 112,-136',
  '0,-160 52,-157 90,-144 116,-120',
  '0,-144 54,-141 94,-128 118,-102 127,-72',
  '0,-127 54,-125 93,-112 116,-86 125,-58 127,-36',
];
const CURL_SPACING = 18;
const CURL_RADIUS = 10.2;
const CURL_SPIRAL = '0.5,0 -1.5,1 -2.6,-1.6 0.5,-3.8 4,-0.8 2,4 -3.5,4.4 -6.4,-1 -3.5,-6.2 2,-7';
const CURL_PAINT = createRadialGradient(
  [
    [0, '#4d5273'],
    [0.55, '#292c47'],
    [1, '#101120'],
  ],
  { x: 0.4, y: 0.33 },
  0.62,
);

/** Spaces curls evenly along a row and its reflection. A staggered row has no curl on the axis. */
function getRowCenters(row: PointList, isStaggered: boolean): Point[] {
  const samples = sampleSpline(row, 'open', 0.5);
  const rowLength = samples.reduce(
    (sum, point, index) => sum + getDistance(samples[index - 1] ?? point, point),
    0,
  );
  const offset = isStaggered ? 0.5 : 0;
  const intervalCount = Math.round(rowLength / CURL_SPACING - offset);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (index + offset) / (intervalCount + offset))
    .reverse()
    .flatMap((fraction) => samples[Math.round(fraction * (samples.length - 1))] ?? [])
    .flatMap((point) => (point.x === 0 ? [point] : [point, { x: -point.x, y: point.y }]));
}

export const CURL_CENTERS = CURL_ROWS.flatMap((row, index) => getRowCenters(row, index % 2 === 1));

function drawCurl(center: Point): Markup {
  const foreshortening = 1 - 0.3 * (center.x / 135) ** 4;
  const sheen = Math.max(0.12, 0.62 - getDistance(center, { x: -50, y: -200 }) / 300);
  return applyTransform(
    `translate(${center.x} ${center.y}) scale(${foreshortening} 1)`,
    fillCircle(0, 0, CURL_RADIUS, CURL_PAINT),
    applyOpacity(sheen, strokeLine(CURL_SPIRAL, '#a3a9cc', 1.3)),
  );
}

export function drawHair(): Markup {
  return stackLayers(fillShape(HAIR, '#131424'), ...CURL_CENTERS.map(drawCurl));
}
