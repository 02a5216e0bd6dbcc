import { css } from '../css';
import { renderInlineHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderLetterhead } from '../letterhead';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import type { Layout } from './layout';

/** An editorial page: flush left, with each heading in the margin beside its rows. */
export const marginHeadings: Layout = {
  className: 'margin-headings',
  maxBodySizePt: 14,
  render(content, design) {
    const identity = renderBox('column', [renderInlineHeader(content), renderName(content)]);
    return (
      renderLetterhead([identity, renderPhoto(content, design)]) +
      renderSections(content.sections, { ...design, headingStyle: 'plain' })
    );
  },
  css: css`
    .margin-headings .letterhead {
      --photo-width: 41mm;
      --name-size: 2.7;
      padding-bottom: 0.4em;
    }
    .margin-headings .inline-header + .name {
      margin: calc(var(--unit) * 1.4) 0 var(--unit);
    }
    .margin-headings .photo {
      margin-left: 1.2em;
    }
    .margin-headings .section {
      flex-direction: row;
      margin-top: 0.6em;
      padding-top: 0.6em;
      border-top: 1px solid var(--accent);
    }
    .margin-headings .heading {
      flex-direction: column-reverse;
      justify-content: flex-end;
      align-items: flex-start;
      width: 7em;
      padding-right: 1.2em;
    }
    .margin-headings .heading .heading-text {
      margin: 0 0 0.2em;
    }
    .margin-headings .rows {
      flex: 1;
    }
    .margin-headings .bullet {
      font-size: 1.3em;
    }
  `,
};
