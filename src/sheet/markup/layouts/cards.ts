import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderLetterhead } from '../letterhead';
import { renderPhoto } from '../photo';
import type { Layout } from './layout';

/** The photo beside the header and name, over two columns of tinted cards. */
export const cards: Layout = {
  className: 'cards',
  maxBodySizePt: 13,
  needsPhoto: true,
  render(content, design) {
    const identity = renderBox('column', [renderCenteredHeader(content, design), renderName(content)]);
    return (
      renderLetterhead([renderPhoto(content, design), identity]) + renderTwoColumns(content.sections, design)
    );
  },
  css: css`
    .page.cards {
      --side-margin: 1.5mm;
      --column-gap: 0.8em;
    }
    .cards .letterhead {
      --photo-width: calc(var(--unit) * 11);
      padding-bottom: 0.6em;
      text-align: center;
    }
    .cards .content > .split {
      flex-grow: calc(var(--weight) / 22);
    }
    .cards .photo {
      margin-right: 1.2em;
      margin-left: 0.9em;
    }
    .cards .section {
      margin-top: 0.8em;
      padding: 0.7em 0.9em;
      border-radius: 0.8em;
      background-color: var(--tint);
    }
  `,
};
