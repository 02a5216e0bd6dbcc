import type { Picture, SheetContent } from '../../sheet/content';
import { PHOTO_BORDER_WIDTH, PHOTO_PADDING, TEXT_WIDTH } from './page';
import { estimateParagraphHeight, estimateTextWidth } from './textMetrics';
import { createTextStyles, HEADLINE_IDS, type TextStyleId, type TextStyles } from './textStyles';

export interface SizedPicture {
  dataUri: string;
  width: number;
  height: number;
}

/** A picture in a bordered paragraph that the indents narrow to the picture's width. */
export interface FramedPhoto extends SizedPicture {
  leftIndent: number;
  rightIndent: number;
  spaceBefore: number;
  /** Includes the frame and the space above it. */
  blockHeight: number;
}

export type LayoutRow =
  { kind: 'heading'; heading: string } | { kind: 'field'; label: string; value: string };

/** What both Word formats draw: centred emblems and headlines, then the rows of all sections. */
export interface WordLayout {
  styles: TextStyles;
  emblems: SizedPicture[];
  headlines: { styleId: TextStyleId; text: string }[];
  rows: LayoutRow[];
  /** Fills the last column of the first `photoRowCount` rows. Without rows it is centred on the page. */
  photo: FramedPhoto | null;
  photoRowCount: number;
  /** A row below the photo extends over the photo column, whose width is 0 without a photo. */
  columnWidths: { label: number; colon: number; value: number; photo: number };
}

/** Between two emblems: two em spaces. */
export const EMBLEM_SEPARATOR = '\u2003\u2003';

// Multiples of the body size, so that pictures shrink with the text.
const EMBLEM_HEIGHT_EM = 6.5;
const PHOTO_WIDTH_EM = 11;
const PHOTO_ONLY_WIDTH_EM = 20;
const MIN_LABEL_WIDTH_EM = 7;
const MAX_LABEL_WIDTH_EM = 12;
const COLON_WIDTH_EM = 1.5;

const MAX_EMBLEM_WIDTH = 0.8 * TEXT_WIDTH;
const PHOTO_FRAME_WIDTH = PHOTO_PADDING + PHOTO_BORDER_WIDTH;
/** The width of the photo column beyond the photo's own. */
const PHOTO_GUTTER = 20;

function scaleToFit({ dataUri, aspectRatio }: Picture, maxWidth: number, maxHeight: number): SizedPicture {
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return { dataUri, width, height: width / aspectRatio };
}

function listRows({ sections }: SheetContent): LayoutRow[] {
  return sections.flatMap(({ heading, rows }): LayoutRow[] => [
    { kind: 'heading', heading },
    ...rows.map(({ label, value }): LayoutRow => ({ kind: 'field', label, value })),
  ]);
}

function calculateColumnWidths(
  rows: LayoutRow[],
  styles: TextStyles,
  photo: FramedPhoto | null,
): WordLayout['columnWidths'] {
  const bodySize = styles.value.fontSize;
  const labelWidths = rows.map((row) =>
    row.kind === 'field' ? estimateTextWidth(row.label, styles.label) : 0,
  );
  const widestLabel = Math.max(MIN_LABEL_WIDTH_EM * bodySize, ...labelWidths);
  const label = Math.ceil(Math.min(widestLabel, MAX_LABEL_WIDTH_EM * bodySize)) + styles.label.indent;
  const colon = Math.ceil(COLON_WIDTH_EM * bodySize);
  const photoWidth = photo ? photo.width + PHOTO_GUTTER : 0;
  return { label, colon, value: TEXT_WIDTH - label - colon - photoWidth, photo: photoWidth };
}

function createFramedPhoto(picture: Picture, styles: TextStyles, isBesideRows: boolean): FramedPhoto {
  const width = styles.value.fontSize * (isBesideRows ? PHOTO_WIDTH_EM : PHOTO_ONLY_WIDTH_EM);
  const photo = scaleToFit(picture, width, Infinity);
  const centeringIndent = (TEXT_WIDTH - width) / 2;
  // The frame's top is level with the first heading.
  const { spaceBefore } = styles.heading;
  return {
    ...photo,
    leftIndent: isBesideRows ? PHOTO_GUTTER - PHOTO_FRAME_WIDTH : centeringIndent,
    rightIndent: isBesideRows ? PHOTO_FRAME_WIDTH : centeringIndent,
    spaceBefore,
    blockHeight: spaceBefore + photo.height + 2 * PHOTO_FRAME_WIDTH,
  };
}

/** Assumes that no text wraps, so that in any font the rows reach the photo's bottom and leave no gap. */
function countPhotoRows(rows: LayoutRow[], photo: FramedPhoto, styles: TextStyles): number {
  let remainingHeight = photo.blockHeight;
  for (const [index, row] of rows.entries()) {
    if (remainingHeight <= 0) return index;
    remainingHeight -=
      row.kind === 'heading'
        ? estimateParagraphHeight(row.heading, styles.heading, Infinity)
        : estimateParagraphHeight(row.value, styles.value, Infinity);
  }
  return rows.length;
}

export function createLayout(content: SheetContent, bodySize: number, rowGap: number): WordLayout {
  const styles = createTextStyles(bodySize, rowGap);
  const rows = listRows(content);
  const photo = content.photo && createFramedPhoto(content.photo, styles, rows.length > 0);
  return {
    styles,
    emblems: content.emblems.map((emblem) =>
      scaleToFit(emblem, MAX_EMBLEM_WIDTH, EMBLEM_HEIGHT_EM * bodySize),
    ),
    headlines: HEADLINE_IDS.map((styleId) => ({ styleId, text: content[styleId] })).filter(
      ({ text }) => text !== '',
    ),
    rows,
    photo,
    photoRowCount: photo ? countPhotoRows(rows, photo, styles) : 0,
    columnWidths: calculateColumnWidths(rows, styles, photo),
  };
}
