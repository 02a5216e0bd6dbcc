import { css } from '../css';
import { renderFooter } from '../footer';
import { renderCenteredHeader, renderName } from '../header';
import { renderImage } from '../images';
import { renderPhoto } from '../photo';
import type { Layout } from './layout';

/** The front of a card, for a biodata that is little more than a name: everything large and centred. */
export const cover: Layout = {
  className: 'cover',
  maxBodySizePt: 16,
  render: (content, design) =>
    [
      renderCenteredHeader(content, design),
      renderPhoto(content, design),
      renderName(content),
      renderFooter(content.sections, design),
      content.photo ? '' : renderImage('panel-lotus'),
    ].join(''),
  css: css`
    .page.cover {
      --unit: calc(var(--body-size) * 1.15);
      --photo-width: calc(var(--unit) * 10);
      --emblem-size: 7;
      --name-size: 2.1;
    }
    .cover .sprays {
      --spray-width: 24mm;
    }
    .cover .centered-header + .name {
      --name-size: 2.7;
      margin: 22mm 0 8mm;
    }
    .cover .panel-lotus {
      width: 75mm;
      height: 24mm;
      margin: 12mm auto 0;
    }
    .cover .photo {
      margin: 1.2em auto 0.4em;
    }
  `,
};
