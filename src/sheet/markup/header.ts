import type { Design } from '../../designs/design';
import type { Picture, SheetContent } from '../content';
import { renderBox, renderText } from './html';
import { renderImage, renderOrnament } from './images';

/** The widest box of a rectangular emblem, as a multiple of a disc's diameter. */
const MAX_EMBLEM_WIDTH = 2;

function renderEmblem({ shape, aspectRatio }: Picture, index: number): string {
  const width = Math.min(aspectRatio, MAX_EMBLEM_WIDTH);
  return renderImage(`emblem-${index}`, `emblem emblem-${shape}`, {
    '--width': width,
    '--height': width / aspectRatio,
  });
}

/** Text longer than `fullSizeLength` shrinks so that its area stays about the same. */
function renderScaledText(className: string, text: string, fullSizeLength: number): string {
  return renderText(className, text, {
    '--text-scale': Math.min(1, Math.sqrt(fullSizeLength / text.length)),
  });
}

export function renderEmblems({ emblems }: SheetContent): string {
  return renderBox('emblems', emblems.map(renderEmblem));
}

export function renderTitles({ headerLine, title }: SheetContent): string {
  return renderScaledText('header-line', headerLine, 60) + renderScaledText('title', title, 30);
}

export function renderName({ name }: SheetContent): string {
  return renderScaledText('name', name, 26);
}

/** Returns the emblems, the header line, the title and the divider, centred one under another. */
export function renderCenteredHeader(content: SheetContent, design: Design): string {
  return renderBox('centered-header', [
    renderEmblems(content),
    renderTitles(content),
    renderOrnament('divider', design),
  ]);
}

export const HEADER_CSS = /* CSS */ `
.page { --emblem-size: 6.6; --title-size: 1.5; --name-size: 2.1; }
.emblems { display: flex; flex: none; justify-content: center; align-items: center; }
.emblem {
  width: calc(var(--unit) * var(--emblem-size) * var(--width));
  height: calc(var(--unit) * var(--emblem-size) * var(--height));
}
.emblem + .emblem { margin-left: var(--unit); }
.emblem-disc { border-radius: 50%; }
.header-line { font-size: max(9pt, var(--unit) * 1.08 * var(--text-scale)); color: var(--heading-color); }
.title, .name { font-family: var(--headline-font); font-weight: 700; line-height: 1.4; color: var(--heading-color); }
.title { font-size: max(9pt, var(--unit) * var(--title-size) * var(--text-scale)); }
.name { font-size: max(11pt, var(--unit) * var(--name-size) * var(--text-scale)); }
.centered-header, .content > .name { text-align: center; }
.centered-header .emblems { margin-bottom: calc(var(--unit) * 0.4); }
.centered-header .divider { margin: 0 auto; }
`;
