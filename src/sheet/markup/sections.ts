import type { DocumentSection } from '../../biodata/document';
import type { Design } from '../../designs/design';
import { css } from './css';
import { renderHeading } from './headings';
import { renderBox, renderStyle } from './html';
import { estimateLineCount } from './lineCount';
import { renderRows } from './rows';

/** Returns a section's heading above `bodyHtml`, which holds its rows in order. */
export function renderSectionBox(section: DocumentSection, design: Design, bodyHtml: string): string {
  const style = renderStyle({ '--weight': estimateLineCount([section]) });
  const heading = renderHeading(section.heading, design);
  return `<div class="section" data-section="${section.id}"${style}>${heading}${bodyHtml}</div>`;
}

export function renderSections(sections: DocumentSection[], design: Design): string {
  return sections
    .map((section) => renderSectionBox(section, design, renderRows(section.rows, design.rowStyle)))
    .join('');
}

/** Returns `children` side by side. They take the share of spare height that `sections` would. */
export function renderSplit(children: string[], sections: DocumentSection[]): string {
  return renderBox('split', children, { '--weight': estimateLineCount(sections) });
}

export const SECTIONS_CSS = css`
  .section,
  .column {
    display: flex;
    flex-direction: column;
  }
  .section {
    flex: var(--weight) 0 auto;
    padding-top: 0.75em;
  }
  .split {
    display: flex;
    flex: var(--weight) 0 auto;
  }
  .column {
    flex: 1;
    min-width: 0;
  }
  .deep-panel {
    --text-color: var(--paper);
    --heading-color: var(--pale-accent);
    position: relative;
    background-color: var(--primary);
  }
`;
