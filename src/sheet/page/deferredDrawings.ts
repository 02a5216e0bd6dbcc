// A staged page keeps each SVG's URI in an attribute, so that the browser does not spend time loading it.
import { SVG_URI_PREFIX } from './drawing/parseSvg';

/** Call this in the task that assigned the sources, before they start to load. */
export function deferDrawings(container: HTMLElement): void {
  for (const image of container.querySelectorAll<HTMLImageElement>(`img[src^="${SVG_URI_PREFIX}"]`)) {
    image.dataset.svgUri = image.src;
    image.removeAttribute('src');
  }
}

export function listDrawings(page: HTMLElement): HTMLImageElement[] {
  return Array.from(page.querySelectorAll<HTMLImageElement>('img[data-svg-uri]'));
}

export function getImageUri(image: HTMLImageElement): string {
  return image.dataset.svgUri ?? image.src;
}

/** Returns a copy of a staged page whose drawings are SVG images again. */
export function cloneWithVectorDrawings(page: HTMLElement): HTMLElement {
  const copy = page.cloneNode(true) as HTMLElement;
  for (const image of listDrawings(copy)) {
    image.src = getImageUri(image);
    delete image.dataset.svgUri;
  }
  return copy;
}
