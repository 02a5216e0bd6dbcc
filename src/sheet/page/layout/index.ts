import type { Design } from '../../../designs/design';
import type { FitResult, SheetContent } from '../../content';
import { getImageSource, type ImageKey } from '../../markup';
import { getElement, listElements } from './elements';
import { fitMultiplePages, fitSinglePage } from './pagination';

export interface LayoutOptions {
  /** Later pages are neither kept nor counted. */
  firstPageOnly?: boolean;
  /** The pages are transparent and have no frame. */
  contentOnly?: boolean;
  /** Saves layouts by accepting a single page whose body size is up to about this much below the largest. */
  sizeTolerancePt?: number;
}

function removeBackground(page: HTMLElement): void {
  page.style.background = 'none';
  getElement(page, '.frame').remove();
}

function assignImageSources(container: HTMLElement, content: SheetContent, design: Design): void {
  for (const image of container.querySelectorAll('img')) {
    image.src = getImageSource(image.dataset.image as ImageKey, content, design);
  }
}

/**
 * Replaces the children of `container` with fitted pages. `SHEET_CSS` must be installed, the fonts loaded and
 * `container` unscaled.
 */
export function layOutPages(
  container: HTMLElement,
  content: SheetContent,
  design: Design,
  { firstPageOnly = false, contentOnly = false, sizeTolerancePt = 0 }: LayoutOptions = {},
): FitResult {
  const request = { container, content, design };
  const bodySizePt =
    fitSinglePage(request, sizeTolerancePt) ?? fitMultiplePages(request, firstPageOnly ? 1 : Infinity);

  for (const page of container.children) page.classList.add('is-justified');
  if (contentOnly) listElements(container, '.page').forEach(removeBackground);
  assignImageSources(container, content, design);
  return { pageCount: container.childElementCount, bodySizePt };
}
