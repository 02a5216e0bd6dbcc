import type { DrawContext } from './context';
import { formatPath, traceCircle } from './geometry';
import { drawBeads, mapRange, placeAt, type BeadStyle, type Markup, type Placement } from './svg';

/** An interval of one axis. `spacing` is adjusted so that a whole number of repeats fills it. */
export interface Span {
  start?: number;
  end: number;
  spacing: number;
}

function divideSpan({ start = 0, end, spacing }: Span): { start: number; count: number; step: number } {
  const count = Math.max(1, Math.round((end - start) / spacing));
  return { start, count, step: (end - start) / count };
}

function repeatSymbol(
  { defineSymbol }: DrawContext,
  count: number,
  getPlacement: (index: number) => Placement,
  motif: Markup,
): Markup {
  const symbol = defineSymbol(motif);
  return mapRange(count, (index) => placeAt(getPlacement(index), symbol));
}

/** Centres a copy of `motif` in each division of `span`. */
export function repeatAlong(context: DrawContext, span: Span, motif: Markup): Markup {
  const { start, count, step } = divideSpan(span);
  return repeatSymbol(context, count, (index) => ({ x: start + (index + 0.5) * step }), motif);
}

/** Like `repeatAlong`, but stretches `tile` (centred, `span.spacing` wide) so that the copies join. */
export function tileAlong(context: DrawContext, span: Span, tile: Markup): Markup {
  const { start, count, step } = divideSpan(span);
  const scaleX = step / span.spacing;
  return repeatSymbol(context, count, (index) => ({ x: start + (index + 0.5) * step, scaleX }), tile);
}

/** Rotates `count` copies of `motif` evenly about the origin. */
export function repeatAround(context: DrawContext, count: number, motif: Markup): Markup {
  return repeatSymbol(context, count, (index) => ({ rotation: (index * 360) / count }), motif);
}

/** Draws beads along the x axis, with one at each end of the span. */
export function drawBeadRow(options: Span & BeadStyle): string {
  const { start, step } = divideSpan(options);
  return drawBeads(formatPath`M${start} 0H${options.end + step / 2}`, { ...options, spacing: step });
}

export function drawBeadRing(options: {
  radius: number;
  count: number;
  color: string;
  diameter: number;
}): string {
  const { radius, count, color, diameter } = options;
  return drawBeads(traceCircle(radius), { color, diameter, spacing: (2 * Math.PI * radius) / count });
}

/** Like `repeatAlong`, but down the y axis. The copies stay upright. */
export function repeatDown(context: DrawContext, span: Span, motif: Markup): Markup {
  const { start, count, step } = divideSpan(span);
  return repeatSymbol(context, count, (index) => ({ y: start + (index + 0.5) * step }), motif);
}
