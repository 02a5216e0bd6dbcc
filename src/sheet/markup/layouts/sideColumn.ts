import { css } from '../css';
import { PETAL_EDGE_MM } from '../drawings/layoutOrnaments';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';
import { splitPanelSection } from './panelSection';

const MAX_PANEL_LINE_COUNT = 34;

/** A deep column down the paper's left edge holds the photo and the personal details. It covers the frame. */
export const sideColumn: Layout = {
  className: 'side-column',
  maxBodySizePt: 14,
  render(content, design) {
    const { panel, main } = splitPanelSection(
      content.sections,
      ['personal', 'contact'],
      MAX_PANEL_LINE_COUNT,
    );
    const columns = [
      renderBox('column deep-panel', [
        renderImage('right-edge'),
        renderPhoto(content, design),
        renderSections(panel, { ...design, headingStyle: 'underline', rowStyle: 'tiles', bullet: undefined }),
        renderImage('panel-lotus'),
      ]),
      renderBox('column main aligns-labels', [
        renderCenteredHeader(content, design),
        renderName(content),
        renderSections(main, design),
      ]),
    ];
    return renderSplit(columns, content.sections);
  },
  css: css`
    .page.side-column {
      --side-margin: 0mm;
    }
    .side-column .content > .split {
      flex-grow: 1;
    }
    .side-column .deep-panel {
      --tile-width: 100%;
      --photo-width: 46mm;
      flex: none;
      width: 71mm;
      padding: var(--margin-top) 6mm var(--margin-bottom) 10.5mm;
      margin: calc(-1 * var(--margin-top)) 10mm calc(-1 * var(--margin-bottom)) calc(-1 * var(--margin-left));
    }
    .side-column .right-edge {
      position: absolute;
      top: 0;
      left: calc(100% - 1px);
      width: ${PETAL_EDGE_MM}mm;
      height: 841pt;
    }
    .side-column .photo {
      align-self: center;
      margin: 0 4.5mm 0.3em 0;
    }
    .side-column .panel-lotus {
      width: 50mm;
      height: 16mm;
      margin-top: auto;
    }
    .side-column .main {
      --max-label-width: 8.2em;
      --label-gap: 0em;
      --name-size: 2.25;
      justify-content: center;
    }
    .side-column .name {
      margin-top: 0.25em;
      text-align: center;
    }
    .side-column .section {
      flex-grow: calc(var(--weight) / 24);
    }
    .side-column .deep-panel .section {
      flex-grow: calc(var(--weight) / 36);
    }
  `,
};
