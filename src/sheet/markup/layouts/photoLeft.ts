import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { PHOTO_LINE_COUNT, splitSections } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';

/** A large photo on the left, with the name and the first rows beside it. */
export const photoLeft: Layout = {
  className: 'photo-left',
  maxBodySizePt: 14,
  render(content, design) {
    const header = renderCenteredHeader(content, design);
    if (!content.photo) return header + renderName(content) + renderSections(content.sections, design);
    const [leading, trailing] = splitSections(content.sections, PHOTO_LINE_COUNT);
    const column = renderBox('column aligns-labels', [renderName(content), renderSections(leading, design)]);
    return (
      header + renderSplit([renderPhoto(content, design), column], leading) + renderSections(trailing, design)
    );
  },
  css: /* CSS */ `
.photo-left .split { margin-top: 0.6em; }
.photo-left .photo { --photo-width: 50mm; align-self: center; margin: 0.4em 7mm 0 0; }
.photo-left .column .name { --name-size: 2.25; margin-bottom: -0.2em; }
`,
};
