import { listFaces } from '../../designs/fonts';
import { SHEET_CSS } from '../markup';
import type { FrozenPages } from '../protocol';
import { getImageUri, listDrawings } from './deferredDrawings';
import { toPrintSvgUri } from './drawing/printSvg';
import type { FittedPages } from './fittedPages';
import { encodePrintPictures } from './printPictures';

/** Returns the `data:` URI to print for each image of `pages`, by its original URI. */
function createPrintUris(pages: HTMLElement[]): Map<string, string> {
  const printUris = new Map<string, string>();
  for (const [picture, dataUri] of encodePrintPictures(pages)) printUris.set(picture.src, dataUri);
  for (const svgUri of new Set(pages.flatMap(listDrawings).map(getImageUri))) {
    printUris.set(svgUri, toPrintSvgUri(svgUri));
  }
  return printUris;
}

function freezePage(page: HTMLElement, printUris: Map<string, string>): string {
  // This document has no window, so it loads no image.
  const copy = document.implementation.createHTMLDocument().importNode(page, true);
  for (const image of copy.querySelectorAll('img')) {
    const uri = getImageUri(image);
    image.src = printUris.get(uri) ?? uri;
    delete image.dataset.svgUri;
  }
  return copy.outerHTML;
}

export function freezePages({ pages, design }: FittedPages): FrozenPages {
  const printUris = createPrintUris(pages);
  const pagesHtml = pages.map((page) => freezePage(page, printUris)).join('');
  return { css: SHEET_CSS, pagesHtml, faces: listFaces(design.fonts) };
}
