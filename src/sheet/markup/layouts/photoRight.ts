import { css } from '../css';
import { splitContactFooter } from '../footer';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { PHOTO_LINE_COUNT, splitSections } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';

/** The classic wedding card: a centred header and name, and the photo to the right of the first rows. */
export const photoRight: Layout = {
  className: 'photo-right',
  maxBodySizePt: 14,
  render(content, design) {
    const { body, footerHtml } = splitContactFooter(content.sections, design);
    const [leading, trailing] = splitSections(body, PHOTO_LINE_COUNT);
    return [
      renderCenteredHeader(content, design),
      renderName(content),
      renderSplit(
        [renderBox('column', [renderSections(leading, design)]), renderPhoto(content, design)],
        leading,
      ),
      renderSections(trailing, design),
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
