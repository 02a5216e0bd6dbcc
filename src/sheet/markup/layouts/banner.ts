import { renderTwoColumns } from '../columns';
import { PETAL_EDGE_MM } from '../drawings/layoutOrnaments';
import { renderInlineHeader, renderName } from '../header';
import { renderBox } from '../html';
import { renderImage } from '../images';
import { renderPhoto } from '../photo';
import { renderSections } from '../sections';
import type { Layout } from './layout';

/** A deep banner across the paper's top edge holds the header, the name and the photo. It covers the frame. */
export const banner: Layout = {
  className: 'banner',
  maxBodySizePt: 14,
  render(content, design) {
    const renderBody = design.rowStyle === 'tiles' ? renderSections : renderTwoColumns;
    const identity = renderBox('column', [renderInlineHeader(content), renderName(content)]);
    return (
      renderBox('deep-panel', [renderImage('bottom-edge'), identity, renderPhoto(content, design)]) +
      renderBody(content.sections, design)
    );
  },
  css: /* CSS */ `
.banner .content { justify-content: flex-start; }
.banner .deep-panel {
  --photo-width: 43mm; --name-size: 2.9;
  display: flex; flex-grow: 0.2; align-items: center;
  margin: calc(-1 * var(--margin-top)) calc(-1 * var(--margin-right)) ${PETAL_EDGE_MM}mm calc(-1 * var(--margin-left));
  padding: 11mm var(--margin-right) 7mm var(--margin-left);
}
.banner .bottom-edge { position: absolute; top: calc(100% - 1px); left: 0; width: 100%; height: ${PETAL_EDGE_MM}mm; }
.banner .name { color: var(--paper); }
.banner .inline-header + .name { margin-top: calc(var(--unit) * 1.4); }
.banner .photo { margin-left: 1.2em; }
`,
};
