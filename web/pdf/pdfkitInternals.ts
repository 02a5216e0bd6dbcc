// Everything that depends on undocumented members of pdfkit 0.22. Check this file when upgrading pdfkit.
import type { Font } from 'fontkit';
import PDFDocument from 'pdfkit';

/** Starting the compressor takes longer than writing a small motif, and saves few bytes. */
const MIN_COMPRESSED_BYTES = 400;

export type Pdf = PDFKit.PDFDocument;

/** A form XObject: drawing commands that are stored once and can be drawn many times. */
export interface Form {
  id: number;
}

/** In thousandths of the font size. `advanceWidth` is the glyph's own width, before kerning. */
export interface GlyphPosition {
  xAdvance: number;
  xOffset: number;
  yOffset: number;
  advanceWidth: number;
}

interface Reference {
  id: number;
  compress: boolean;
  data: { Filter?: string; Length?: number };
  end(): void;
}

interface Internals {
  _ctm: number[];
  _font: { id: string; ref(): Reference; encode(text: string): [string[], GlyphPosition[]] };
  info: PDFKit.DocumentInfo;
  page: {
    content: Reference;
    resources: Reference;
    fonts: Record<string, Reference>;
    xobjects: Record<string, Form>;
  };
  ref(data: object): Reference;
  registerFont(name: string, font: Font): void;
  endMetadata(): void;
}

function getInternals(pdf: Pdf): Internals {
  return pdf as unknown as Internals;
}

/** Creates an A4 document with no page, whose only metadata is `title`. */
export function createDocument(title: string, language: string): Pdf {
  // An empty `font` skips loading Helvetica.
  const options = { size: 'A4', autoFirstPage: false, font: '', lang: language, objectStreams: true };
  const pdf = new PDFDocument({ ...options, pdfVersion: '1.5' });
  // pdfkit has no option that omits the producer, the creation date and their XMP copy.
  getInternals(pdf).info = { Title: title };
  getInternals(pdf).endMetadata = () => undefined;
  return pdf;
}

function endStream(stream: Reference): void {
  if ((stream.data.Length ?? 0) < MIN_COMPRESSED_BYTES) {
    stream.compress = false;
    delete stream.data.Filter;
  }
  stream.end();
}

/** Redirects what `draw` paints on `pdf` into a new form. */
export function recordForm(pdf: Pdf, draw: () => void): Form {
  const internals = getInternals(pdf);
  const { _ctm: matrix, page } = internals;
  const { content, resources } = page;
  const extent = 10_000;

  page.resources = internals.ref({});
  const form = internals.ref({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [-extent, -extent, extent, extent],
    Resources: page.resources,
  });
  page.content = form;
  // pdfkit positions gradients by this matrix, and a form has its own coordinate space.
  internals._ctm = [1, 0, 0, 1, 0, 0];
  pdf.save();
  draw();
  pdf.restore();
  page.resources.end();
  endStream(form);

  internals._ctm = matrix;
  Object.assign(page, { content, resources });
  return form;
}

export function drawForm(pdf: Pdf, form: Form): void {
  const name = `X${form.id}`;
  getInternals(pdf).page.xobjects[name] = form;
  pdf.addContent(`/${name} Do`);
}

/** pdfkit accepts a fontkit font in place of a file, and shapes text with its `layout`. */
export function registerFont(pdf: Pdf, name: string, font: Font): void {
  getInternals(pdf).registerFont(name, font);
}

/** Adds the glyphs of `text` to the current font's subset, and that font to the current page. */
export function encodeText(
  pdf: Pdf,
  text: string,
): { fontName: string; hexCodes: string[]; positions: GlyphPosition[] } {
  const { _font: font, page } = getInternals(pdf);
  page.fonts[font.id] = font.ref();
  const [hexCodes, positions] = font.encode(text);
  return { fontName: font.id, hexCodes, positions };
}
