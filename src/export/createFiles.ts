import { getDesign } from '../designs/catalogue';
import type { OutputFile, Printer } from '../host';
import type { Sheet, SheetInput } from '../sheet/sheet';

const MIME_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  doc: 'application/msword',
};

export type FileFormat = keyof typeof MIME_TYPES;

async function renderFormat(
  format: FileFormat,
  input: SheetInput,
  sheet: Sheet,
  printer: Printer,
): Promise<Uint8Array[]> {
  const { palette } = getDesign(input.designId);
  switch (format) {
    case 'pdf':
      return [await printer.createPdf(sheet, input)];
    case 'jpg':
      return sheet.renderJpegs(input);
    case 'docx': {
      const { createDocx } = await import('./word/docx');
      return [await createDocx(input.content, palette)];
    }
    case 'doc': {
      const { createHtmlDoc } = await import('./word/htmlDoc');
      return [createHtmlDoc(input.content, palette)];
    }
  }
}

/** Resolves to one file, or for JPG to one numbered file a page. */
export async function createFiles(
  format: FileFormat,
  baseName: string,
  input: SheetInput,
  sheet: Sheet,
  printer: Printer,
): Promise<OutputFile[]> {
  const contents = await renderFormat(format, input, sheet, printer);
  return contents.map((bytes, index) => {
    const pageSuffix = contents.length > 1 ? ` ${index + 1}` : '';
    return { name: `${baseName}${pageSuffix}.${format}`, mimeType: MIME_TYPES[format], bytes };
  });
}
