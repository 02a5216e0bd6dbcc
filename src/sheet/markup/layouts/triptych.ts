import type { DocumentSection } from '../../../biodata/document';
import type { Design } from '../../../designs/design';
import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { splitContactFooter } from '../footer';
import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderPhoto } from '../photo';
import { renderRows } from '../rows';
import { renderSectionBox } from '../sections';
import type { Layout } from './layout';

const MAX_FLANKING_ROW_COUNT = 14;

function renderFlankedPhoto(section: DocumentSection, photoHtml: string, design: Design): string {
  const flankingRows = section.rows.slice(0, MAX_FLANKING_ROW_COUNT);
  const middleIndex = Math.ceil(flankingRows.length / 2);
  const flanked = renderBox('flanked', [
    renderRows(flankingRows.slice(0, middleIndex), 'tiles'),
    photoHtml,
    renderRows(flankingRows.slice(middleIndex), 'tiles'),
  ]);
  return renderSectionBox(
    section,
    design,
    flanked + renderRows(section.rows.slice(MAX_FLANKING_ROW_COUNT), design.rowStyle),
  );
}

/** A symmetrical page: the photo in the centre with the first section's rows on both sides of it. */
export const triptych: Layout = {
  className: 'triptych',
  maxBodySizePt: 13,
  needsPhoto: true,
  render(content, design) {
    const { body, footerHtml } = splitContactFooter(content.sections, design);
    const [first, ...others] = body;
    const photo = renderPhoto(content, design);
    const bodyHtml =
      first && photo
        ? renderFlankedPhoto(first, photo, design) + renderTwoColumns(others, design)
        : renderTwoColumns(body, design);
    return renderCenteredHeader(content, design) + renderName(content) + bodyHtml + footerHtml;
  },
  css: css`
    .page.triptych {
      --side-margin: 1.5mm;
    }
    .triptych .half .section {
      flex-grow: 0.45;
    }
    .triptych .content > .split {
      flex-grow: 0.1;
    }
    .flanked {
      --tile-width: 100%;
      display: flex;
      flex: 1 0 auto;
      align-items: center;
    }
    .flanked .rows {
      flex: 1;
    }
    .flanked .rows:first-child {
      text-align: right;
    }
    .flanked .photo {
      margin: 0.4em 1.5em 0;
    }
  `,
};
