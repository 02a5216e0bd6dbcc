export interface TextLine {
  element: HTMLElement;
  /** The start of the element's text, for fault messages. */
  excerpt: string;
  fontSizePx: number;
  /** One em high, which is about the extent of the letters. */
  rect: DOMRect;
}

function listNodeLines(node: Text): TextLine[] {
  const element = node.parentElement as HTMLElement;
  const fontSizePx = parseFloat(getComputedStyle(element).fontSize);
  const range = document.createRange();
  range.selectNodeContents(node);
  return Array.from(range.getClientRects())
    .filter(({ width }) => width > 0)
    .map(({ x, y, width, height }) => ({
      element,
      excerpt: node.data.slice(0, 24),
      fontSizePx,
      rect: new DOMRect(x, y + (height - fontSizePx) / 2, width, fontSizePx),
    }));
}

export function listTextLines(page: HTMLElement): TextLine[] {
  const walker = document.createTreeWalker(page, NodeFilter.SHOW_TEXT);
  const lines: TextLine[] = [];
  while (walker.nextNode()) lines.push(...listNodeLines(walker.currentNode as Text));
  return lines;
}
