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

function renderEmblems({ emblems }: SheetContent): string {
  return renderBox('emblems', emblems.map(renderEmblem));
}

function renderHeaderLine({ headerLine }: SheetContent): string {
  return renderScaledText('header-line', headerLine, 60);
}

function renderTitle({ title }: SheetContent): string {
  return renderScaledText('title', title, 26);
}

function renderTitles(content: SheetContent): string {
  return renderBox('titles', [renderHeaderLine(content), renderTitle(content)]);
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

/** Returns the emblems centred between the header line and the title, or above them if a part is missing. */
export function renderMasthead(content: SheetContent, design: Design): string {
  const parts = [renderHeaderLine(content), renderEmblems(content), renderTitle(content)];
  return parts.includes('') ? renderCenteredHeader(content, design) : renderBox('masthead', parts);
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
  .masthead .header-line,
  .title,
  .name {
    font-family: var(--headline-font);
    font-weight: 700;
    color: var(--heading-color);
    padding-top: calc(1em * var(--headline-shift));
    line-height: 1.3;
  }
  .masthead .header-line,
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

  .masthead {
    --title-size: 1.35;
    display: flex;
    text-align: center;
  }
  .masthead .emblems {
    margin: 0 4mm;
  }
  .masthead .header-line,
  .masthead .title {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: center;
    min-width: 0;
    margin: calc(var(--unit) * 1.5) 0;
    border-top: 1px solid var(--accent);
    border-bottom: 1px solid var(--accent);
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
