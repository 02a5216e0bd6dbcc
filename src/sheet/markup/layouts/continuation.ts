import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { css } from '../css';
import { renderBox, renderText } from '../html';
import { renderImage, renderOrnament } from '../images';
import { renderSections } from '../sections';

/** A longer name is left out of the running head, so that every page has room for rows. */
const MAX_RUNNING_NAME_LENGTH = 80;

/** Returns the children of a later page's text area: the name and page number, then one column of rows. */
export function renderContinuation(
  { name, language, sections }: SheetContent,
  design: Design,
  pageNumber: number,
): string {
  const pageLabel = pageNumber.toLocaleString(language === 'en' ? 'en' : `${language}-u-nu-deva`);
  const hasRunningName = name !== '' && name.length <= MAX_RUNNING_NAME_LENGTH;
  const runningHead = renderText('running-head', hasRunningName ? `${name} · ${pageLabel}` : pageLabel);
  return (
    renderBox('centered-header', [runningHead, renderOrnament('divider', design)]) +
    renderSections(sections, design) +
    renderImage('panel-lotus', 'end-mark')
  );
}

export const CONTINUATION_CSS = css`
  .running-head {
    font: 700 14pt/1.5 var(--body-font);
    color: var(--primary);
  }
  .page.continuation {
    --label-gap: 1.6em;
    line-height: 1.5;
  }
  .continuation .content {
    justify-content: flex-start;
  }
  .continuation .content > .section {
    flex-grow: calc(var(--weight) / 90);
  }
  .continuation .heading {
    font-size: 1.25em;
  }
  .continuation .heading-centered + .rows,
  .continuation .heading-cartouche + .rows-colon,
  .continuation .heading-outline + .rows {
    --row-indent: 20mm;
  }
  .end-mark {
    width: 50mm;
    height: 16mm;
    margin: 10mm auto 0;
  }
`;
