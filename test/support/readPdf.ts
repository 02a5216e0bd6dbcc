// Reads and rasterizes PDFs with pdf.js, in Node.
import { inflateSync } from 'node:zlib';
import {
  getDocument,
  OPS,
  Util,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';

const POINTS_PER_INCH = 72;
const MM_PER_INCH = 25.4;
const MIN_WORD_GAP_EM = 0.1;

export interface PdfImage {
  widthPx: number;
  heightPx: number;
  dpi: number;
}

export interface PdfContent {
  /** Rounded, so A4 is `[210, 297]`. */
  pageSizesMm: [width: number, height: number][];
  /** In typing order, with each run of white space as one space. */
  text: string;
  /** The raster images of all pages, in painting order. */
  images: PdfImage[];
  /** The entries of the Info dictionary, and `XMP` if the file has an XMP packet. */
  metadata: Record<string, unknown>;
}

function toMm(points: number): number {
  return Math.round((points / POINTS_PER_INCH) * MM_PER_INCH);
}

function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  return getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: 0 }).promise;
}

function listPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Returns the inflated Flate streams of a PDF, in file order. */
export function readPdfStreams(bytes: Uint8Array): string[] {
  const streams = Buffer.from(bytes)
    .toString('latin1')
    .matchAll(/\/FlateDecode.*?stream\r?\n(.*?)endstream/gs);
  return Array.from(streams, ([, data = '']) => inflateSync(Buffer.from(data, 'latin1')).toString('latin1'));
}

/** pdf.js ignores `/ActualText`, which holds the characters of conjuncts, so it is read from the streams. */
function listActualTexts(bytes: Uint8Array): string[] {
  const spans = readPdfStreams(bytes)
    .join('')
    .matchAll(/\/ActualText (?:<feff(\w*)>|\((.*?)\) ?>>)/gi);
  return Array.from(
    spans,
    ([, hex = '', literal]) => literal ?? Buffer.from(hex, 'hex').swap16().toString('utf16le'),
  );
}

/** Consumes one of `actualTexts` for each span of `page`. A gap before a text object becomes a space. */
async function readText(page: PDFPageProxy, actualTexts: string[]): Promise<string> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const cursor = { x: 0, y: 0, lineX: 0, scale: 1, fontSize: 1 };
  let text = '';
  let isInSpan = false;
  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    if (operator === OPS.setFont) cursor.fontSize = args[1];
    if (operator === OPS.moveText) cursor.x = cursor.lineX += args[0] * cursor.scale;
    if (operator === OPS.setTextMatrix) {
      const [scale, , , , x, y] = args;
      if (Math.hypot(x - cursor.x, y - cursor.y) > MIN_WORD_GAP_EM * cursor.fontSize * scale) text += ' ';
      Object.assign(cursor, { x, y, lineX: x, scale });
    }
    if (operator === OPS.beginMarkedContentProps) isInSpan = args[0] === 'Span';
    if (operator === OPS.endMarkedContent && isInSpan) {
      text += actualTexts.shift();
      isInSpan = false;
    }
    if (operator === OPS.showText) {
      for (const glyph of args[0] as (number | { unicode: string; width: number })[]) {
        const advance = typeof glyph === 'number' ? -glyph : glyph.width;
        cursor.x += (advance * cursor.fontSize * cursor.scale) / 1000;
        if (typeof glyph !== 'number' && !isInSpan) text += glyph.unicode;
      }
    }
  }
  return text.replace(/\s+/g, ' ').trim();
}

async function readImages(page: PDFPageProxy): Promise<PdfImage[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: PdfImage[] = [];
  const savedMatrices: number[][] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop()!;
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator === OPS.paintImageXObject) {
      const [, widthPx, heightPx] = argsArray[index];
      const [left, , right] = Util.getAxialAlignedBoundingBox([0, 0, 1, 1], matrix);
      images.push({ widthPx, heightPx, dpi: Math.round((widthPx * POINTS_PER_INCH) / (right! - left!)) });
    }
  }
  return images;
}

async function readMetadata(pdf: PDFDocumentProxy): Promise<Record<string, unknown>> {
  const infoKeys = [
    'Title',
    'Author',
    'Subject',
    'Keywords',
    'Creator',
    'Producer',
    'CreationDate',
    'ModDate',
    'Custom',
  ];
  const { info, metadata } = await pdf.getMetadata();
  const entries = Object.entries(info).filter(([key]) => infoKeys.includes(key));
  return { ...Object.fromEntries(entries), ...(metadata ? { XMP: metadata.getRaw() } : {}) };
}

/** Reads a PDF from the browser's printer, or one that Chromium printed. */
export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const pdf = await openPdf(bytes);
  const pages = await listPages(pdf);
  const actualTexts = listActualTexts(bytes);
  const pageTexts: string[] = [];
  for (const page of pages) pageTexts.push(await readText(page, actualTexts));
  const content: PdfContent = {
    pageSizesMm: pages
      .map((page) => page.getViewport({ scale: 1 }))
      .map(({ width, height }) => [toMm(width), toMm(height)]),
    text: pageTexts.join(' '),
    images: (await Promise.all(pages.map(readImages))).flat(),
    metadata: await readMetadata(pdf),
  };
  await pdf.destroy();
  return content;
}

interface CanvasFactory {
  create(width: number, height: number): { context: CanvasRenderingContext2D };
}

/** Resolves to a PNG of one page, with `scale` pixels a point. */
export async function rasterizePdf(bytes: Uint8Array, pageIndex: number, scale: number): Promise<Buffer> {
  const pdf = await openPdf(bytes);
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale });
  const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
  const { context } = (pdf.canvasFactory as CanvasFactory).create(width, height);
  await page.render({ canvasContext: context, viewport }).promise;
  const { data } = context.getImageData(0, 0, width, height);
  await pdf.destroy();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}
