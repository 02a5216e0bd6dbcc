import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../designs/frame';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from '../scene';
import { withCanvas } from './canvas';
import { paintItem } from './paintItem';
import { readPageItems } from './scene';

/** Paints `page` on a temporary canvas that is `widthPx` wide, and returns the result of `encode`. */
export function paintPage(
  page: HTMLElement,
  widthPx: number,
  encode: (canvas: HTMLCanvasElement) => string,
): string {
  const heightPx = Math.round((widthPx * PAGE_HEIGHT_MM) / PAGE_WIDTH_MM);
  const items = readPageItems(page);
  return withCanvas({ width: widthPx, height: heightPx, language: page.lang }, (context) => {
    context.scale(widthPx / PAGE_WIDTH_PX, heightPx / PAGE_HEIGHT_PX);
    for (const item of items) paintItem(context, item);
    return encode(context.canvas);
  });
}
