import type { DrawContext } from './context';
import { drawFlower } from './flower';
import { parsePoints, sampleSpiral, traceCopies, traceTaperedStroke, type Spiral } from './geometry';
import { tileAlong } from './repeat';
import { drawCircle, fillPath, placeAt, strokePath, type Markup, type Placement } from './svg';

interface StrokeStyle {
  color: string;
  /** The greatest width of the stroke. */
  width: number;
}

/** A stem through `points` (`"x,y x,y"`) that narrows towards its end. */
export function drawStem(points: string, { color, width }: StrokeStyle): string {
  return fillPath(
    traceTaperedStroke(parsePoints(points), (progress) => width * (1 - 0.8 * progress)),
    color,
  );
}

/** A swelling stroke through `points` that winds into `spiral` and ends in a dot. */
export function drawTendril(points: string, spiral: Spiral, { color, width }: StrokeStyle): Markup {
  const centreLine = [...parsePoints(points), ...sampleSpiral(spiral)];
  const outline = traceTaperedStroke(
    centreLine,
    (progress) => width * (0.3 + 0.7 * Math.sin(Math.PI * progress)),
  );
  return [
    fillPath(outline, color),
    drawCircle({ ...centreLine[centreLine.length - 1], radius: width * 0.8, fill: color }),
  ];
}

/** Small curved leaves. At scale 1 each is 4 mm long and points along the x axis. */
export function drawLeaflets(color: string, placements: readonly Placement[]): string {
  return fillPath(traceCopies('M0 0C1-1.3 2.7-.7 4-1C3.4 .6 1.5 1.1 0 0Z', placements), color);
}

/** A leafy scroll that runs 44 mm along the x axis and stays within 4.5 mm of it. */
export function drawFlourish(context: DrawContext, color: string): string {
  return context.defineSymbol([
    drawTendril(
      '0,0 4,2.6',
      { x: 9.5, y: 0, radius: 3.7, startAngle: 90, sweep: -500 },
      { color, width: 0.7 },
    ),
    drawTendril(
      '9.5,3.7 14,2 17,-1.4',
      { x: 21.5, y: -0.2, radius: 3, startAngle: -90, sweep: 480 },
      { color, width: 0.6 },
    ),
    drawTendril(
      '21.5,-3.2 25.2,-1.8 27.6,0.9',
      { x: 31, y: 0, radius: 2.2, startAngle: 90, sweep: -440 },
      { color, width: 0.5 },
    ),
    drawStem('31,2.2 34.4,1.2 37,0.2 39,0', { color, width: 0.35 }),
    drawLeaflets(color, [
      { x: 2, y: 1.3, rotation: -48, scale: 1.1 },
      { x: 13, y: 2.8, rotation: 18, scale: 1.2 },
      { x: 15.8, y: 0, rotation: -92, scale: 0.95 },
      { x: 24.4, y: -2.4, rotation: -16, scaleY: -1 },
      { x: 26.8, y: 0, rotation: 92, scaleX: 0.75, scaleY: -0.75 },
      { x: 34.2, y: 1.3, rotation: 28, scale: 0.75 },
      { x: 35, y: 0.9, rotation: -50, scale: 0.7 },
      { x: 38.4, y: 0, rotation: 14, scale: 0.9 },
    ]),
    drawCircle({ x: 43.4, radius: 0.4, fill: color }),
  ]);
}

export const LOTUS_SCROLL_WIDTH = 30;

/** One wave of a running vine, 11 mm high, that curls round `flower` (about 3 mm in radius) twice. */
export function drawLotusScrollTile(context: DrawContext, color: string, flower: Markup): Markup {
  const halfWave = context.defineSymbol([
    strokePath('M0 0C3-6.4 12-6.4 15 0M10-4.5C14-2 12.4 4 7.6 3.8', color, 0.45),
    drawLeaflets(color, [
      { x: 12, y: -3.5, rotation: -8, scale: 1.05 },
      { x: 14.2, y: -1.4, rotation: -14, scale: 0.8 },
      { x: 8, y: 3.8, rotation: 182, scale: 0.9 },
    ]),
    placeAt({ x: 7.6, y: -0.5 }, flower),
  ]);
  return [placeAt({ x: -LOTUS_SCROLL_WIDTH / 2 }, halfWave), placeAt({ scaleY: -1 }, halfWave)];
}

/** A gold vine with small flowers, 7 mm high, along the x axis from `start` to `end`. */
export function drawSlimVine(
  context: DrawContext,
  { start, end, flowerColor }: { start?: number; end: number; flowerColor: string },
): Markup {
  const scale = 0.64;
  const tile = drawLotusScrollTile(
    context,
    context.accent,
    drawFlower(context, { radius: 3, color: flowerColor }),
  );
  return tileAlong(context, { start, end, spacing: LOTUS_SCROLL_WIDTH * scale }, placeAt({ scale }, tile));
}
