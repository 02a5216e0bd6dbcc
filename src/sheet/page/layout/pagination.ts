import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { getMaxBodySizePt, renderContinuationPage, renderFirstPage } from '../../markup';
import { findTwoPageSizePt, fitBodySize, INITIAL_SIZE_PT, measureFillRatio, setBodySize } from './bodySize';
import { takeCandidateRows } from './candidateRows';
import { listElements } from './elements';
import { removeOverflow } from './overflow';
import { applyTextWidths } from './textWidths';

interface PageRequest {
  /** Its children are replaced with the pages. */
  container: HTMLElement;
  content: SheetContent;
  design: Design;
}

/** Measures text widths at `sizePt`, since each further size makes the browser shape all the text again. */
function appendPage(container: HTMLElement, html: string, sizePt: number): HTMLElement {
  container.insertAdjacentHTML('beforeend', html);
  const page = container.lastElementChild as HTMLElement;
  setBodySize(page, sizePt);
  applyTextWidths(page);
  return page;
}

/** Builds up to `maxPageCount` pages at `sizePt`, and returns whether they hold every row. */
function buildPages(
  { container, content, design }: PageRequest,
  sizePt: number,
  maxPageCount: number,
): boolean {
  container.textContent = '';
  let remainingSections = content.sections;
  for (let pageNumber = 1; pageNumber <= maxPageCount; pageNumber++) {
    const pageContent = { ...content, sections: takeCandidateRows(remainingSections) };
    const page = appendPage(
      container,
      pageNumber === 1
        ? renderFirstPage(pageContent, design)
        : renderContinuationPage(pageContent, design, pageNumber),
      sizePt,
    );
    remainingSections = removeOverflow(page, remainingSections);
    if (remainingSections.length === 0) return true;
  }
  return false;
}

/** The fill ratio detects an overflowing header or photo, which `removeOverflow` cannot move. */
function fitsTwoPages(request: PageRequest, sizePt: number): boolean {
  return (
    buildPages(request, sizePt, 2) &&
    listElements(request.container, '.page').every((page) => measureFillRatio(page) <= 1)
  );
}

/** Builds one page and returns its body size, or null if the content overflows it at the minimum size. */
export function fitSinglePage(
  { container, content, design }: PageRequest,
  tolerancePt: number,
): number | null {
  if (takeCandidateRows(content.sections) !== content.sections) return null;
  container.textContent = '';
  const page = appendPage(container, renderFirstPage(content, design), INITIAL_SIZE_PT);
  return fitBodySize(page, getMaxBodySizePt(content, design), tolerancePt);
}

/**
 * Builds up to `maxPageCount` pages and returns their body size: the largest at which the content fits two
 * pages, or the minimum if it needs more.
 */
export function fitMultiplePages(request: PageRequest, maxPageCount: number): number {
  let didLastAttemptFit = false;
  const sizePt = findTwoPageSizePt((candidatePt) => {
    didLastAttemptFit = fitsTwoPages(request, candidatePt);
    return didLastAttemptFit;
  });
  if (!didLastAttemptFit) buildPages(request, sizePt, maxPageCount);
  for (const page of listElements(request.container, '.page').slice(maxPageCount)) page.remove();
  return sizePt;
}
