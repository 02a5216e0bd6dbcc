// The hidden, unscaled container in which pages are fitted and measured, whatever the frame's size.
import { getDesign } from '../../designs/catalogue';
import type { Design } from '../../designs/design';
import type { FitResult } from '../content';
import { SHEET_CSS } from '../markup';
import type { PageInput } from '../protocol';
import { resolveContent } from './assets';
import { deferDrawings } from './deferredDrawings';
import { layOutPages, type LayoutOptions } from './layout';

export interface FittedPages {
  design: Design;
  fit: FitResult;
  /** Attached to the stage, with their images loaded, until the next layout replaces them. */
  pages: [HTMLElement, ...HTMLElement[]];
}

const stageHost = document.body.appendChild(document.createElement('div'));
stageHost.style.cssText = 'position:fixed;top:0;left:0;width:0;height:0;overflow:hidden;visibility:hidden';

/** Closed, so that a search of the document finds only the pages that are shown. */
export const stage = stageHost.attachShadow({ mode: 'closed' });
stage.appendChild(document.createElement('style')).textContent = SHEET_CSS;
const container = stage.appendChild(document.createElement('div'));

let cachedLayout: { key: string; fittedPages: FittedPages } | null = null;

// `decode()` is avoided: it waits for a rendered frame, which an invisible WebView may never produce.
function waitForImage(image: HTMLImageElement): Promise<unknown> {
  return new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Image "${image.className}" failed to load`));
  });
}

/** Reuses the previous layout when the arguments are equal, as for an export that follows the preview. */
export async function getFittedPages(input: PageInput, options: LayoutOptions = {}): Promise<FittedPages> {
  const key = JSON.stringify([input, options]);
  if (cachedLayout?.key === key) return cachedLayout.fittedPages;

  cachedLayout = null;
  const design = getDesign(input.designId);
  const fit = layOutPages(container, resolveContent(input), design, options);
  deferDrawings(container);
  await Promise.all(Array.from(container.querySelectorAll<HTMLImageElement>('img[src]'), waitForImage));
  const pages = Array.from(container.children) as FittedPages['pages'];
  cachedLayout = { key, fittedPages: { design, fit, pages } };
  return cachedLayout.fittedPages;
}
