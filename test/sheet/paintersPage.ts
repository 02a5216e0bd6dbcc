// The browser half of painters.test.ts.
import { fromUint8Array } from 'js-base64';
import { deferDrawings } from '../../src/sheet/page/deferredDrawings';
import { toPrintSvgUri } from '../../src/sheet/page/drawing/printSvg';
import { exportScene } from '../../src/sheet/page/exportScene';
import { renderJpeg } from '../../src/sheet/page/renderJpeg';
import { writePdf } from '../../web/pdf';

async function paintPage() {
  const page = document.querySelector<HTMLElement>('.page')!;
  deferDrawings(page);
  const pdf = await writePdf(exportScene([page]), { language: 'en', name: '', title: '' });
  return { jpegUri: renderJpeg(page), pdfBase64: fromUint8Array(pdf) };
}

async function showPrintSvg() {
  const image = document.querySelector('img')!;
  image.src = toPrintSvgUri(image.src);
  await image.decode();
}

declare global {
  interface Window {
    paintPage: typeof paintPage;
    showPrintSvg: typeof showPrintSvg;
  }
}

window.paintPage = paintPage;
window.showPrintSvg = showPrintSvg;
