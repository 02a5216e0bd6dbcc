import { AlignmentType, ImageRun, LineRuleType, Paragraph, TextRun, type IImageOptions } from 'docx';
import { toUint8Array } from 'js-base64';
import type { Palette } from '../../designs/frame';
import { toEmus, toTwips } from './docxUnits';
import { EMBLEM_SEPARATOR, type SizedPicture } from './layout';
import { PHOTO_BORDER_WIDTH, toPixels } from './page';
import type { TextStyleId, TextStyles } from './textStyles';

// Drawing ids must be unique in a document, and the library gives every drawing the id 1.
const PHOTO_DRAWING_ID = 1;
const FIRST_EMBLEM_DRAWING_ID = 2;

function createImageRun(picture: SizedPicture, id: number, outline?: IImageOptions['outline']): ImageRun {
  const [, base64 = ''] = picture.dataUri.split(',');
  return new ImageRun({
    type: 'jpg',
    data: toUint8Array(base64),
    transformation: { width: toPixels(picture.width), height: toPixels(picture.height) },
    altText: { id: String(id), name: `Picture ${id}` },
    outline,
  });
}

export function createTextParagraph(text: string, styleId: TextStyleId): Paragraph {
  const children = text
    .split('\n')
    .map((line, index) => new TextRun({ text: line, break: index > 0 ? 1 : 0 }));
  return new Paragraph({ style: styleId, children });
}

export function createEmblemParagraph(emblems: SizedPicture[]): Paragraph {
  const children = emblems.flatMap((emblem, index) => {
    const image = createImageRun(emblem, FIRST_EMBLEM_DRAWING_ID + index);
    return index > 0 ? [new TextRun(EMBLEM_SEPARATOR), image] : [image];
  });
  return new Paragraph({ alignment: AlignmentType.CENTER, children });
}

export function createPhotoParagraph(
  photo: SizedPicture,
  alignment: 'center' | 'right',
  { heading }: TextStyles,
  palette: Palette,
): Paragraph {
  const image = createImageRun(photo, PHOTO_DRAWING_ID, {
    type: 'solidFill',
    solidFillType: 'rgb',
    value: palette.primary.replace('#', ''),
    width: toEmus(PHOTO_BORDER_WIDTH),
  });
  return new Paragraph({ alignment, spacing: { before: toTwips(heading.spaceBefore) }, children: [image] });
}

/** Word requires a paragraph after a table. This one is too low to start a blank page. */
export function createFinalParagraph(): Paragraph {
  return new Paragraph({ spacing: { line: toTwips(1), lineRule: LineRuleType.EXACT } });
}
