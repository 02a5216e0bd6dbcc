import type { BodyFontId, FontId } from './fonts';
import type { Palette } from './frame';
import type { FrameId } from './frames';
import type { OrnamentId } from './ornaments';

export const DESIGN_CATEGORIES = ['traditional', 'simple', 'modern'] as const;
export type DesignCategory = (typeof DESIGN_CATEGORIES)[number];

export type LayoutId =
  | 'photo-right'
  | 'photo-left'
  | 'medallion'
  | 'triptych'
  | 'two-columns'
  | 'table'
  | 'margin-headings'
  | 'cards'
  | 'side-panel'
  | 'side-column'
  | 'banner';
export type HeadingStyle =
  'rule' | 'centered' | 'ribbon' | 'cartouche' | 'pill' | 'outline' | 'band' | 'bar' | 'underline' | 'plain';
export type RowStyle = 'colon' | 'lined' | 'striped' | 'ruled' | 'tiles';
export type PhotoShape =
  'rectangle' | 'ornate' | 'rounded' | 'leaf' | 'arch' | 'notched' | 'scrolled' | 'cushion' | 'circle';

export interface Design {
  /** Stored in saved biodatas, so it never changes. */
  id: string;
  name: { mr: string; hi: string; en: string };
  category: DesignCategory;
  layout: LayoutId;
  frame: FrameId;
  palette: Palette;
  fonts: { body: BodyFontId; display: FontId };
  headingStyle: HeadingStyle;
  rowStyle: RowStyle;
  photoShape: PhotoShape;
  /** The ornament under the title. */
  divider?: OrnamentId;
  /** The ornament beside each section heading, in the heading styles that have one. */
  bullet?: OrnamentId;
  /** Gold sprays on both sides of the emblem. Only for a layout whose header has the page's full width. */
  hasEmblemSprays?: boolean;
  /** White paper and line art, for the photocopier. */
  isLowInk: boolean;
}
