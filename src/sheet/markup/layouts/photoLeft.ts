import { css } from '../css';
import { splitContactFooter } from '../footer';
import { renderMasthead, renderName } from '../header';
import { renderBox } from '../html';
import { PHOTO_LINE_COUNT, splitSections } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';
import { splitPanelSection } from './panelSection';

const MAX_PANEL_LINE_COUNT = 16;

/** A ruled masthead, then a large photo over the education, with the name and the other rows on its right. */
export const photoLeft: Layout = {
  className: 'photo-left',
  maxBodySizePt: 13.5,
  needsPhoto: true,
  render(content, design) {
    const { body, footerHtml } = splitContactFooter(content.sections, design);
    const [leading, trailing] = splitSections(body, PHOTO_LINE_COUNT);
    const { panel, main } = splitPanelSection(
      trailing,
      content.photo ? ['education'] : [],
      MAX_PANEL_LINE_COUNT,
    );
    const column = renderBox('column', [renderName(content), renderSections(leading, design)]);
    return [
      renderMasthead(content, design),
      renderSplit([renderPhoto(content, design), column], leading),
      renderSplit(
        [
          renderBox('column under-photo', [renderSections(panel, { ...design, rowStyle: 'tiles' })]),
          renderBox('column', [renderSections(main, design)]),
        ],
        main,
      ),
      footerHtml,
    ].join('');
  },
  css: css`
    .page.photo-left {
      --side-margin: 2.5mm;
      --label-gap: 0.3em;
      --max-label-width: 8.2em;
      --name-size: 2.5;
      --photo-width: 60mm;
    }
    .photo-left .masthead,
    .photo-left .centered-header {
      margin-bottom: 1em;
    }
    .photo-left .photo {
      align-self: center;
      margin: 0.4em 8mm 0 0;
    }
    .photo-left .under-photo {
      --tile-width: 100%;
      flex: 0 0 var(--photo-width);
      margin-right: 8mm;
    }
    .photo-left .under-photo .section {
      flex-grow: 0.6;
    }
    .photo-left[lang='en'] .heading {
      font-size: 1.06em;
    }
    .photo-left .name + .section {
      padding-top: 0.35em;
    }
    .photo-left .column:only-child .name {
      text-align: center;
    }
  `,
};
