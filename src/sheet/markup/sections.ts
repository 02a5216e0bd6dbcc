import escapeHtml from 'escape-html';
import type { DocumentRow, DocumentSection } from '../../biodata/document';
import type { Design } from '../../designs/design';
import { renderHeading } from './headings';
import { renderBox, renderStyle } from './html';
import { estimateLineCount } from './lineCount';

function renderRow({ label, value }: DocumentRow): string {
  return renderBox('row', [
    `<div class="label"><span class="label-text">${escapeHtml(label)}</span></div>`,
    '<div class="colon">:</div>',
    `<div class="value">${escapeHtml(value)}</div>`,
  ]);
}

export function renderSection(section: DocumentSection, design: Design): string {
  const style = renderStyle({ '--weight': estimateLineCount([section]) });
  const innerHtml = renderHeading(section.heading, design) + renderBox('rows', section.rows.map(renderRow));
  return `<div class="section" data-section="${section.id}"${style}>${innerHtml}</div>`;
}

export function renderSections(sections: DocumentSection[], design: Design): string {
  return sections.map((section) => renderSection(section, design)).join('');
}

/** Returns `children` side by side. They take the share of spare height that `sections` would. */
export function renderSplit(children: string[], sections: DocumentSection[]): string {
  return renderBox('split', children, { '--weight': estimateLineCount(sections) });
}

export const SECTIONS_CSS = /* CSS */ `
.section, .rows, .column { display: flex; flex-direction: column; }
.section { flex: var(--weight) 0 auto; padding-top: 0.7em; }
.rows { flex: 1 0 auto; }
.row { display: flex; flex: 1 0 auto; padding: 0.06em 0; }
.label { flex: none; width: var(--label-width, 100%); max-width: 10.5em; font-weight: 700; }
.colon { flex: none; width: 1.5em; text-align: center; }
.value { flex: 1; min-width: 0; white-space: pre-line; }
.split { display: flex; flex: var(--weight) 0 auto; }
.column { flex: 1; min-width: 0; }
`;
