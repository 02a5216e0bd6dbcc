import { toBytes } from 'pdfkit/output';
import { getDocumentTitle, type DocumentInfo } from '../../src/sheet/documentTitle';
import { SVG_URI_PREFIX } from '../../src/sheet/page/drawing/parseSvg';
import {
  listWords,
  PAGE_HEIGHT_PX,
  PAGE_WIDTH_PX,
  type Rect,
  type Scene,
  type SceneItem,
} from '../../src/sheet/scene';
import { drawWord } from './drawWord';
import { loadPdfFont } from './loadPdfFont';
import { createDocument, drawForm, registerFont, type Form, type Pdf } from './pdfkitInternals';
import { recordSvg } from './recordSvg';

type ImagePainter = (rect: Rect) => void;

/** The image is stored once, however often the returned function is called. */
function createImagePainter(pdf: Pdf, uri: string): ImagePainter {
  if (!uri.startsWith(SVG_URI_PREFIX))
    return ({ x, y, width, height }) => pdf.image(uri, x, y, { width, height });
  let form: Form | undefined;
  return ({ x, y, width, height }) => {
    form ??= recordSvg(pdf, uri);
    pdf.transform(width, 0, 0, height, x, y);
    drawForm(pdf, form);
  };
}

function setFillColor(pdf: Pdf, cssColor: string): void {
  const [red = 0, green = 0, blue = 0, alpha] = Array.from(cssColor.match(/[\d.]+/g) ?? [], Number);
  pdf.fillColor([red, green, blue], alpha);
}

function drawItem(pdf: Pdf, item: SceneItem<number>, imagePainters: ImagePainter[]): void {
  pdf.save();
  if (item.kind !== 'word' && item.clipPath) pdf.path(item.clipPath).clip();
  if (item.kind !== 'image') setFillColor(pdf, item.color);
  switch (item.kind) {
    case 'word':
      drawWord(pdf.font(item.faceId), item);
      break;
    case 'shape':
      pdf.path(item.path).fill('even-odd');
      break;
    case 'image':
      imagePainters[item.source]?.(item.rect);
  }
  pdf.restore();
}

export async function writePdf(scene: Scene, content: DocumentInfo): Promise<Uint8Array> {
  const pdf = createDocument(getDocumentTitle(content), content.language);
  const faceIds = new Set(listWords(scene).map((word) => word.faceId));
  for (const faceId of faceIds) registerFont(pdf, faceId, await loadPdfFont(faceId, content.language));
  const imagePainters = scene.imageUris.map((uri) => createImagePainter(pdf, uri));

  for (const items of scene.pages) {
    pdf.addPage().scale(pdf.page.width / PAGE_WIDTH_PX, pdf.page.height / PAGE_HEIGHT_PX);
    for (const item of items) drawItem(pdf, item, imagePainters);
  }
  pdf.end();
  return toBytes(pdf);
}
