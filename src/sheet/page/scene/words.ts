import { getFaceId } from '../../../designs/fonts';
import type { WordItem } from '../../scene';
import { stage } from '../stage';

interface Fragment {
  text: string;
  rect: DOMRect;
}

const range = document.createRange();
const ascentsByFont = new Map<string, number>();

/** Returns the distance from the top of a text rectangle to its baseline, as this engine rounds it. */
function measureAscent(font: string): number {
  const probe = stage.appendChild(document.createElement('span'));
  probe.style.cssText = `font:${font};text-rendering:geometricPrecision;white-space:nowrap`;
  probe.textContent = 'x';
  const baselineMarker = probe.appendChild(document.createElement('span'));
  baselineMarker.style.display = 'inline-block';
  const ascent = baselineMarker.getBoundingClientRect().top - probe.getBoundingClientRect().top;
  probe.remove();
  ascentsByFont.set(font, ascent);
  return ascent;
}

/** Returns one rectangle for each line that the text from `start` to `end` is on. */
function listLineRects(node: Text, start: number, end: number): DOMRect[] {
  range.setStart(node, start);
  range.setEnd(node, end);
  return Array.from(range.getClientRects()).filter((rect) => rect.width > 0);
}

/** Returns the offset at which the text from `start` to `end` first continues on a new line. */
function findLineEnd(node: Text, start: number, end: number): number {
  let lineEnd = start + 1;
  while (lineEnd < end && listLineRects(node, start, lineEnd + 1).length <= 1) lineEnd++;
  return lineEnd;
}

function splitAtLineBreaks(node: Text, start: number, end: number): Fragment[] {
  const [rect, nextLineRect] = listLineRects(node, start, end);
  if (!rect) return [];
  if (!nextLineRect) return [{ text: node.data.slice(start, end), rect }];
  const lineEnd = findLineEnd(node, start, end);
  return [{ text: node.data.slice(start, lineEnd), rect }, ...splitAtLineBreaks(node, lineEnd, end)];
}

/** `style` is the computed style of the parent of `node`. */
export function readWords(node: Text, style: CSSStyleDeclaration, origin: DOMRect): WordItem[] {
  const { color, fontFamily, fontSize, fontWeight } = style;
  const font = `${fontWeight} ${fontSize} ${fontFamily}`;
  const [family = ''] = fontFamily.replace(/"/g, '').split(',');
  const faceId = getFaceId(family, Number(fontWeight));
  const ascent = ascentsByFont.get(font) ?? measureAscent(font);

  return Array.from(node.data.matchAll(/\S+/g))
    .flatMap((match) => splitAtLineBreaks(node, match.index, match.index + match[0].length))
    .map(({ text, rect }) => ({
      kind: 'word',
      text,
      x: rect.x - origin.x,
      baselineY: rect.y - origin.y + ascent,
      width: rect.width,
      font,
      faceId,
      fontSize: parseFloat(fontSize),
      color,
    }));
}
