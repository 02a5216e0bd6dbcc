import { css } from '../css';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';
import { splitPanelSection } from './panelSection';

const MAX_PANEL_LINE_COUNT = 20;

/** A centred header over the rows, with the photo and the contact details on a tinted panel to their right. */
export const sidePanel: Layout = {
  className: 'side-panel',
  maxBodySizePt: 13.5,
  needsPhoto: true,
  render(content, design) {
    const { panel, main } = splitPanelSection(content.sections, ['contact'], MAX_PANEL_LINE_COUNT);
    const panelContent =
      renderPhoto(content, design) +
      renderSections(panel, { ...design, headingStyle: 'centered', rowStyle: 'tiles' });
    const columns = [
      renderBox('column aligns-labels', [renderSections(main, design)]),
      panelContent && renderBox('column panel', [panelContent, renderImage('panel-lotus')]),
    ];
    return renderCenteredHeader(content, design) + renderName(content) + renderSplit(columns, main);
  },
  css: css`
    .page.side-panel {
      --side-margin: 1.5mm;
    }
    .side-panel .split {
      --max-label-width: 8.2em;
      --label-gap: 0em;
      margin-top: 0.6em;
    }
    .side-panel .section:first-child {
      padding-top: 0;
    }
    .side-panel .panel {
      --tile-width: 100%;
      --photo-width: 11.2em;
      flex: none;
      width: 15em;
      margin-left: 1.3em;
      padding: 1.3em 0.8em 0.8em;
      border-radius: 0.6em;
      background-color: var(--tint);
      text-align: center;
    }
    .side-panel .photo {
      align-self: center;
      margin-bottom: 0.4em;
    }
    .side-panel .panel .section {
      flex-grow: 0.4;
      margin-top: auto;
    }
    .side-panel .panel-lotus {
      width: 12.5em;
      height: 4em;
      margin: auto auto 0;
    }
  `,
};
