import { listFaces } from '../../designs/fonts';
import { SHEET_CSS } from '../markup';
import type { FrozenPages } from '../protocol';
import { cloneWithVectorDrawings } from './deferredDrawings';
import { encodePrintPictures } from './printPictures';
import type { FittedPages } from './stage';

export function freezePages({ pages, design }: FittedPages): FrozenPages {
  // This document has no window, so it loads no image.
  const inertDocument = document.implementation.createHTMLDocument();
  let pagesHtml = pages.map((page) => cloneWithVectorDrawings(page, inertDocument).outerHTML).join('');
  for (const [picture, dataUri] of encodePrintPictures(pages)) {
    pagesHtml = pagesHtml.replace(picture.src, dataUri);
  }
  return { css: SHEET_CSS, pagesHtml, faces: listFaces(design.fonts) };
}
