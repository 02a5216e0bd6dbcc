import { getDesign } from '../../designs/catalogue';
import type { Design } from '../../designs/design';
import type { FitResult } from '../content';
import type { PageInput } from '../protocol';
import { resolveContent } from './assets';
import { deferDrawings } from './deferredDrawings';
import { layOutPages, type LayoutOptions } from './layout';
import { stage } from './stage';

export interface FittedPages {
  design: Design;
  fit: FitResult;
  /** Attached to the stage, with their images loaded, until the next layout in their container. */
  pages: [HTMLElement, ...HTMLElement[]];
}

const pagesContainer = stage.appendChild(document.createElement('div'));
let cachedLayout: { key: string; fittedPages: FittedPages } | null = null;

// `decode()` is avoided: it waits for a rendered frame, which an invisible WebView may never produce.
async function waitForImage(image: HTMLImageElement): Promise<void> {
  if (image.complete && image.naturalWidth > 0) return;
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Image "${image.className}" failed to load`));
  });
}

/** Replaces the children of `container`, which is on the stage, with the pages of `input`. */
export async function fitPages(
  container: HTMLElement,
  input: PageInput,
  options?: LayoutOptions,
): Promise<FittedPages> {
  const design = getDesign(input.designId);
  const fit = layOutPages(container, resolveContent(input), design, options);
  deferDrawings(container);
  await Promise.all(Array.from(container.querySelectorAll<HTMLImageElement>('img[src]'), waitForImage));
  return { design, fit, pages: Array.from(container.children) as FittedPages['pages'] };
}

/** Reuses the previous layout when `input` is equal, as for an export that follows the preview. */
export async function getFittedPages(input: PageInput): Promise<FittedPages> {
  const key = JSON.stringify(input);
  if (cachedLayout?.key === key) return cachedLayout.fittedPages;
  // A layout that fails has already replaced the cached pages.
  cachedLayout = null;
  const fittedPages = await fitPages(pagesContainer, input);
  cachedLayout = { key, fittedPages };
  return fittedPages;
}
