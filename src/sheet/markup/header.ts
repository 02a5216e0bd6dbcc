import type { Design } from '../../designs/design';
import type { Picture, SheetContent } from '../content';
import { css } from './css';
import { renderBox, renderText } from './html';
import { renderImage, renderOrnament } from './images';
import { renderBetweenSprays } from './sprays';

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

function renderTitles({ headerLine, title }: SheetContent): string {
  return renderBox('titles', [
    renderScaledText('header-line', headerLine, 60),
    renderScaledText('title', title, 26),
  ]);
}

export function renderName({ name }: SheetContent): string {
  return renderScaledText('name', name, 60);
}

/** Returns the emblems, the header line, the title and the divider, centred one under another. */
export function renderCenteredHeader(content: SheetContent, design: Design): string {
  const emblems = renderEmblems(content);
  return renderBox('centered-header', [
    design.hasEmblemSprays ? renderBetweenSprays(emblems) : emblems,
    renderTitles(content),
    renderOrnament('divider', design),
  ]);
}

/** Returns the emblems with the header line and the title beside them. */
export function renderInlineHeader(content: SheetContent): string {
  return renderBox('inline-header', [renderEmblems(content), renderTitles(content)]);
}

export const HEADER_CSS = css`
  .page {
    --emblem-size: 6.4;
    --title-size: 1.45;
    --name-size: 2.4;
  }
  .page[lang='en'] {
    --script-scale: 0.86;
  }
  .emblems {
    display: flex;
    flex: none;
    justify-content: center;
    align-items: center;
  }
  .emblem {
    width: calc(var(--unit) * var(--emblem-size) * var(--width));
    height: calc(var(--unit) * var(--emblem-size) * var(--height));
  }
  .emblem + .emblem {
    margin-left: calc(var(--unit) * 0.7);
  }
  .emblem-disc {
    border-radius: 50%;
  }
  .titles {
    min-width: 0;
  }
  .header-line {
    font-size: max(9pt, var(--unit) * 1.08 * var(--text-scale));
    line-height: 1.45;
    color: var(--text-color);
  }
  .title,
  .name {
    font-family: var(--headline-font);
    font-weight: 700;
    color: var(--heading-color);
    padding-top: calc(1em * var(--headline-shift));
    line-height: 1.3;
  }
  .title {
    font-size: max(9pt, var(--unit) * var(--title-size) * var(--text-scale) * var(--script-scale, 1));
  }
  .name {
    --full-size: calc(var(--unit) * var(--name-size) * var(--script-scale, 1));
    --wrapping-size: calc(var(--unit) * 1.6 * var(--script-scale, 1) * var(--text-scale));
    font-size: max(11pt, var(--wrapping-size), min(var(--full-size), var(--single-line-size, 0px)));
  }
  .divider {
    width: calc(var(--unit) * 1.5 * var(--aspect-ratio));
    height: calc(var(--unit) * 1.5);
  }

  .centered-header,
  .content > .name {
    text-align: center;
  }
  .centered-header .emblems {
    margin-bottom: calc(var(--unit) * 0.45);
  }
  .centered-header .divider {
    margin: 0 auto;
  }
  .content > * + .name,
  .centered-header + .name {
    margin-top: calc(var(--unit) * 0.35);
  }

  .inline-header {
    --emblem-size: 6;
    display: flex;
    align-items: center;
  }
  .inline-header .emblems {
    margin-right: var(--unit);
  }
`;
