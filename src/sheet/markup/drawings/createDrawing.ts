import type { Ornament } from '../../../designs/frame';
import { renderMarkup, type DrawContext } from '../../../designs/motifs/context';
import type { Markup } from '../../../designs/motifs/svg';

export function createDrawing(
  width: number,
  height: number,
  draw: (context: DrawContext) => Markup,
): Ornament {
  return { width, height, draw: (palette) => renderMarkup(palette, draw) };
}
