import type { DocumentSection } from '../../../biodata/document';
import type { SheetContent } from '../../content';
import { css } from '../css';
import { COLUMN_MANDALA_RADIUS_MM, PETAL_EDGE_MM } from '../drawings/layoutOrnaments';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { estimateLineCount } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import { isShortContent, type Layout } from './layout';
import { splitPanelSection } from './panelSection';

const MAX_PANEL_LINE_COUNT = 34;
/** Fewer lines leave the main column half empty, so it keeps the personal details. */
const MIN_MAIN_LINE_COUNT = 11;

function listPanelSectionIds({ sections }: SheetContent): DocumentSection['id'][] {
  const mainLineCount = estimateLineCount(sections.filter(({ id }) => id !== 'personal'));
  return mainLineCount < MIN_MAIN_LINE_COUNT ? ['contact'] : ['personal', 'contact'];
}

/** A deep column down the paper's left edge holds the photo and the personal details. It covers the frame. */
export const sideColumn: Layout = {
  className: 'side-column',
  maxBodySizePt: 14,
  maxShortBodySizePt: 16,
  render(content, design) {
    const { panel, main } = splitPanelSection(
      content.sections,
      listPanelSectionIds(content),
      MAX_PANEL_LINE_COUNT,
    );
    const columns = [
      renderBox('column deep-panel', [
        renderImage('right-edge'),
        renderImage('column-mandala'),
        renderPhoto(content, design),
        renderSections(panel, { ...design, headingStyle: 'underline', rowStyle: 'tiles', bullet: undefined }),
        !content.photo || isShortContent(content) ? renderImage('panel-lotus') : '',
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
      padding: ${COLUMN_MANDALA_RADIUS_MM + 6}mm 6mm 14mm 10.5mm;
      margin: calc(-1 * var(--margin-top)) 10mm calc(-1 * var(--margin-bottom)) calc(-1 * var(--margin-left));
    }
    .side-column .right-edge {
      position: absolute;
      top: 0;
      left: calc(100% - 1px);
      width: ${PETAL_EDGE_MM}mm;
      height: 841pt;
    }
    .column-mandala {
      position: absolute;
      top: 0;
      left: calc(50% - ${COLUMN_MANDALA_RADIUS_MM}mm);
      width: ${2 * COLUMN_MANDALA_RADIUS_MM}mm;
      height: ${COLUMN_MANDALA_RADIUS_MM}mm;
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
      padding-top: 3mm;
    }
    .side-column .name {
      margin-top: 0.25em;
      text-align: center;
    }
    .side-column .section {
      flex-grow: calc(var(--weight) / 24);
    }
    .side-column .main .name,
    .side-column .main .section {
      margin-bottom: auto;
    }
  `,
};
