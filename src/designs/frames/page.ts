import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM, type Frame, type Insets } from '../frame';
import { renderMarkup, type DrawContext } from '../motifs/context';
import { formatPath } from '../motifs/geometry';
import { drawPetalMoulding } from '../motifs/lotus';
import { drawBeadRow, repeatAlong } from '../motifs/repeat';
import type { MotifStyle } from '../motifs/style';
import {
  drawRect,
  fillPath,
  mirrorX,
  mirrorY,
  placeAt,
  strokePath,
  type BeadStyle,
  type Markup,
  type Paint,
} from '../motifs/svg';

export const CENTRE_X = PAGE_WIDTH_MM / 2;
export const CENTRE_Y = PAGE_HEIGHT_MM / 2;

export function createFrame(insets: Insets, draw: (context: DrawContext) => Markup): Frame {
  return { insets, draw: (palette) => renderMarkup(palette, draw) };
}

/** `top` defaults to `sides`, and `bottom` to `top`. */
export function createInsets({
  sides,
  top = sides,
  bottom = top,
}: {
  sides: number;
  top?: number;
  bottom?: number;
}): Insets {
  return { top, right: sides, bottom, left: sides };
}

/** The clockwise rectangle `inset` mm inside the page. An anticlockwise subpath cuts a hole in it. */
export function tracePageRect(inset: number): string {
  return formatPath`M${inset} ${inset}H${PAGE_WIDTH_MM - inset}V${PAGE_HEIGHT_MM - inset}H${inset}Z`;
}

/** An anticlockwise rectangle `inset` mm inside the page, with concave corners of `radius`. */
export function traceNotchedRect(inset: number, radius: number): string {
  const right = PAGE_WIDTH_MM - inset;
  const bottom = PAGE_HEIGHT_MM - inset;
  const arc = formatPath`a${radius} ${radius} 0 0 1`;
  return [
    formatPath`M${inset + radius} ${inset}${arc} ${-radius} ${radius}`,
    formatPath`V${bottom - radius}${arc} ${radius} ${radius}`,
    formatPath`H${right - radius}${arc} ${radius} ${-radius}`,
    formatPath`V${inset + radius}${arc} ${-radius} ${-radius}Z`,
  ].join('');
}

/** A line round the page. */
export function drawRule({ inset, color, width }: { inset: number; color: string; width: number }): string {
  return strokePath(tracePageRect(inset), color, width);
}

/** Fills the border between the insets `outer` and `inner`. */
export function drawBand({ outer, inner, fill }: { outer: number; inner: number; fill: string }): string {
  const hole = formatPath`M${inner} ${inner}V${PAGE_HEIGHT_MM - inner}H${PAGE_WIDTH_MM - inner}V${inner}Z`;
  return fillPath(tracePageRect(outer) + hole, fill);
}

/** Returns `markup` and a copy rotated 180 degrees about the page's centre. */
export function repeatOpposite(context: DrawContext, markup: Markup): Markup {
  const symbol = context.defineSymbol(markup);
  return [symbol, placeAt({ x: PAGE_WIDTH_MM, y: PAGE_HEIGHT_MM, rotation: 180 }, symbol)];
}

/** Returns `markup` and its reflection in the page's vertical centre line. */
export function mirrorLeftToRight(context: DrawContext, markup: Markup): Markup {
  return mirrorX(context.defineSymbol(markup), CENTRE_X);
}

/** Returns `markup` and its reflection in the page's horizontal centre line. */
export function mirrorTopToBottom(context: DrawContext, markup: Markup): Markup {
  return mirrorY(context.defineSymbol(markup), CENTRE_Y);
}

/** `drawSide` draws from x = 0 to `length` along the rectangle at `inset`, with y pointing into the page. */
export function repeatOnSides(
  context: DrawContext,
  inset: number,
  drawSide: (length: number) => Markup,
): Markup {
  return repeatOpposite(context, [
    placeAt({ x: inset, y: inset }, drawSide(PAGE_WIDTH_MM - 2 * inset)),
    placeAt({ x: PAGE_WIDTH_MM - inset, y: inset, rotation: 90 }, drawSide(PAGE_HEIGHT_MM - 2 * inset)),
  ]);
}

/** Mirrors `corner`, whose origin is the top left corner of the rectangle at `inset`, into all four. */
export function repeatInCorners(context: DrawContext, inset: number, corner: Markup): Markup {
  return mirrorTopToBottom(context, mirrorLeftToRight(context, placeAt({ x: inset, y: inset }, corner)));
}

/** A line of beads round the page, with one on each corner. */
export function drawBeadRule(
  context: DrawContext,
  { inset, ...style }: BeadStyle & { inset: number },
): Markup {
  return repeatOnSides(context, inset, (length) => drawBeadRow({ end: length, ...style }));
}

/** Draws each side of the rectangle at `inset`, stopping `gap` mm short of the corners. */
export function drawOpenRule(
  context: DrawContext,
  { inset, gap, color, width }: { inset: number; gap: number; color: string; width: number },
): Markup {
  return repeatOnSides(context, inset, (length) =>
    strokePath(formatPath`M${gap} 0H${length - gap}`, color, width),
  );
}

/** A moulding of lotus petals round the page that point inwards from `inset`. */
export function drawPetalRule(
  context: DrawContext,
  { inset, ...style }: MotifStyle & { inset: number },
): Markup {
  const margin = style.size / 2;
  return repeatOnSides(context, inset, (length) =>
    drawPetalMoulding(context, { start: margin, end: length - margin, ...style }),
  );
}

/** A horizontal bar from `top` to `bottom` that stops `inset` mm short of both sides of the page. */
export function drawBar({
  inset = 0,
  top,
  bottom,
  ...paint
}: Paint & { inset?: number; top: number; bottom: number }): string {
  return drawRect({ x: inset, y: top, width: PAGE_WIDTH_MM - 2 * inset, height: bottom - top, ...paint });
}

/** Repeats `motif` across the page at height `y`, stopping `inset` mm short of both sides. */
export function repeatAcross(
  context: DrawContext,
  { inset = 0, y, spacing }: { inset?: number; y: number; spacing: number },
  motif: Markup,
): Markup {
  return placeAt({ y }, repeatAlong(context, { start: inset, end: PAGE_WIDTH_MM - inset, spacing }, motif));
}
