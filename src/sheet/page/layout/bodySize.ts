import { MIN_BODY_SIZE_PT } from '../../markup';
import { getElement } from './elements';

const STEP_PT = 0.5;
/** The size at which a typical biodata fits most designs. */
const INITIAL_SIZE_PT = 12;

function setBodySize(page: HTMLElement, sizePt: number): void {
  page.style.setProperty('--body-size', `${sizePt}pt`);
}

/** Returns the height of the content divided by the height of the text area. */
function measureFillRatio(page: HTMLElement): number {
  return (
    getElement(page, '.content').getBoundingClientRect().height /
    getElement(page, '.text-area').getBoundingClientRect().height
  );
}

/**
 * Sets and returns the largest body size at which `page` fits. If none fits, it sets the minimum and returns
 * null. This is an interpolation search: each fill ratio predicts the next size, so two or three layouts do.
 */
export function fitBodySize(page: HTMLElement, maxSizePt: number): number | null {
  let fittingSizePt: number | null = null;
  let lowPt = MIN_BODY_SIZE_PT;
  let highPt = maxSizePt;
  let estimatePt = INITIAL_SIZE_PT;

  while (lowPt <= highPt) {
    const sizePt = Math.min(highPt, Math.max(lowPt, Math.round(estimatePt / STEP_PT) * STEP_PT));
    setBodySize(page, sizePt);
    const fillRatio = measureFillRatio(page);
    if (fillRatio <= 1) {
      fittingSizePt = sizePt;
      lowPt = sizePt + STEP_PT;
    } else {
      highPt = sizePt - STEP_PT;
    }
    estimatePt = sizePt / fillRatio;
  }

  setBodySize(page, fittingSizePt ?? MIN_BODY_SIZE_PT);
  return fittingSizePt;
}
