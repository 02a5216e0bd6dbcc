import { paintSvg } from './drawing/paintSvg';
import { getContext } from './canvas';
import { getImageUri, listDrawings } from './deferredDrawings';

function rasterizeDrawing(image: HTMLImageElement, scale: number): HTMLCanvasElement {
  const rect = image.getBoundingClientRect();
  const size = { width: Math.ceil(rect.width * scale), height: Math.ceil(rect.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size, { className: image.className });
  canvas.style.cssText = image.style.cssText;
  paintSvg(getContext(canvas), getImageUri(image), { x: 0, y: 0, ...size });
  return canvas;
}

/** Returns a copy of a staged page whose drawings are canvases with `scale` pixels per CSS pixel. */
export function cloneWithRasterDrawings(page: HTMLElement, scale: number): HTMLElement {
  const canvases = listDrawings(page).map((image) => rasterizeDrawing(image, scale));
  const copy = page.cloneNode(true) as HTMLElement;
  const placeholders = listDrawings(copy);
  canvases.forEach((canvas, index) => placeholders[index]?.replaceWith(canvas));
  return copy;
}
