import {
  BorderStyle,
  Document,
  Packer,
  PageBorderOffsetFrom,
  type FileChild,
  type ISectionPropertiesOptions,
} from 'docx';
import type { Palette } from '../../designs/frame';
import type { SheetContent } from '../../sheet/content';
import {
  createEmblemParagraph,
  createFinalParagraph,
  createPhotoParagraph,
  createTextParagraph,
} from './docxParagraphs';
import { createDocxStyles } from './docxStyles';
import { createTable } from './docxTable';
import { toEighthPoints, toTwips } from './docxUnits';
import { fitLayout } from './fit';
import type { WordLayout } from './layout';
import {
  HORIZONTAL_MARGIN,
  PAGE_BORDER_OFFSET,
  PAGE_BORDER_WIDTH,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  VERTICAL_MARGIN,
} from './page';

/** Replaces the library's part, which holds an author and timestamps. */
const EMPTY_CORE_PROPERTIES = {
  path: 'docProps/core.xml',
  data:
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>' +
    '<cp:coreProperties xmlns:cp="http://schemas.openxmlformats.org/package/2006/metadata/core-properties"/>',
};

function createPageProperties(palette: Palette): ISectionPropertiesOptions['page'] {
  const border = {
    style: BorderStyle.DOUBLE,
    size: toEighthPoints(PAGE_BORDER_WIDTH),
    color: palette.primary,
    space: PAGE_BORDER_OFFSET,
  };
  const vertical = toTwips(VERTICAL_MARGIN);
  const horizontal = toTwips(HORIZONTAL_MARGIN);
  return {
    size: { width: toTwips(PAGE_WIDTH), height: toTwips(PAGE_HEIGHT) },
    margin: { top: vertical, right: horizontal, bottom: vertical, left: horizontal, header: 0, footer: 0 },
    borders: {
      pageBorders: { offsetFrom: PageBorderOffsetFrom.PAGE },
      pageBorderTop: border,
      pageBorderRight: border,
      pageBorderBottom: border,
      pageBorderLeft: border,
    },
  };
}

function createBody(layout: WordLayout, palette: Palette): FileChild[] {
  const { emblems, headlines, rows, photo } = layout;
  const body: FileChild[] = [];
  if (emblems.length > 0) body.push(createEmblemParagraph(emblems));
  body.push(...headlines.map(({ text, styleId }) => createTextParagraph(text, styleId)));
  if (rows.length > 0) body.push(createTable(layout, palette), createFinalParagraph());
  else if (photo) body.push(createPhotoParagraph(photo, palette));
  return body;
}

/** Returns `content` as an editable A4 `.docx` file in the colours of `palette`. */
export function createDocx(content: SheetContent, palette: Palette): Promise<Uint8Array> {
  const layout = fitLayout(content, 'docx');
  const document = new Document({
    styles: createDocxStyles(layout.styles, palette, content.language),
    sections: [
      { properties: { page: createPageProperties(palette) }, children: createBody(layout, palette) },
    ],
  });
  return Packer.pack(document, 'uint8array', false, [EMPTY_CORE_PROPERTIES]);
}
