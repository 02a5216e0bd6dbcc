// The page of both Word formats. Every length in this directory is in points unless its name says otherwise.
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../designs/frame';
import type { Language } from '../../i18n/language';

const POINTS_PER_MM = 72 / 25.4;
const PIXELS_PER_POINT = 96 / 72;

export const PAGE_WIDTH = PAGE_WIDTH_MM * POINTS_PER_MM;
export const PAGE_HEIGHT = PAGE_HEIGHT_MM * POINTS_PER_MM;
export const HORIZONTAL_MARGIN = 52;
export const VERTICAL_MARGIN = 42;
export const TEXT_WIDTH = Math.floor(PAGE_WIDTH - 2 * HORIZONTAL_MARGIN);
export const TEXT_HEIGHT = Math.floor(PAGE_HEIGHT - 2 * VERTICAL_MARGIN);

/** From the paper's edge to the page border, outside the unprintable margin of office printers. */
export const PAGE_BORDER_OFFSET = 22;
/** The width of each of the border's two lines. */
export const PAGE_BORDER_WIDTH = 1.5;
export const PHOTO_BORDER_WIDTH = 1.5;
export const PHOTO_PADDING = 2;
export const RULE_WIDTH = 0.75;

/** Ships with Windows 8 and later and covers Devanagari and Latin. Other systems substitute a font. */
export const FONT_FAMILY = 'Nirmala UI';

export const LANGUAGE_TAGS: Record<Language, string> = { mr: 'mr-IN', hi: 'hi-IN', en: 'en-IN' };

export function toPixels(points: number): number {
  return points * PIXELS_PER_POINT;
}
