import type { Design } from '../../designs/design';
import type { FontId } from '../../designs/fonts';
import { FRAMES } from '../../designs/frames';
import type { SheetContent } from '../content';
import { renderBox, renderStyle } from './html';
import { renderImage } from './images';
import { LAYOUTS } from './layouts';
import { renderSections } from './sections';

/** These faces misdraw some conjuncts, so they never set text that a user typed. */
const FIXED_TEXT_FONT_IDS: FontId[] = ['baloo', 'inknut'];

function renderPage(className: string, innerHtml: string, content: SheetContent, design: Design): string {
  const { palette, fonts } = design;
  const { top, right, bottom, left } = FRAMES[design.frame].insets;
  const style = renderStyle({
    ...Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])),
    '--body-font': fonts.body,
    '--display-font': fonts.display,
    '--headline-font': FIXED_TEXT_FONT_IDS.includes(fonts.display) ? fonts.body : fonts.display,
    padding: `${top}mm ${right}mm ${bottom}mm ${left}mm`,
  });
  const classes = `page ${className} heading-${design.heading} photo-${design.photoShape}`;
  const textArea = `<div class="text-area"><div class="content aligns-labels">${innerHtml}</div></div>`;
  return `<div class="${classes}" lang="${content.language}"${style}>${renderImage('frame', 'frame')}${textArea}</div>`;
}

export function renderFirstPage(content: SheetContent, design: Design): string {
  return renderPage(
    `layout-${design.layout}`,
    LAYOUTS[design.layout].render(content, design),
    content,
    design,
  );
}

export function renderContinuationPage(content: SheetContent, design: Design, pageNumber: number): string {
  const innerHtml = renderBox('page-number', [String(pageNumber)]) + renderSections(content.sections, design);
  return renderPage('continuation', innerHtml, content, design);
}
