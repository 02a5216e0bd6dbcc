import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { renderPhoto } from '../photo';
import { renderTwoColumns } from '../sections';
import type { Layout } from './layout';

/** The photo in the centre between two gold sprays, the name under it, and two columns of rows. */
export const medallion: Layout = {
  className: 'medallion',
  maxBodySizePt: 13,
  render(content, design) {
    const photo = renderPhoto(content, design);
    return [
      renderCenteredHeader(content, photo ? { ...design, divider: undefined } : design),
      photo &&
        renderBox('portrait', [
          renderImage('left-spray', 'spray'),
          photo,
          renderImage('right-spray', 'spray'),
        ]),
      renderName(content),
      renderTwoColumns(content.sections, design),
    ].join('');
  },
  css: /* CSS */ `
.page.medallion { --side-margin: 1.5mm; --emblem-size: 5.8; }
.medallion .portrait { --photo-width: calc(var(--unit) * 10.6); display: flex; justify-content: center; align-items: center; margin-top: 0.4em; }
.medallion .spray { width: 40mm; height: calc(40mm * 12 / 46); margin: 0 2mm; }
`,
};
