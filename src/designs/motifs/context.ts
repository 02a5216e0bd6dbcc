import type { Palette } from '../frame';
import { createElement, joinMarkup, type Markup } from './svg';

/** The palette, its derived colours, and the `<defs>` of the SVG being drawn. */
export interface DrawContext extends Palette {
  /** A pale `accent` that is legible on `primary`. */
  accentLight: string;
  accentDark: string;
  primaryLight: string;
  primaryDark: string;
  secondaryLight: string;
  /** Stores `markup` in `<defs>` once and returns a `<use>` element for it. */
  defineSymbol(markup: Markup): string;
  /** Returns a paint value whose evenly spaced `colors` span the painted shape's bounding box. */
  defineGradient(colors: readonly string[], direction: keyof typeof GRADIENT_VECTORS): string;
  clipToPath(pathData: string, children: Markup): string;
}

const GRADIENT_VECTORS = {
  horizontal: { x2: 1, y2: 0 },
  vertical: { x2: 0, y2: 1 },
  diagonal: { x2: 1, y2: 1 },
};

/** Interpolates two `#rrggbb` colours: `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** A metallic `accent`. Keep it out of repeated motifs: a PDF stores a gradient again for every use. */
export function defineFoil({ defineGradient, accent, accentLight }: DrawContext): string {
  return defineGradient([accent, accentLight, accent, accentLight, accent], 'diagonal');
}

/** Runs `draw` with a new context and returns its markup, preceded by the definitions that it made. */
export function renderMarkup(palette: Palette, draw: (context: DrawContext) => Markup): string {
  const definitions: string[] = [];
  const referencesBySource = new Map<string, string>();

  function addDefinition(tagName: string, children: Markup, attributes = {}): string {
    const id = `d${definitions.length}`;
    definitions.push(createElement(tagName, { id, ...attributes }, children));
    return id;
  }

  const body = draw({
    ...palette,
    accentLight: mixColors(palette.accent, palette.paper, 0.55),
    accentDark: mixColors(palette.accent, palette.ink, 0.3),
    primaryLight: mixColors(palette.primary, palette.paper, 0.2),
    primaryDark: mixColors(palette.primary, '#000000', 0.3),
    secondaryLight: mixColors(palette.secondary, palette.paper, 0.6),
    defineSymbol(markup) {
      const source = joinMarkup(markup);
      const reference =
        referencesBySource.get(source) ?? createElement('use', { href: `#${addDefinition('g', source)}` });
      // A reference maps to itself, so defining a symbol again adds no nesting.
      referencesBySource.set(source, reference).set(reference, reference);
      return reference;
    },
    defineGradient(colors, direction) {
      const stops = colors.map((color, index) =>
        createElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
      );
      return `url(#${addDefinition('linearGradient', stops, GRADIENT_VECTORS[direction])})`;
    },
    clipToPath(pathData, children) {
      const id = addDefinition('clipPath', createElement('path', { d: pathData }));
      return createElement('g', { 'clip-path': `url(#${id})` }, children);
    },
  });

  return joinMarkup([
    createElement('defs', {}, definitions),
    createElement('g', { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' }, body),
  ]);
}
