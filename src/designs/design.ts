import type { BodyFontId, FontId } from './fonts';
import type { Palette } from './frame';
import type { FrameId } from './frames';
import type { OrnamentId } from './ornaments';

export const DESIGN_CATEGORIES = ['traditional', 'simple', 'modern'] as const;
export type DesignCategory = (typeof DESIGN_CATEGORIES)[number];

export type LayoutId = 'photo-right' | 'photo-left';
export type HeadingStyle = 'rule' | 'centered' | 'ribbon' | 'pill' | 'band' | 'underline' | 'plain';
export type PhotoShape = 'rectangle' | 'rounded' | 'arch' | 'oval' | 'circle';

export interface Design {
  /** Stored in saved biodatas, so it never changes. */
  id: string;
  name: { mr: string; hi: string; en: string };
  category: DesignCategory;
  layout: LayoutId;
  frame: FrameId;
  palette: Palette;
  fonts: { body: BodyFontId; display: FontId };
  heading: HeadingStyle;
  photoShape: PhotoShape;
  /** The ornament under the title. */
  divider?: OrnamentId;
  /** The ornament beside each section heading. */
  bullet?: OrnamentId;
  /** White paper and line art, for the photocopier. */
  isLowInk: boolean;
}
