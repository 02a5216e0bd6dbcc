import type { DrawContext } from './context';
import { defineMotif } from './style';
import { drawRect, placeAt, strokePath } from './svg';

/** Three rows and three columns, 24 units apart, joined into one closed cord. */
const CORD =
  'M-40-24H42a12 12 0 0 1 0 24H-42a12 12 0 0 0 0 24H40a16 16 0 0 1 16 16V56H40a16 16 0 0 1-16-16V-42a12 12 0 0 0-24 0V42a12 12 0 0 1-24 0V-40a16 16 0 0 0-16-16H-56V-40a16 16 0 0 0 16 16Z';
const CORD_WIDTH = 6;

/** The endless knot, centred on the origin with its two points on the vertical axis. */
export function drawEndlessKnot(
  context: DrawContext,
  { size, color }: { size: number; color: string },
): string {
  const overpass = context.defineSymbol([
    drawRect({ x: -5, y: -7, width: 10, height: 14, fill: context.paper }),
    strokePath('M-7 0H7', color, CORD_WIDTH),
  ]);
  const crossings = [-1, 0, 1].map((row) =>
    [-1, 0, 1].map((column) =>
      placeAt({ x: 24 * column, y: 24 * row, rotation: (row + column) % 2 === 0 ? 0 : 90 }, overpass),
    ),
  );
  return defineMotif(
    context,
    { size, fill: color, detail: color, outline: 'none' },
    placeAt({ rotation: 45, scale: 1.2 }, [strokePath(CORD, color, CORD_WIDTH), crossings]),
  );
}
