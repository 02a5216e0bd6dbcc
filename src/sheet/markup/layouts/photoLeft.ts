import { renderTwoColumns } from '../columns';
import { splitContactFooter } from '../footer';
import { renderInlineHeader, renderName } from '../header';
import { renderBox } from '../html';
import { PHOTO_LINE_COUNT, splitSections } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';

/** A ruled masthead, then a large photo with the name and first rows on its right, and two columns below. */
export const photoLeft: Layout = {
  className: 'photo-left',
  maxBodySizePt: 13.5,
  render(content, design) {
    const { body, footerHtml } = splitContactFooter(content.sections, design);
    const [leading, trailing] = splitSections(body, PHOTO_LINE_COUNT);
    const column = renderBox('column aligns-labels', [renderName(content), renderSections(leading, design)]);
    return [
      renderInlineHeader(content),
      renderSplit([renderPhoto(content, design), column], leading),
      renderTwoColumns(trailing, design),
      footerHtml,
    ].join('');
  },
  css: /* CSS */ `
.page.photo-left { --side-margin: 2.5mm; --label-gap: 0.3em; --name-size: 2.5; }
.photo-left .inline-header {
  --title-size: 1.6; justify-content: center; margin-bottom: 0.8em; padding-bottom: 0.7em;
  border-bottom: 1px solid var(--accent); text-align: center;
}
.photo-left .photo { --photo-width: 60mm; align-self: center; margin: 0.4em 8mm 0 0; }
.photo-left .name + .section { padding-top: 0.2em; }
.photo-left .column:only-child .name { text-align: center; }
`,
};
