import { toBytes } from 'pdfkit/output';
import { getDocumentTitle, type DocumentInfo } from '../../src/sheet/documentTitle';
import type { Drawing } from '../../src/sheet/page/drawing/drawing';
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
import { recordDrawing } from './recordDrawing';

type ImagePainter = (rect: Rect) => void;

/** The image is stored once, however often the returned function is called. */
function createImagePainter(pdf: Pdf, image: Drawing | string): ImagePainter {
  if (typeof image === 'string')
    return ({ x, y, width, height }) => pdf.image(image, x, y, { width, height });
  let form: Form | undefined;
  return ({ x, y, width, height }) => {
    form ??= recordDrawing(pdf, image);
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
  await Promise.all(
    Array.from(faceIds, async (faceId) =>
      registerFont(pdf, faceId, await loadPdfFont(faceId, content.language)),
    ),
  );
  const imagePainters = scene.images.map((image) => createImagePainter(pdf, image));

  for (const items of scene.pages) {
    pdf.addPage().scale(pdf.page.width / PAGE_WIDTH_PX, pdf.page.height / PAGE_HEIGHT_PX);
    for (const item of items) drawItem(pdf, item, imagePainters);
  }
  pdf.end();
  return toBytes(pdf);
}
