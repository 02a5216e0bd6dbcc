import { renderCenteredHeader, renderName } from '../header';
import { renderBox } from '../html';
import { splitSections } from '../lineCount';
import { renderPhoto } from '../photo';
import { renderSections, renderSplit } from '../sections';
import type { Layout } from './layout';

/** A large photo on the left, with the name and the first rows beside it. */
export const photoLeft: Layout = {
  maxBodySizePt: 15,
  render(content, design) {
    const [leading, trailing] = splitSections(content.sections, 9);
    const column = renderBox('column', [renderName(content), renderSections(leading, design)]);
    return [
      renderCenteredHeader(content, design),
      renderSplit([renderPhoto(content), column], leading),
      renderSections(trailing, design),
    ].join('');
  },
  css: /* CSS */ `
.layout-photo-left .photo { margin: 0.6em 1.6em 0 0; }
`,
};
