import { css } from '../css';
import { splitContactFooter } from '../footer';
import { renderCenteredHeader, renderName } from '../header';
import { renderPhoto } from '../photo';
import { renderSectionsWithPhoto } from '../photoSections';
import type { Layout } from './layout';

/** The classic wedding card: a centred header and name, and the photo to the right of the first rows. */
export const photoRight: Layout = {
  className: 'photo-right',
  maxBodySizePt: 15,
  render(content, design) {
    const { body, footerHtml } = splitContactFooter(content.sections, design);
    return [
      renderCenteredHeader(content, design),
      renderName(content),
      renderSectionsWithPhoto(body, design, renderPhoto(content, design)),
      footerHtml,
    ].join('');
  },
  css: css`
    .photo-right .photo {
      --photo-width: 46mm;
      margin: 1.4em 0 0 0.9em;
    }
  `,
};
