import type { DocumentSection } from '../../biodata/document';

const AVERAGE_CHARACTERS_PER_LINE = 60;
const LINES_PER_HEADING = 2;
/** About the height of the photo. */
export const PHOTO_LINE_COUNT = 10;
/** About what one column holds at its largest body size. */
export const FULL_PAGE_LINE_COUNT = 26;

/** Estimates the height of `sections` in lines without a layout, to balance columns and share spare room. */
export function estimateLineCount(sections: DocumentSection[]): number {
  return sections
    .flatMap((section) => section.rows)
    .flatMap((row) => row.value.split('\n'))
    .reduce(
      (lineCount, line) => lineCount + Math.ceil(line.length / AVERAGE_CHARACTERS_PER_LINE),
      sections.length * LINES_PER_HEADING,
    );
}

/** Splits `sections` in two, so that the first part has at least one section and about `lineCount` lines. */
export function splitSections(
  sections: DocumentSection[],
  lineCount: number,
): [DocumentSection[], DocumentSection[]] {
  const distances = sections.map((_, index) =>
    Math.abs(estimateLineCount(sections.slice(0, index + 1)) - lineCount),
  );
  const splitIndex = distances.indexOf(Math.min(...distances)) + 1;
  return [sections.slice(0, splitIndex), sections.slice(splitIndex)];
}
