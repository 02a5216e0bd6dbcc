import { css } from '../css';
import { renderMasthead, renderName } from '../header';
import { renderPhoto } from '../photo';
import { renderSectionsWithPhoto } from '../photoSections';
import type { Layout } from './layout';

/** A masthead and the name over a table for each section, the first beside the photo. Best `ruled` or `striped`. */
export const table: Layout = {
  className: 'table',
  maxBodySizePt: 15,
  render: (content, design) =>
    renderMasthead(content, design) +
    renderName(content) +
    renderSectionsWithPhoto(content.sections, design, renderPhoto(content, design)),
  css: css`
    .page.table {
      --photo-width: 54mm;
      --label-gap: 1em;
      --side-margin: 3mm;
    }
    .table .photo {
      align-self: center;
      margin: 1em 0 0 5mm;
    }
  `,
};
