import type { DocumentSection } from '../../biodata/document';
import type { Design } from '../../designs/design';
import { renderBox } from './html';
import { PHOTO_LINE_COUNT, splitSections } from './lineCount';
import { renderSections, renderSplit } from './sections';

/** Returns `sections` in one column, with `photoHtml` to the right of the first rows. */
export function renderSectionsWithPhoto(
  sections: DocumentSection[],
  design: Design,
  photoHtml: string,
): string {
  const [leading, trailing] = splitSections(sections, PHOTO_LINE_COUNT);
  return (
    renderSplit([renderBox('column', [renderSections(leading, design)]), photoHtml], leading) +
    renderSections(trailing, design)
  );
}
