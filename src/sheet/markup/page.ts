import type { Design } from '../../designs/design';
import { FRAMES } from '../../designs/frames';
import { mixColors } from '../../designs/motifs/context';
import type { SheetContent } from '../content';
import { getFontStyle } from './fontStyle';
import { renderStyle, type Style } from './html';
import { renderImage } from './images';
import { selectLayout } from './layouts';
import { renderContinuation } from './layouts/continuation';
import { estimateLineCount, FULL_PAGE_LINE_COUNT } from './lineCount';

function getDesignStyle({ language }: SheetContent, { palette, frame, fonts }: Design): Style {
  const { insets } = FRAMES[frame];
  return {
    ...Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])),
    ...Object.fromEntries(Object.entries(insets).map(([side, length]) => [`--inset-${side}`, `${length}mm`])),
    ...getFontStyle(fonts, language),
    '--pale-accent': mixColors(palette.accent, palette.paper, 0.55),
  };
}

/** The header and photo grow by up to a fifth as the rows fall short of `FULL_PAGE_LINE_COUNT`. */
function getHeaderScale({ sections }: SheetContent): number {
  return Math.min(1.2, Math.max(1, Math.sqrt(FULL_PAGE_LINE_COUNT / estimateLineCount(sections))));
}

function renderPage(className: string, innerHtml: string, content: SheetContent, style: Style): string {
  const attributes = `class="page ${className}" lang="${content.language}"${renderStyle(style)}`;
  const textArea = `<div class="text-area"><div class="content aligns-labels">${innerHtml}</div></div>`;
  return `<div ${attributes}>${renderImage('frame')}${textArea}</div>`;
}

export function renderFirstPage(content: SheetContent, design: Design): string {
  const layout = selectLayout(content, design);
  return renderPage(layout.className, layout.render(content, design), content, {
    ...getDesignStyle(content, design),
    '--header-scale': getHeaderScale(content),
  });
}

export function renderContinuationPage(content: SheetContent, design: Design, pageNumber: number): string {
  return renderPage(
    'continuation',
    renderContinuation(content, design, pageNumber),
    content,
    getDesignStyle(content, design),
  );
}
