import { encodeJpeg } from './canvas';
import { paintPage } from './paintPage';

/** A4 at 150 dpi. */
const JPEG_WIDTH_PX = 1240;
const JPEG_QUALITY = 0.86;
const MAX_JPEG_BYTES = 500_000;

/** Returns `page` as a JPEG `data:` URI. */
export function renderJpeg(page: HTMLElement): string {
  return paintPage(page, JPEG_WIDTH_PX, (canvas) => encodeJpeg(canvas, JPEG_QUALITY, MAX_JPEG_BYTES));
}
