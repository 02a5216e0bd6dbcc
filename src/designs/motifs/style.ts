import { mixColors, type DrawContext } from './context';
import { createElement, formatNumber, type Markup } from './svg';

export interface MotifColors {
  fill: string;
  /** The second fill, for inner petals and other parts. */
  detail: string;
  outline: string;
}

export interface MotifStyle extends MotifColors {
  /** Millimetres: the radius of a round motif, otherwise its height. */
  size: number;
  /** Millimetres. */
  lineWidth?: number;
}

/** Motifs are drawn in coordinates where this many units equal `MotifStyle.size`. */
export const MOTIF_UNITS = 100;

/** Scales `shapes` from motif units to millimetres, sets their default paint and returns a `<use>`. */
export function defineMotif(context: DrawContext, style: MotifStyle, shapes: Markup): string {
  const { size, fill, outline, lineWidth = 0.2 } = style;
  const scale = size / MOTIF_UNITS;
  const attributes = {
    transform: `scale(${formatNumber(scale, 4)})`,
    fill,
    stroke: outline,
    'stroke-width': lineWidth / scale,
  };
  return context.defineSymbol(createElement('g', attributes, shapes));
}

/** Outlines only, for low-ink frames. */
export function getLineColors({ paper, primary }: DrawContext): MotifColors {
  return { fill: paper, detail: paper, outline: primary };
}

export function getGoldColors({ accent, accentLight, primary }: DrawContext): MotifColors {
  return { fill: accent, detail: accentLight, outline: primary };
}

/** Pale petals with deep outlines, which are legible on `primary`, `accent` and `paper`. */
export function getBloomColors({ secondary, paper, primary }: DrawContext): MotifColors {
  return {
    fill: mixColors(secondary, paper, 0.25),
    detail: mixColors(secondary, paper, 0.85),
    outline: primary,
  };
}

export function getSolidColors({ primary, primaryLight, paper }: DrawContext): MotifColors {
  return { fill: primary, detail: primaryLight, outline: paper };
}
