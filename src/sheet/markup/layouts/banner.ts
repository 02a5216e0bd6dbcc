import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { PETAL_EDGE_MM } from '../drawings/layoutOrnaments';
import { renderInlineHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import type { Layout } from './layout';

/** A deep banner across the paper's top edge holds the header, the name and the photo. It covers the frame. */
export const banner: Layout = {
  className: 'banner',
  maxBodySizePt: 13.5,
  render(content, design) {
    const renderBody = design.rowStyle === 'tiles' ? renderSections : renderTwoColumns;
    const identity = renderBox('column', [
      renderInlineHeader(content),
      renderName(content),
      renderImage('right-spray', 'spray'),
    ]);
    return (
      renderBox('deep-panel', [renderImage('bottom-edge'), identity, renderPhoto(content, design)]) +
      renderBody(content.sections, design)
    );
  },
  css: css`
    .page.banner {
      --side-margin: 2.5mm;
    }
    .banner .content {
      justify-content: flex-start;
    }
    .banner .content > .split {
      flex-grow: calc(var(--weight) / 22);
    }
    .banner .deep-panel {
      --photo-width: 43mm;
      --name-size: 2.9;
      display: flex;
      flex-grow: 0.2;
      align-items: center;
      margin: calc(-1 * var(--margin-top)) calc(-1 * var(--margin-right)) ${PETAL_EDGE_MM}mm
        calc(-1 * var(--margin-left));
      padding: 11mm var(--margin-right) 7mm var(--margin-left);
    }
    .banner .bottom-edge {
      position: absolute;
      top: calc(100% - 1px);
      left: 0;
      width: 100%;
      height: ${PETAL_EDGE_MM}mm;
    }
    .banner .name {
      color: var(--paper);
    }
    .banner .inline-header + .name {
      margin-top: calc(var(--unit) * 0.8);
    }
    .banner .spray {
      --spray-width: 44mm;
      margin: 0 0 -3mm -1mm;
    }
    .banner .photo {
      margin-left: 1.2em;
    }
  `,
};
