import type { PageInput } from '../protocol';
import { fitPages } from './fittedPages';
import type { LayoutOptions } from './layout';
import { paintPage } from './paintPage';
import { stage } from './stage';

const THUMBNAIL_LAYOUT: LayoutOptions = { firstPageOnly: true, contentOnly: true, sizeTolerancePt: 1 };

/** Thumbnails have their own container, so that they do not replace the layout that exports reuse. */
const thumbnailContainer = stage.appendChild(document.createElement('div'));

/** Returns page one without its paper and frame, as a transparent PNG `data:` URI. */
export async function renderThumbnail(input: PageInput, widthPx: number): Promise<string> {
  const [page] = (await fitPages(thumbnailContainer, input, THUMBNAIL_LAYOUT)).pages;
  const dataUri = paintPage(page, widthPx, (canvas) => canvas.toDataURL('image/png'));
  page.remove();
  return dataUri;
}
