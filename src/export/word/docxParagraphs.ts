import { AlignmentType, BorderStyle, ImageRun, LineRuleType, Paragraph, TextRun } from 'docx';
import { toUint8Array } from 'js-base64';
import type { Palette } from '../../designs/frame';
import { getDocxStyleId } from './docxStyles';
import { toEighthPoints, toTwips } from './docxUnits';
import { EMBLEM_SEPARATOR, type FramedPhoto, type SizedPicture } from './layout';
import { PHOTO_BORDER_WIDTH, PHOTO_PADDING, toPixels } from './page';
import type { TextStyleId } from './textStyles';

// Drawing ids must be unique in a document, and the library gives every drawing the id 1.
const PHOTO_DRAWING_ID = 1;
const FIRST_EMBLEM_DRAWING_ID = 2;

function createImageRun(picture: SizedPicture, id: number): ImageRun {
  const [, base64 = ''] = picture.dataUri.split(',');
  return new ImageRun({
    type: 'jpg',
    data: toUint8Array(base64),
    transformation: { width: toPixels(picture.width), height: toPixels(picture.height) },
    altText: { id: String(id), name: `Picture ${id}` },
  });
}

export function createTextParagraph(text: string, styleId: TextStyleId): Paragraph {
  const children = text
    .split('\n')
    .map((line, index) => new TextRun({ text: line, break: index > 0 ? 1 : 0 }));
  return new Paragraph({ style: getDocxStyleId(styleId), children });
}

export function createEmblemParagraph(emblems: SizedPicture[]): Paragraph {
  const children = emblems.flatMap((emblem, index) => {
    const image = createImageRun(emblem, FIRST_EMBLEM_DRAWING_ID + index);
    return index > 0 ? [new TextRun(EMBLEM_SEPARATOR), image] : [image];
  });
  return new Paragraph({ alignment: AlignmentType.CENTER, children });
}

export function createPhotoParagraph(photo: FramedPhoto, palette: Palette): Paragraph {
  const border = {
    style: BorderStyle.SINGLE,
    size: toEighthPoints(PHOTO_BORDER_WIDTH),
    space: PHOTO_PADDING,
    color: palette.accent,
  };
  return new Paragraph({
    style: getDocxStyleId('photo'),
    border: { top: border, left: border, bottom: border, right: border },
    spacing: { before: toTwips(photo.spaceBefore) },
    indent: { left: toTwips(photo.leftIndent), right: toTwips(photo.rightIndent) },
    children: [createImageRun(photo, PHOTO_DRAWING_ID)],
  });
}

/** Word requires a paragraph after a table. This one is too low to start a blank page. */
export function createFinalParagraph(): Paragraph {
  return new Paragraph({ spacing: { line: toTwips(1), lineRule: LineRuleType.EXACT } });
}
