import type { Design } from '../../designs/design';
import type { BodyFontId, FontId } from '../../designs/fonts';
import type { SheetContent } from '../content';
import type { Style } from './html';

/** Never used for typed text: Baloo and Inknut misdraw some conjuncts, and Poppins's ज्ञ reads as ज. */
const FIXED_TEXT_FONT_IDS: FontId[] = ['baloo', 'inknut', 'poppins'];

/** `scale` evens out the faces' apparent sizes. `shift` (em, downwards) centres their letters in a box. */
const FONT_METRICS: Record<FontId, { scale: number; shift: number }> = {
  'noto-sans': { scale: 1, shift: 0.08 },
  'noto-serif': { scale: 1, shift: 0.17 },
  mukta: { scale: 1.04, shift: 0.06 },
  baloo: { scale: 1.06, shift: 0.08 },
  poppins: { scale: 0.95, shift: 0.04 },
  kalam: { scale: 1.06, shift: 0.1 },
  inknut: { scale: 0.9, shift: 0 },
};

/** Mukta's letters are small for its size, so it needs less leading. */
const LINE_HEIGHTS: Record<BodyFontId, number> = {
  'noto-sans': 1.33,
  'noto-serif': 1.33,
  mukta: 1.26,
};

/** Latin letters look larger than Devanagari of the same size. */
const ENGLISH_HEADING_SCALE = 0.94;

export function getFontStyle({ body, display }: Design['fonts'], language: SheetContent['language']): Style {
  const languageScale = language === 'en' ? ENGLISH_HEADING_SCALE : 1;
  const headline = FIXED_TEXT_FONT_IDS.includes(display) ? body : display;
  return {
    '--body-font': body,
    '--body-shift': FONT_METRICS[body].shift,
    '--line-height': LINE_HEIGHTS[body],
    '--headline-font': headline,
    '--headline-shift': FONT_METRICS[headline].shift,
    '--display-font': display,
    '--display-scale': FONT_METRICS[display].scale * languageScale,
    '--display-shift': FONT_METRICS[display].shift,
  };
}
