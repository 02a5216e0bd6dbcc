// The fitted pages as positioned items. Lengths are CSS pixels from the page's top left corner.
import type { Drawing } from './page/drawing/drawing';

/** A page box is 595x841 pt. */
export const PAGE_WIDTH_PX = (595 * 96) / 72;
export const PAGE_HEIGHT_PX = (841 * 96) / 72;

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A background or a border. */
export interface ShapeItem {
  kind: 'shape';
  /** SVG path data, filled by the even-odd rule. */
  path: string;
  /** A computed CSS colour: `rgb()` or `rgba()`. */
  color: string;
  /** SVG path data. */
  clipPath?: string;
}

export interface ImageItem<Source> {
  kind: 'image';
  source: Source;
  rect: Rect;
  /** SVG path data. */
  clipPath?: string;
}

/** A word, or the part of a word that is on one line. */
export interface WordItem {
  kind: 'word';
  text: string;
  x: number;
  baselineY: number;
  width: number;
  /** The CSS `font` shorthand. */
  font: string;
  faceId: string;
  fontSize: number;
  color: string;
}

export type SceneItem<Source> = ShapeItem | ImageItem<Source> | WordItem;

/** Serializable. The face of each word has a glyph for each of its characters. */
export interface Scene {
  /** Drawings, and JPEG and PNG `data:` URIs. The `source` of an image item is an index into this array. */
  images: (Drawing | string)[];
  /** The items of each page, in painting order. */
  pages: SceneItem<number>[][];
}

export function listWords({ pages }: Scene): WordItem[] {
  return pages.flat().filter((item) => item.kind === 'word');
}
