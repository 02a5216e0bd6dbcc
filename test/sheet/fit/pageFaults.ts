import type { Insets } from '../../../src/designs/frame';
import { getContrastRatio, parseRgb, type Rgb } from './contrast';
import type { FrameSampler } from './framePixels';
import { listTextLines, type TextLine } from './textLines';

export interface Fault {
  kind: 'outside-text-area' | 'overlap' | 'small-text' | 'low-contrast' | 'blank-page' | 'orphan-heading';
  detail: string;
}

const PX_PER_MM = 96 / 25.4;
const MIN_FONT_SIZE_PX = (9 * 96) / 72;
const MIN_CONTRAST_RATIO = 4.5;
const PRINTER_MARGINS: Insets = { top: 10, right: 10, bottom: 10, left: 10 };
const TOLERANCE_PX = 1;

function insetRect({ x, y, width, height }: DOMRect, { top, right, bottom, left }: Insets): DOMRect {
  return new DOMRect(
    x + left * PX_PER_MM,
    y + top * PX_PER_MM,
    width - (left + right) * PX_PER_MM,
    height - (top + bottom) * PX_PER_MM,
  );
}

function containsRect(outer: DOMRect, inner: DOMRect): boolean {
  const overhangs = [
    outer.left - inner.left,
    outer.top - inner.top,
    inner.right - outer.right,
    inner.bottom - outer.bottom,
  ];
  return Math.max(...overhangs) <= TOLERANCE_PX;
}

function intersectsRect(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > TOLERANCE_PX;
}

/** Returns the items that overlap one above them. */
function listOverlapping<Item extends { rect: DOMRect }>(items: Item[]): Item[] {
  const overlapping: Item[] = [];
  let activeItems: Item[] = [];
  for (const item of [...items].sort((first, second) => first.rect.top - second.rect.top)) {
    activeItems = activeItems.filter((other) => other.rect.bottom > item.rect.top);
    if (activeItems.some((other) => intersectsRect(item.rect, other.rect))) overlapping.push(item);
    activeItems.push(item);
  }
  return overlapping;
}

/** Returns the nearest box that paints a background between the frame and `element`. */
function findFilledBox(element: HTMLElement): HTMLElement | null {
  if (element.classList.contains('page')) return null;
  const isFilled = getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  return isFilled ? element : findFilledBox(element.parentElement as HTMLElement);
}

export function findPageFaults(page: HTMLElement, frameInsets: Insets, sampleFrame: FrameSampler): Fault[] {
  const pageRect = page.getBoundingClientRect();
  const lines = listTextLines(page);
  const pictures = Array.from(
    page.querySelectorAll<HTMLElement>(
      '.emblem, .photo, .divider, .bullet, .spray, [data-image="panel-lotus"]',
    ),
    (element) => ({ element, excerpt: element.className, rect: element.getBoundingClientRect() }),
  );
  const items = [...lines, ...pictures];

  /** A deep panel covers the frame, so its content keeps to the panel and the printer's margins instead. */
  function isInsideTextArea({ element, rect }: (typeof items)[number]): boolean {
    const insets = element.closest('.deep-panel') ? PRINTER_MARGINS : frameInsets;
    const box = findFilledBox(element) ?? page;
    return containsRect(insetRect(pageRect, insets), rect) && containsRect(box.getBoundingClientRect(), rect);
  }

  function listBackgroundColors({ element, rect }: TextLine): Rgb[] {
    const box = findFilledBox(element);
    if (box) return [parseRgb(getComputedStyle(box).backgroundColor)];
    return sampleFrame(new DOMRect(rect.x - pageRect.x, rect.y - pageRect.y, rect.width, rect.height));
  }

  function hasLowContrast(line: TextLine): boolean {
    const color = parseRgb(getComputedStyle(line.element).color);
    return listBackgroundColors(line).some(
      (background) => getContrastRatio(color, background) < MIN_CONTRAST_RATIO,
    );
  }

  const faultyItems: [Fault['kind'], { excerpt: string }[]][] = [
    ['outside-text-area', items.filter((item) => !isInsideTextArea(item))],
    ['overlap', listOverlapping(items)],
    ['small-text', lines.filter((line) => line.fontSizePx < MIN_FONT_SIZE_PX)],
    ['low-contrast', lines.filter(hasLowContrast)],
  ];
  const faults = faultyItems.flatMap(([kind, found]) =>
    found.map(({ excerpt }) => ({ kind, detail: excerpt })),
  );

  for (const section of page.querySelectorAll('.section:not(:has(.row))')) {
    faults.push({ kind: 'orphan-heading', detail: section.textContent ?? '' });
  }
  if (!page.querySelector('.name, .row')) faults.push({ kind: 'blank-page', detail: page.textContent ?? '' });
  return faults;
}
