import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderLetterhead } from '../letterhead';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import { isShortContent, type Layout } from './layout';

function renderCards(content: SheetContent, design: Design): string {
  return isShortContent(content)
    ? renderSections(content.sections, design)
    : renderTwoColumns(content.sections, design);
}

/** The photo beside the header and name, over tinted cards: in two columns, or in one for short content. */
export const cards: Layout = {
  className: 'cards',
  maxBodySizePt: 13,
  maxShortBodySizePt: 15,
  render(content, design) {
    const identity = renderBox('column', [renderCenteredHeader(content, design), renderName(content)]);
    return renderLetterhead([renderPhoto(content, design), identity]) + renderCards(content, design);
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
    .cards .content > .section {
      margin-top: 0.6em;
      padding: 0.45em 1.2em;
    }
  `,
};
