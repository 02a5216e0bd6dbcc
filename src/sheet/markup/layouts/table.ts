import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import type { Layout } from './layout';

/** A letterhead with the photo beside it, over sections of the full width. Made for the `ruled` row style. */
export const table: Layout = {
  className: 'table',
  maxBodySizePt: 15,
  render(content, design) {
    const identity = renderBox('column', [renderCenteredHeader(content, design), renderName(content)]);
    return (
      renderBox('letterhead', [identity, renderPhoto(content, design)]) +
      renderSections(content.sections, design)
    );
  },
  css: /* CSS */ `
.table .letterhead { --photo-width: 43mm; display: flex; align-items: center; text-align: center; }
.table .photo { margin-left: 1.2em; }
`,
};
