import type { SceneItem } from '../../scene';
import { readBox } from './box';
import { readImage } from './images';
import { readShapes } from './shapes';
import { readWords } from './words';

function readElement(element: Element, origin: DOMRect): SceneItem<HTMLImageElement>[] {
  const style = getComputedStyle(element);
  if (style.display === 'none') return [];
  const items: SceneItem<HTMLImageElement>[] = readShapes(element, style, origin);
  if (element instanceof HTMLImageElement)
    items.push(readImage(element, style, readBox(element, style, origin)));
  for (const child of element.childNodes) {
    if (child instanceof Text) items.push(...readWords(child, style, origin));
    else if (child instanceof Element) items.push(...readElement(child, origin));
  }
  return items;
}

/** Reads a laid-out, unscaled `page` back as positioned items, in DOM order. */
export function readPageItems(page: HTMLElement): SceneItem<HTMLImageElement>[] {
  return readElement(page, page.getBoundingClientRect());
}
