export { getImageSource, type ImageKey } from './images';
export { getMaxBodySizePt } from './layouts';
export { renderContinuationPage, renderFirstPage } from './page';
export { MIN_BODY_SIZE_PT, SHEET_CSS } from './stylesheet';
