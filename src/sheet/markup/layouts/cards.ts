import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderPhoto } from '../photo';
import type { Layout } from './layout';

/** The photo beside the header and name, over two columns of tinted cards. */
export const cards: Layout = {
  className: 'cards',
  maxBodySizePt: 13,
  render(content, design) {
    const identity = renderBox('column', [renderCenteredHeader(content, design), renderName(content)]);
    return (
      renderBox('letterhead', [renderPhoto(content, design), identity]) +
      renderTwoColumns(content.sections, design)
    );
  },
  css: css`
    .page.cards {
      --side-margin: 1.5mm;
      --column-gap: 0.8em;
    }
    .cards .letterhead {
      --photo-width: 50mm;
      display: flex;
      flex-grow: 0.2;
      align-items: center;
      padding-bottom: 0.3em;
      text-align: center;
    }
    .cards .photo {
      margin-right: 1.2em;
    }
    .cards .section {
      margin-top: 0.8em;
      padding: 0.7em 0.9em;
      border-radius: 0.8em;
      background-color: var(--tint);
    }
  `,
};
