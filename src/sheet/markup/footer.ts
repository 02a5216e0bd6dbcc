import type { DocumentSection } from '../../biodata/document';
import type { Design, HeadingStyle } from '../../designs/design';
import { css } from './css';
import { renderBox } from './html';
import { estimateLineCount } from './lineCount';
import { renderSections } from './sections';

/** A longer contact section reads better as ordinary rows. */
const MAX_FOOTER_LINE_COUNT = 8;

const CENTERED_HEADING_STYLES: Partial<Record<HeadingStyle, HeadingStyle>> = {
  ribbon: 'cartouche',
  cartouche: 'cartouche',
  pill: 'pill',
  outline: 'outline',
};

function isFooterSection(section: DocumentSection): boolean {
  return (
    section.id === 'contact' &&
    estimateLineCount([section]) <= MAX_FOOTER_LINE_COUNT &&
    section.rows.every((row) => !row.value.includes('\n'))
  );
}

/** Returns `sections` as centred lines, as at the foot of a wedding card. */
export function renderFooter(sections: DocumentSection[], design: Design): string {
  const headingStyle = CENTERED_HEADING_STYLES[design.headingStyle] ?? 'centered';
  return renderBox('footer', [renderSections(sections, { ...design, headingStyle, rowStyle: 'colon' })]);
}

/** Renders a short contact section as the footer, and returns the other sections as `body`. */
export function splitContactFooter(
  sections: DocumentSection[],
  design: Design,
): { body: DocumentSection[]; footerHtml: string } {
  const footer = sections.slice(1).filter(isFooterSection);
  return {
    body: sections.filter((section) => !footer.includes(section)),
    footerHtml: renderFooter(footer, design),
  };
}

export const FOOTER_CSS = css`
  .footer {
    display: flex;
    flex-direction: column;
    flex-grow: 0.08;
    justify-content: flex-end;
  }
  .footer .section {
    flex-grow: 0;
    --label-width: 99em;
  }
  .footer .heading-pill .rule:first-child {
    display: block;
  }
  .footer .rows {
    flex-flow: row wrap;
    justify-content: center;
  }
  .footer .row {
    flex: none;
    flex-wrap: nowrap;
    max-width: 100%;
    padding: 0.1em 0.7em;
  }
  .footer .row:first-child {
    width: 100%;
    justify-content: center;
  }
  .footer .label {
    flex: none;
    margin-right: 0;
  }
  .footer .colon {
    flex: none;
    width: 0.9em;
    padding-left: 0.25em;
  }
  .footer .value {
    flex: initial;
    min-width: 0;
  }
`;
