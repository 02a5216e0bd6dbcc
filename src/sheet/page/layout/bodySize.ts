import { MIN_BODY_SIZE_PT } from '../../markup';
import { getElement } from './elements';

const STEP_PT = 0.5;
/** The size at which a typical biodata fits most designs. */
export const INITIAL_SIZE_PT = 12;
const MAX_TWO_PAGE_SIZE_PT = 12;

function roundToStep(sizePt: number): number {
  return Math.round(sizePt / STEP_PT) * STEP_PT;
}

export function setBodySize(page: HTMLElement, sizePt: number): void {
  page.style.setProperty('--body-size', `${sizePt}pt`);
}

/** Returns the height of the content divided by the height of the text area. */
export function measureFillRatio(page: HTMLElement): number {
  return (
    getElement(page, '.content').getBoundingClientRect().height /
    getElement(page, '.text-area').getBoundingClientRect().height
  );
}

/**
 * Sets and returns the largest body size at which `page` fits. If none fits, it sets the minimum and returns
 * null. This is an interpolation search: each fill ratio predicts the next size, so two or three layouts do.
 * It also stops at a fitting size that is less than `tolerancePt` below the predicted one.
 */
export function fitBodySize(page: HTMLElement, maxSizePt: number, tolerancePt: number): number | null {
  let fittingSizePt: number | null = null;
  let lowPt = MIN_BODY_SIZE_PT;
  let highPt = maxSizePt;
  let estimatePt = INITIAL_SIZE_PT;

  while (lowPt <= highPt) {
    const sizePt = Math.min(highPt, Math.max(lowPt, roundToStep(estimatePt)));
    setBodySize(page, sizePt);
    const fillRatio = measureFillRatio(page);
    if (fillRatio <= 1) {
      fittingSizePt = sizePt;
      lowPt = sizePt + STEP_PT;
    } else {
      highPt = sizePt - STEP_PT;
    }
    estimatePt = sizePt / fillRatio;
    if (fillRatio <= 1 && estimatePt - sizePt < tolerancePt) break;
  }

  setBodySize(page, fittingSizePt ?? MIN_BODY_SIZE_PT);
  return fittingSizePt;
}

/**
 * Returns the largest body size that `fitsTwoPages` accepts, or else the minimum. This is a binary search that
 * starts at the maximum, which most content fits: it takes one call then, and at most four otherwise.
 */
export function findTwoPageSizePt(fitsTwoPages: (sizePt: number) => boolean): number {
  let lowPt = MIN_BODY_SIZE_PT;
  let highPt = MAX_TWO_PAGE_SIZE_PT;
  let sizePt = highPt;

  while (lowPt < highPt) {
    if (fitsTwoPages(sizePt)) lowPt = sizePt;
    else highPt = sizePt - STEP_PT;
    sizePt = roundToStep((lowPt + highPt) / 2);
  }
  return lowPt;
}
