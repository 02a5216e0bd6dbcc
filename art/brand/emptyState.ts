import { completeOutline } from '../drawing/spline';
import {
  applyOpacity,
  applyTransform,
  createDocument,
  createLinearGradient,
  drawMirrored,
  fillCircle,
  fillRectangle,
  fillShape,
  stackLayers,
  strokeLine,
  strokeOutline,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawBodhiLeaf } from '../motifs/bodhiLeaf';
import { drawLotus } from '../motifs/lotus';
import { DEEP_GOLD, GOLD, IVORY, TEAL } from './colors';

const BOUNDS = { x: -300, y: -225, width: 600, height: 450 };
const PAGE = { x: -126, y: -198, width: 252, height: 348 };
const PAGE_INTERIOR = '-114,-186! 114,-186! 114,138! -114,138!';
const INNER_RULE = '-107,-179! 107,-179! 107,131! -107,131!';
const PHOTO = { x: -28, y: -36, width: 56, height: 72 };
const PHOTO_SHOULDERS = completeOutline('0,10 16,16 22,36! 0,36!');
/** The y coordinate of each row, and the x coordinate at which its value ends. */
const ROWS = [
  [-72, 16],
  [-52, 4],
  [-32, 18],
  [-12, -2],
  [22, 84],
  [42, 56],
  [62, 72],
] as const;

function drawPhoto(): Markup {
  return stackLayers(
    fillRectangle(PHOTO, '#d5f0ea', 5),
    fillCircle(0, -8, 13, '#4a9c8d'),
    fillShape(PHOTO_SHOULDERS, '#4a9c8d'),
  );
}

function drawPage(): Markup {
  return stackLayers(
    fillRectangle(PAGE, '#0b7d6e', 8),
    fillShape(PAGE_INTERIOR, IVORY),
    strokeOutline(PAGE_INTERIOR, GOLD, 4),
    strokeOutline(INNER_RULE, DEEP_GOLD, 1.2),
    drawMirrored(applyTransform('translate(99 -171) rotate(225) scale(0.14)', drawBodhiLeaf(GOLD, IVORY))),
    applyTransform('translate(0 -125) scale(0.22)', drawBodhiLeaf(DEEP_GOLD, IVORY)),
    strokeLine('-48,-104 48,-104', TEAL, 8),
    ...ROWS.flatMap(([y, endX]) => [
      strokeLine(`-88,${y} -60,${y}`, '#4a9c8d', 6),
      strokeLine(`-44,${y} ${endX},${y}`, '#d9cfb4', 6),
    ]),
    applyTransform('translate(62 -42)', drawPhoto()),
  );
}

/** Draws a biodata page with a lotus and Bodhi leaves, for both light and dark backgrounds. */
export function drawEmptyState(): Markup {
  const lotus = drawLotus({
    frontPaint: createLinearGradient([
      [0, '#f3a3b7'],
      [1, '#fff1ee'],
    ]),
    backPaint: createLinearGradient([
      [0, '#e57f9b'],
      [1, '#f7c6cf'],
    ]),
    outlineColor: '#b9506d',
    outlineWidth: 2,
  });
  return createDocument(
    BOUNDS,
    applyOpacity(0.16, fillCircle(0, 0, 216, '#4db6a4')),
    drawMirrored(
      applyTransform('translate(128 96) rotate(30) scale(0.76)', drawBodhiLeaf('#2f8f6f', '#bfe6cf')),
      applyTransform('translate(116 146) rotate(74) scale(0.68)', drawBodhiLeaf('#68b583', '#e4f5e2')),
    ),
    drawPage(),
    applyTransform('translate(0 194) scale(0.95)', lotus),
  );
}
