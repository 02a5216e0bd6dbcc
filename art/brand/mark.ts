import {
  applyTransform,
  createDocument,
  createLinearGradient,
  fillRectangle,
  stackLayers,
  strokeLine,
  strokeOutline,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';
import { BODHI_LEAF_BLADE, BODHI_LEAF_STEM, drawBodhiLeaf } from '../motifs/bodhiLeaf';
import { DEEP_GOLD, IVORY, TEAL } from './colors';

interface MarkOptions {
  /** The mark's size. At 1 it nearly fills the image, and its enclosing circle is 1.15 times the image's width. */
  scale: number;
  background?: 'none' | 'square' | 'rounded';
}

const BOUNDS = { x: -512, y: -512, width: 1024, height: 1024 };
const CORNER_RADIUS = 200;
const CARD = { x: -410, y: -440, width: 620, height: 830 };
const CARD_BORDER =
  '-316,-392! 116,-392! 130,-360 162,-346! 162,296! 130,310 116,342! -316,342! -330,310 -362,296! -362,-346! -330,-360';
const TITLE_LINE = '-190,-258 -10,-258';
const TEXT_LINES = ['-272,-120 40,-120', '-272,-10 -70,-10', '-272,100 -130,100', '-272,210 -130,210'];

function drawCard(): Markup {
  return stackLayers(
    fillRectangle(CARD, IVORY, 48),
    strokeOutline(CARD_BORDER, DEEP_GOLD, 18),
    strokeLine(TITLE_LINE, DEEP_GOLD, 50),
    ...TEXT_LINES.map((line) => strokeLine(line, TEAL, 36)),
  );
}

/** Draws the app's mark, a Bodhi leaf on a wedding card. It is designed for a teal ground. */
export function drawMark({ scale, background = 'none' }: MarkOptions): Markup {
  const leaf = applyTransform(
    'translate(140 380) rotate(16) scale(3.3)',
    ...[BODHI_LEAF_BLADE, BODHI_LEAF_STEM].map((outline) => strokeOutline(outline, TEAL, 14)),
    drawBodhiLeaf(
      createLinearGradient([
        [0.2, '#f9dc88'],
        [1, '#e9b443'],
      ]),
      TEAL,
    ),
  );
  return createDocument(
    BOUNDS,
    background === 'none' ? '' : fillRectangle(BOUNDS, TEAL, background === 'rounded' ? CORNER_RADIUS : 0),
    applyTransform(`scale(${scale})`, drawCard(), leaf),
  );
}
