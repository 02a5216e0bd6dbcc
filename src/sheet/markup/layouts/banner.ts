import type { Design } from '../../../designs/design';
import type { SheetContent } from '../../content';
import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { BANNER_VINE_MM, PETAL_EDGE_MM } from '../drawings/layoutOrnaments';
import { splitContactFooter } from '../footer';
import { renderInlineHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { renderLetterhead } from '../letterhead';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import { isShortContent, type Layout } from './layout';

function renderBody(content: SheetContent, design: Design): string {
  const { sections } = content;
  if (design.rowStyle !== 'tiles' && !isShortContent(content)) return renderTwoColumns(sections, design);
  const { body, footerHtml } = splitContactFooter(sections, design);
  return renderSections(body, design) + footerHtml;
}

/** A deep banner across the paper's top edge holds the header, the name and the photo. It covers the frame. */
export const banner: Layout = {
  className: 'banner',
  maxBodySizePt: 14,
  render(content, design) {
    const identity = renderBox('column', [
      renderInlineHeader(content),
      renderName(content),
      renderImage('right-spray', 'spray'),
    ]);
    return (
      renderBox('deep-panel', [
        renderImage('banner-vine'),
        renderImage('bottom-edge'),
        renderLetterhead([identity, renderPhoto(content, design)]),
      ]) + renderBody(content, design)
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
      --photo-width: 41mm;
      --name-size: 2.9;
      display: flex;
      flex-direction: column;
      flex-grow: 0.1;
      justify-content: center;
      margin: calc(-1 * var(--margin-top)) calc(-1 * var(--margin-right)) ${PETAL_EDGE_MM}mm
        calc(-1 * var(--margin-left));
      padding: ${BANNER_VINE_MM + 4}mm var(--margin-right) 7mm var(--margin-left);
    }
    .banner-vine {
      position: absolute;
      top: 0;
      left: 0;
      width: 100%;
      height: ${BANNER_VINE_MM}mm;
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
