import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { css } from '../css';
import { renderCenteredHeader, renderEmblems, renderName } from '../header';
import { renderBox } from '../html';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import type { Layout } from './layout';

function renderLetterhead(content: SheetContent, design: Design): string {
  const { emblems, photo } = content;
  const emblemBalancesPhoto =
    photo !== null && emblems.length === 1 && emblems.every(({ aspectRatio }) => aspectRatio <= 1);
  const header = renderCenteredHeader(emblemBalancesPhoto ? { ...content, emblems: [] } : content, design);
  return renderBox('letterhead', [
    emblemBalancesPhoto ? renderEmblems(content) : '',
    renderBox('column', [header, renderName(content)]),
    renderPhoto(content, design),
  ]);
}

/** The title and name between the emblem and the photo, over full-width rows. Best `ruled` or `striped`. */
export const table: Layout = {
  className: 'table',
  maxBodySizePt: 14.5,
  render: (content, design) => renderLetterhead(content, design) + renderSections(content.sections, design),
  css: css`
    .page.table {
      --unit: 12pt;
      --photo-width: 40mm;
      --label-gap: 3em;
      --side-margin: 3mm;
    }
    .table .letterhead {
      display: flex;
      flex-grow: 0.1;
      align-items: center;
      padding: 0.3em 0;
      text-align: center;
    }
    .table .letterhead > .emblems {
      --emblem-size: 8.4;
      width: var(--photo-width);
      margin-right: 4mm;
    }
    .table .photo {
      margin-left: 4mm;
    }
  `,
};
