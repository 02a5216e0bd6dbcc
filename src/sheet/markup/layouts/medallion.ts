import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { renderCenteredHeader, renderName } from '../header';
import { renderPhoto } from '../photo';
import { renderBetweenSprays } from '../sprays';
import type { Layout } from './layout';

/** The photo in the centre between two gold sprays, the name under it, and two columns of rows. */
export const medallion: Layout = {
  className: 'medallion',
  maxBodySizePt: 13,
  needsPhoto: true,
  render(content, design) {
    const photo = renderPhoto(content, design);
    return [
      renderCenteredHeader(content, photo ? { ...design, divider: undefined } : design),
      renderBetweenSprays(photo),
      renderName(content),
      renderTwoColumns(content.sections, design),
    ].join('');
  },
  css: css`
    .page.medallion {
      --side-margin: 1.5mm;
      --emblem-size: 5.8;
    }
    .medallion .photo {
      --photo-width: calc(var(--unit) * 10.6);
      margin: 0.4em 0 0.3em;
    }
  `,
};
