import type { DrawContext } from '../../../designs/motifs/context';
import { drawCircle, fillPath, placeAt, strokePath, type Markup } from '../../../designs/motifs/svg';
import { createDrawing } from './createDrawing';

function drawCartoucheEnd({ primary, accent }: DrawContext): Markup {
  return [
    fillPath('M0 0H3C9 0 8 7 15 10C8 13 9 20 3 20H0Z', primary),
    strokePath('M8.5 .8C12 3 12 7.5 18 10C12 12.5 12 17 8.5 19.2', accent, 1),
    drawCircle({ x: 21.4, y: 10, radius: 1.7, fill: accent }),
    drawCircle({ x: 5.5, y: 10, radius: 1.4, fill: accent }),
  ];
}

/** The shaped ends of a heading's solid box. All have the same size. */
export const HEADING_ENDS = {
  'ribbon-end': createDrawing(24, 20, ({ primary, accent }) => [
    fillPath('M0 0H6L14 10L6 20H0Z', primary),
    fillPath('M9 0H12.5L20.5 10L12.5 20H9L17 10Z', accent),
  ]),
  'cartouche-start': createDrawing(24, 20, (context) =>
    placeAt({ x: 24, scaleX: -1 }, drawCartoucheEnd(context)),
  ),
  'cartouche-end': createDrawing(24, 20, drawCartoucheEnd),
};
