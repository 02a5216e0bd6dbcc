import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from '../scene';
import { encodeJpeg, withCanvas } from './canvas';
import { paintItem } from './paintItem';
import { readPageItems } from './scene';

/** A4 at 150 dpi. */
const JPEG_WIDTH_PX = 1240;
const JPEG_HEIGHT_PX = 1754;
const JPEG_QUALITY = 0.86;
const MAX_JPEG_BYTES = 500_000;

/** Returns `page` as a JPEG `data:` URI, `widthPx` wide. */
export function renderJpeg(page: HTMLElement, widthPx = JPEG_WIDTH_PX): string {
  const width = Math.round(widthPx);
  const height = Math.round((width * JPEG_HEIGHT_PX) / JPEG_WIDTH_PX);
  const items = readPageItems(page);
  return withCanvas({ width, height, language: page.lang }, (context) => {
    context.scale(width / PAGE_WIDTH_PX, height / PAGE_HEIGHT_PX);
    for (const item of items) paintItem(context, item);
    return encodeJpeg(context.canvas, JPEG_QUALITY, MAX_JPEG_BYTES);
  });
}
