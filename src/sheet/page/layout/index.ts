import type { Design } from '../../../designs/design';
import type { FitResult, SheetContent } from '../../content';
import {
  getImageSource,
  getMaxBodySizePt,
  MIN_BODY_SIZE_PT,
  renderContinuationPage,
  renderFirstPage,
  type ImageKey,
} from '../../markup';
import { fitBodySize } from './bodySize';
import { takeCandidateRows } from './candidateRows';
import { removeOverflow } from './overflow';
import { applyTextWidths } from './textWidths';

function appendPage(container: HTMLElement, html: string): HTMLElement {
  container.insertAdjacentHTML('beforeend', html);
  const page = container.lastElementChild as HTMLElement;
  applyTextWidths(page);
  return page;
}

function assignImageSources(container: HTMLElement, content: SheetContent, design: Design): void {
  for (const image of container.querySelectorAll('img')) {
    image.src = getImageSource(image.dataset.image as ImageKey, content, design);
  }
}

/**
 * Replaces the children of `container` with fitted pages. `SHEET_CSS` must be installed, the fonts loaded and
 * `container` unscaled. With `firstPageOnly`, later pages are neither built nor counted.
 */
export function layOutPages(
  container: HTMLElement,
  content: SheetContent,
  design: Design,
  { firstPageOnly = false }: { firstPageOnly?: boolean } = {},
): FitResult {
  container.textContent = '';
  const firstPageContent = { ...content, sections: takeCandidateRows(content.sections) };
  const firstPage = appendPage(container, renderFirstPage(firstPageContent, design));
  const bodySizePt = fitBodySize(firstPage, getMaxBodySizePt(firstPageContent, design));
  const fitsOnePage = bodySizePt !== null && firstPageContent.sections === content.sections;
  let remainingSections = fitsOnePage ? [] : removeOverflow(firstPage, content.sections);

  while (remainingSections.length > 0 && !firstPageOnly) {
    const pageContent = { ...content, sections: takeCandidateRows(remainingSections) };
    const page = appendPage(
      container,
      renderContinuationPage(pageContent, design, container.childElementCount + 1),
    );
    remainingSections = removeOverflow(page, remainingSections);
  }

  for (const page of container.children) page.classList.add('is-justified');
  assignImageSources(container, content, design);
  return { pageCount: container.childElementCount, bodySizePt: bodySizePt ?? MIN_BODY_SIZE_PT };
}
