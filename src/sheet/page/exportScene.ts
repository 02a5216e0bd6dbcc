import type { Scene, SceneItem } from '../scene';
import { getImageUri } from './deferredDrawings';
import { getDrawing, SVG_URI_PREFIX } from './drawing/parseSvg';
import { encodePrintPictures } from './printPictures';
import { readPageItems } from './scene';
import { hasGlyphs, renderWordPicture } from './wordPictures';

/** Returns the serializable scene of `pages`, with each distinct image stored once at print resolution. */
export function exportScene(pages: HTMLElement[]): Scene {
  const printPictures = encodePrintPictures(pages);
  const indexesByUri = new Map<string, number>();

  function addImage(uri: string): number {
    const index = indexesByUri.get(uri) ?? indexesByUri.size;
    indexesByUri.set(uri, index);
    return index;
  }

  function exportItem(item: SceneItem<HTMLImageElement>, language: string): SceneItem<number> {
    if (item.kind === 'image') {
      return { ...item, source: addImage(printPictures.get(item.source) ?? getImageUri(item.source)) };
    }
    if (item.kind === 'word' && !hasGlyphs(item)) {
      const picture = renderWordPicture(item, language);
      return { ...picture, source: addImage(picture.source) };
    }
    return item;
  }

  const scenePages = pages.map((page) => readPageItems(page).map((item) => exportItem(item, page.lang)));
  const images = Array.from(indexesByUri.keys(), (uri) =>
    uri.startsWith(SVG_URI_PREFIX) ? getDrawing(uri) : uri,
  );
  return { pages: scenePages, images };
}
