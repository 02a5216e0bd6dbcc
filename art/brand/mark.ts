import { completeOutline } from '../drawing/spline';
import {
  applyTransform,
  createDocument,
  createLinearGradient,
  fillRectangle,
  fillShape,
  strokeLine,
  strokeOutline,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { drawLotus } from '../motifs/lotus';
import { DEEP_GOLD, GOLD, IVORY, TEAL } from './colors';

interface MarkOptions {
  /** The diameter of the circle that encloses the mark, as a fraction of the image's width. */
  scale: number;
  background?: 'none' | 'square' | 'rounded';
}

const BOUNDS = { x: -512, y: -512, width: 1024, height: 1024 };
const CORNER_RADIUS = 200;
/** A wedding card whose top is a chaitya arch. */
const CARD = completeOutline('0,-490! 62,-418 168,-362 238,-286 256,-190! 256,330! 0,330!');
const TEXT_LINES = ['-70,-244 70,-244', '-140,-152 140,-152', '-140,-60 140,-60'];

/** Draws the app's mark: an arched card that rises from a lotus. It is designed for a teal ground. */
export function drawMark({ scale, background = 'none' }: MarkOptions): Markup {
  const lotus = drawLotus({
    frontPaint: createLinearGradient([
      [0, '#f9dc88'],
      [1, GOLD],
    ]),
    backPaint: createLinearGradient([
      [0, GOLD],
      [1, DEEP_GOLD],
    ]),
    outlineColor: TEAL,
    outlineWidth: 5.5,
  });
  return createDocument(
    BOUNDS,
    background === 'none' ? '' : fillRectangle(BOUNDS, TEAL, background === 'rounded' ? CORNER_RADIUS : 0),
    applyTransform(
      `scale(${scale})`,
      fillShape(CARD, IVORY),
      strokeOutline(CARD, GOLD, 30),
      ...TEXT_LINES.map((line) => strokeLine(line, TEAL, 34)),
      applyTransform('translate(0 372) scale(3.2)', lotus),
    ),
  );
}
