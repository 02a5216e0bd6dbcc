import { renderTwoColumns } from '../columns';
import { css } from '../css';
import { renderCenteredHeader, renderName } from '../header';
import { renderPhoto } from '../photo';
import type { Layout } from './layout';

/** An open book: two columns with a rule between them, one of them headed by the photo. */
export const twoColumns: Layout = {
  className: 'two-columns',
  maxBodySizePt: 13,
  maxShortBodySizePt: 14,
  needsPhoto: true,
  render(content, design) {
    return (
      renderCenteredHeader(content, design) +
      renderName(content) +
      renderTwoColumns(content.sections, design, renderPhoto(content, design))
    );
  },
  css: css`
    .page.two-columns {
      --side-margin: 1.5mm;
    }
    .two-columns .split {
      margin-top: 0.6em;
    }
    .two-columns .half:not(.has-photo) {
      flex-grow: 1.16;
    }
    .two-columns .half + .half {
      margin-left: 1.1em;
      padding-left: 1.1em;
      border-left: 1px solid var(--pale-accent);
    }
    .two-columns .section:first-child {
      padding-top: 0;
    }
    .two-columns .photo {
      --photo-width: min(var(--unit) * 13, 56mm);
      margin: 0.2em auto;
    }
  `,
};
