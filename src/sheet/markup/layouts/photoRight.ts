import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { splitSections } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';

/** The classic wedding card: a centred header and name, and the photo to the right of the first rows. */
export const photoRight: Layout = {
  maxBodySizePt: 15,
  render(content, design) {
    const [leading, trailing] = splitSections(content.sections, 10);
    return [
      renderCenteredHeader(content, design),
      renderName(content),
      renderSplit([renderBox('column', [renderSections(leading, design)]), renderPhoto(content)], leading),
      renderSections(trailing, design),
    ].join('');
  },
  css: /* CSS */ `
.layout-photo-right .photo { margin: 1.4em 0 0 1.4em; }
`,
};
